import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import { proRequired, signedOut, userRefreshed } from '../store/actions';
import {
  selectAnonymousProToken,
  selectIsUserStale,
  selectSessionToken,
  selectUserId,
  selectUserRequestedAt,
  type SessionUser,
} from '../store/sessionSlice';
import type { AppDispatch, AppThunk } from '../store/types';
import type { ApiError } from './apiError';
import { ANONYMOUS_ENDPOINTS } from './generatedAnonymousEndpoints';
import { type ApiRequest, type ApiResult, sendHttpRequest } from './httpClient';

export type { ApiRequest, ApiResult };

export interface EndpointOptions {
  /** The caller shows `pro_required` itself, so the paywall stays closed. */
  handlesProRequired?: boolean;
}

export type ApiBaseQuery = BaseQueryFn<ApiRequest, unknown, ApiError, EndpointOptions>;

const SESSION_CHANGED: ApiError = {
  code: 'cancelled',
  status: null,
  message: 'The session ended before the response arrived',
};

/** Sends `request` with the session token, if there is one. */
export function sendApiRequest<Data = unknown>(
  request: ApiRequest,
  signal?: AbortSignal,
): AppThunk<Promise<ApiResult<Data>>> {
  return async (dispatch, getState, { services: { apiUrl } }) => {
    const userId = selectUserId(getState());
    const bearerToken = selectSessionToken(getState());
    const result = await sendHttpRequest<Data>(request, { apiUrl, bearerToken, signal });

    if (userId && bearerToken !== selectSessionToken(getState())) {
      return { error: SESSION_CHANGED };
    }
    if (userId && result.error?.code === 'unauthorized') {
      dispatch(signedOut({ userId, reason: 'expired' }));
    }
    return result;
  };
}

/** Fetches the signed-in user, and with it the entitlement and `anonymousProToken`. */
export function refreshUser(): AppThunk<Promise<ApiResult<SessionUser>>> {
  return async (dispatch, getState) => {
    const requestedAt = Date.now();
    const result = await dispatch(sendApiRequest<SessionUser>({ url: '/me' }));
    // A slow response must not undo a later one, such as the one that follows a purchase.
    const storedRequestedAt = selectUserRequestedAt(getState());
    const isSuperseded = requestedAt < storedRequestedAt && storedRequestedAt <= Date.now();
    if (result.data && !isSuperseded) {
      dispatch(userRefreshed(result.data, requestedAt));
    }
    return result;
  };
}

/** Sends a request that reveals where the device is, and so must not identify the member. */
export function sendAnonymousRequest<Data = unknown>(
  request: ApiRequest,
  signal?: AbortSignal,
): AppThunk<Promise<ApiResult<Data>>> {
  return async (dispatch, getState, { services: { apiUrl } }) => {
    if (selectAnonymousProToken(getState()) && selectIsUserStale(getState(), Date.now())) {
      const { error } = await dispatch(refreshUser());
      if (error) {
        return { error };
      }
    }
    const userId = selectUserId(getState());
    const bearerToken = selectAnonymousProToken(getState());
    const result = await sendHttpRequest<Data>(request, { apiUrl, bearerToken, signal });
    return userId && userId !== selectUserId(getState()) ? { error: SESSION_CHANGED } : result;
  };
}

export const baseQuery: ApiBaseQuery = async (request, { endpoint, signal, ...api }, options) => {
  const dispatch: AppDispatch = api.dispatch;
  const sendRequest = ANONYMOUS_ENDPOINTS.includes(endpoint) ? sendAnonymousRequest : sendApiRequest;
  const result = await dispatch(sendRequest(request, signal));
  if (result.error?.code === 'pro_required' && !options?.handlesProRequired) {
    dispatch(proRequired());
  }
  return result;
};
