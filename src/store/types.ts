import type { ThunkAction, ThunkDispatch, TypedStartListening, UnknownAction } from '@reduxjs/toolkit';
import type { TranslationBatch } from '../api/translationApi';
import type { OfflineAccount } from '../offline/offlineAccount';
import type { Services } from '../services/services';
import type { rootReducer } from './rootReducer';

export interface ThunkExtra {
  services: Services;
  /** `registerOfflineListeners` replaces `account` whenever the signed-in user changes. */
  offline: { account: OfflineAccount | null };
  /** The batches that still take texts, by field and target language. */
  openTranslationBatches: Map<string, TranslationBatch>;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
export type StartAppListening = TypedStartListening<RootState, AppDispatch, ThunkExtra>;
