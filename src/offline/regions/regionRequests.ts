import type { ApiRequest } from '../../api/baseQuery';

/** The server renders sample tiles for an estimate, possibly behind the tiles of other members. */
const ESTIMATE_TIMEOUT_MS = 60_000;
const PAGE_SIZE = 100;

export function createEstimateRequest(bbox: string): ApiRequest {
  return { url: '/regions/estimate', params: { bbox }, timeoutMs: ESTIMATE_TIMEOUT_MS };
}

export function createPageRequest(bbox: string, cursor?: string): ApiRequest {
  return { url: '/regions/places', params: { bbox, cursor, limit: PAGE_SIZE } };
}
