import axios, { type AxiosProgressEvent } from 'axios';
import { type ApiError, toApiError } from './apiError';

const DEFAULT_TIMEOUT_MS = 15_000;

export interface ApiRequest {
  url: string;
  method?: string;
  body?: unknown;
  params?: Record<string, unknown>;
  headers?: Record<string, string | undefined>;
  /** Covers the whole exchange, so an upload needs more than the default. */
  timeoutMs?: number;
  onUploadProgress?(event: AxiosProgressEvent): void;
}

export type ApiResult<Data = unknown> =
  { data: Data; error?: undefined } | { data?: undefined; error: ApiError };

export interface RequestContext {
  apiUrl: string;
  bearerToken: string | null;
  signal?: AbortSignal;
}

// clarifyTimeoutError gives a timeout a code of its own, ETIMEDOUT.
export const httpClient = axios.create({
  timeout: DEFAULT_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

export async function sendHttpRequest<Data>(
  { body, headers, timeoutMs, ...request }: ApiRequest,
  { apiUrl, bearerToken, signal }: RequestContext,
): Promise<ApiResult<Data>> {
  try {
    const response = await httpClient.request<Data>({
      ...request,
      baseURL: apiUrl,
      data: body,
      headers: { Authorization: bearerToken ? `Bearer ${bearerToken}` : undefined, ...headers },
      timeout: timeoutMs,
      signal,
    });
    return { data: response.data };
  } catch (error) {
    return { error: toApiError(error) };
  }
}
