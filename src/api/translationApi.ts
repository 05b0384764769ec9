import { createApi, fakeBaseQuery, type BaseQueryApi } from '@reduxjs/toolkit/query/react';
import type { AppDispatch, AppThunk } from '../store/types';
import type { ApiError } from './apiError';
import { sendApiRequest, type ApiResult } from './baseQuery';
import type { Language, ListTranslationsApiResponse, TranslatedField } from './generatedApi';

const BATCH_DELAY_MS = 30;
const MAX_BATCH_SIZE = 20;

export interface TranslationRequest {
  sourceId: string;
  field: TranslatedField;
  targetLang: Language;
  /** Not sent. As part of the cache key, it makes an edited text a new request. */
  original: string;
}

interface TranslationResult {
  original: string;
  text: string;
}

export interface TranslationBatch {
  sourceIds: string[];
  response: Promise<ApiResult<ListTranslationsApiResponse>>;
}

/** Texts that appear within `BATCH_DELAY_MS` of each other share one request. */
function joinBatch({ sourceId, field, targetLang }: TranslationRequest): AppThunk<TranslationBatch> {
  return (dispatch, _getState, { openTranslationBatches }) => {
    const key = `${field}/${targetLang}`;
    const openBatch = openTranslationBatches.get(key);
    if (openBatch && openBatch.sourceIds.length < MAX_BATCH_SIZE) {
      openBatch.sourceIds.push(sourceId);
      return openBatch;
    }
    const batch: TranslationBatch = {
      sourceIds: [sourceId],
      response: new Promise<void>(resolve => setTimeout(resolve, BATCH_DELAY_MS)).then(() => {
        openTranslationBatches.delete(key);
        const params = { sourceIds: batch.sourceIds.join(','), field, targetLang };
        return dispatch(sendApiRequest<ListTranslationsApiResponse>({ url: '/translations/batch', params }));
      }),
    };
    openTranslationBatches.set(key, batch);
    return batch;
  };
}

async function translateText(
  request: TranslationRequest,
  api: BaseQueryApi,
): Promise<ApiResult<TranslationResult>> {
  const dispatch: AppDispatch = api.dispatch;
  const { data, error } = await dispatch(joinBatch(request)).response;
  const translation = data?.items.find(item => item.sourceId === request.sourceId);
  if (translation?.isTranslated) {
    return { data: { original: request.original, text: translation.text } };
  }
  // Unlike a result, an error is requested again the next time the text appears.
  const message = `sourceId ${request.sourceId} was not translated to ${request.targetLang}`;
  return { error: error ?? { code: 'unavailable', status: null, message } };
}

// Separate from `baseApi`, which defers every tag invalidation while any of its queries is pending.
export const translationApi = createApi({
  reducerPath: 'translationApi',
  baseQuery: fakeBaseQuery<ApiError>(),
  refetchOnReconnect: true,
  endpoints: build => ({
    translateText: build.query<TranslationResult, TranslationRequest>({ queryFn: translateText }),
  }),
});

export const { useTranslateTextQuery } = translationApi;
