import { isTransientError } from '../api/apiError';
import { sendHttpRequest } from '../api/httpClient';
import { createMutex } from '../offline/createMutex';
import type { TokenStorage } from '../services/storage';
import type { AppThunk } from './types';

const runExclusive = createMutex();

async function readTokens(storage: TokenStorage): Promise<string[]> {
  return JSON.parse((await storage.getToken()) ?? '[]');
}

function updateTokens(storage: TokenStorage, getTokens: (tokens: string[]) => string[]): Promise<void> {
  return runExclusive(async () => {
    const tokens = getTokens(await readTokens(storage));
    await (tokens.length > 0 ? storage.setToken(JSON.stringify(tokens)) : storage.removeToken());
  });
}

/** Ends the signed-out sessions on the server, and with them their push registrations. */
export function revokeEndedSessions(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services: { apiUrl, endedSessionStorage } }) => {
    for (const bearerToken of await readTokens(endedSessionStorage)) {
      const { error } = await sendHttpRequest(
        { url: '/auth/sign-out', method: 'POST' },
        { apiUrl, bearerToken },
      );
      if (!error || !isTransientError(error)) {
        await updateTokens(endedSessionStorage, tokens => tokens.filter(token => token !== bearerToken));
      }
    }
  };
}

/** Stores `sessionToken` first, so that a revocation that fails now is repeated at the next connection. */
export function revokeSession(sessionToken: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await updateTokens(services.endedSessionStorage, tokens => [...tokens, sessionToken]);
    await dispatch(revokeEndedSessions());
  };
}
