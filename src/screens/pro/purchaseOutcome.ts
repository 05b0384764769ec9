import { isTransientError, type ApiError } from '../../api/apiError';
import { refreshUser } from '../../api/baseQuery';
import { recordPurchases, recordUnfinishedPurchases } from '../../store/purchaseThunks';
import { selectIsPro, selectUserId } from '../../store/sessionSlice';
import type { AppThunk } from '../../store/types';

/** `unconfirmed`: the store has charged, and the server has not recorded it yet. */
export type PurchaseOutcome =
  | 'purchased'
  | 'restored'
  | 'pending'
  | 'cancelled'
  | 'refused'
  | 'unconfirmed'
  | 'otherAccount'
  | 'nothingToRestore'
  | 'restoreFailed'
  | 'storeUnavailable';

/** Rejects if the store is unavailable. */
export type PurchaseThunk = AppThunk<Promise<PurchaseOutcome>>;

function hasConflict(errors: ApiError[]): boolean {
  return errors.some(error => error.code === 'conflict');
}

function getChargeOutcome(errors: ApiError[], isPro: boolean): PurchaseOutcome {
  if (hasConflict(errors)) {
    return 'otherAccount';
  }
  if (errors.length > 0) {
    return 'unconfirmed';
  }
  // The store can answer a purchase with an old transaction that has already expired.
  return isPro ? 'purchased' : 'refused';
}

export function purchasePlan(planId: string): PurchaseThunk {
  return async (dispatch, getState, { services: { billing } }) => {
    const userId = selectUserId(getState());
    if (!userId) {
      return 'cancelled';
    }
    const result = await billing.purchasePlan(planId, userId);
    if (result.status !== 'purchased') {
      return result.status;
    }
    const errors = await dispatch(recordPurchases([result.purchase]));
    return getChargeOutcome(errors, selectIsPro(getState()));
  };
}

/** Sends an `unconfirmed` purchase again, without a new charge. */
export function confirmPurchase(): PurchaseThunk {
  return async (dispatch, getState) => {
    const errors = await dispatch(recordUnfinishedPurchases());
    // Google Play stops listing a purchase once the server has acknowledged it after a notification.
    const { error } = await dispatch(refreshUser());
    return getChargeOutcome(error ? [...errors, error] : errors, selectIsPro(getState()));
  };
}

export function restorePurchases(): PurchaseThunk {
  return async (dispatch, getState, { services: { billing } }) => {
    const purchases = await billing.restorePurchases();
    const errors = await dispatch(recordPurchases(purchases));
    if (errors.length < purchases.length && selectIsPro(getState())) {
      return 'restored';
    }
    if (hasConflict(errors)) {
      return 'otherAccount';
    }
    return errors.some(isTransientError) ? 'restoreFailed' : 'nothingToRestore';
  };
}
