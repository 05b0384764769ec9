import type { ApiError } from '../api/apiError';
import { baseApi } from '../api/baseApi';
import { sendApiRequest } from '../api/baseQuery';
import type { PurchaseInput, User } from '../api/generatedApi';
import type { StorePurchase } from '../services/billing';
import { userRefreshed } from './actions';
import { selectIsSignedIn } from './sessionSlice';
import type { AppThunk } from './types';

/** The store keeps a purchase until it is finished, so it is finished only after the server has it. */
function recordPurchase(purchase: StorePurchase): AppThunk<Promise<ApiError | undefined>> {
  return async (dispatch, _getState, { services: { billing, crashReporter } }) => {
    const body: PurchaseInput = { store: purchase.store, receipt: purchase.receipt };
    const result = await dispatch(sendApiRequest<User>({ url: '/me/purchases', method: 'POST', body }));
    if (result.data) {
      dispatch(userRefreshed(result.data));
      dispatch(baseApi.util.invalidateTags(['Subscription']));
      await billing.finishPurchase(purchase).catch(crashReporter.reportError);
    }
    return result.error;
  };
}

/** Sends each purchase to the server, and returns the errors of those that it did not record. */
export function recordPurchases(purchases: StorePurchase[]): AppThunk<Promise<ApiError[]>> {
  return async (dispatch, getState) => {
    const errors: ApiError[] = [];
    for (const purchase of purchases) {
      const error = selectIsSignedIn(getState()) && (await dispatch(recordPurchase(purchase)));
      if (error) {
        errors.push(error);
      }
    }
    return errors;
  };
}

/** Rejects if the store is unavailable. */
export function recordUnfinishedPurchases(): AppThunk<Promise<ApiError[]>> {
  return async (dispatch, _getState, { services: { billing } }) => {
    const { unfinishedPurchases } = await billing.getStatus();
    return dispatch(recordPurchases(unfinishedPurchases));
  };
}
