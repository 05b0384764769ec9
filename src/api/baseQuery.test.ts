import { addListener } from '@reduxjs/toolkit';
import { waitFor } from '@testing-library/react-native';
import type { Response } from 'express';
import type { InMemoryApi } from '../../dev/api/startInMemoryApi';
import { createProSession, createSession } from '../../dev/testing/factories';
import { startStore } from '../../dev/testing/startStore';
import { startTestApi } from '../../dev/testing/startTestApi';
import { proRequired, signedIn, signedOut, userRefreshed } from '../store/actions';
import { selectIsPro, selectUserId } from '../store/sessionSlice';
import { refreshUser, sendApiRequest } from './baseQuery';
import { api as appApi } from './generatedApi';

const HOUR_MS = 60 * 60 * 1000;
const UNAUTHORIZED_BODY = { error: { code: 'unauthorized', message: 'revoked' } };
const mapQuery = appApi.endpoints.getMap.initiate({ bbox: '13,52,14,53' });

let api: InMemoryApi;

beforeEach(async () => {
  api = await startTestApi();
});

function getAuthorization(path: string): string | undefined {
  return api.requests.filter(request => request.path === path)[0].get('Authorization');
}

/** Resolves when the next request for `path` arrives, and leaves it unanswered. */
function interceptRequest(path: string): Promise<Response> {
  let isIntercepted = false;
  return new Promise(resolve =>
    api.overrides.get(path, (_request, response, next) => {
      if (isIntercepted) {
        next();
        return;
      }
      isIntercepted = true;
      resolve(response);
    }),
  );
}

describe('bearer token', () => {
  it('is the session token on an ordinary request', async () => {
    const session = createSession();
    const { store } = await startStore({ api, session });

    await store.dispatch(appApi.endpoints.getPlace.initiate({ id: 'mill' }));

    expect(getAuthorization('/places/mill')).toBe(`Bearer ${session.token}`);
  });

  it('is absent from the map query of a free member', async () => {
    const { store } = await startStore({ api, session: createSession() });

    await store.dispatch(mapQuery);

    expect(getAuthorization('/places')).toBeUndefined();
  });

  it('is anonymousProToken on the map query of a Pro member', async () => {
    const { store } = await startStore({ api, session: createProSession({ anonymousProToken: 'shared' }) });

    await store.dispatch(mapQuery);

    expect(getAuthorization('/places')).toBe('Bearer shared');
  });

  it('is a renewed anonymousProToken after an hour', async () => {
    const session = createProSession({ anonymousProToken: 'old' });
    const { store } = await startStore({ api, session });
    await store.dispatch(refreshUser());
    api.sessions.set(session.token, { ...session.user, anonymousProToken: 'renewed' });
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + HOUR_MS);

    await store.dispatch(mapQuery);

    expect(getAuthorization('/places')).toBe('Bearer renewed');
  });
});

describe('errors', () => {
  it('keeps the code and fields of a refusal', async () => {
    const refusal = { code: 'validation', message: 'too short', fields: { name: 'too short' } };
    api.overrides.get('/probe', (_request, response) => response.status(400).json({ error: refusal }));
    const { store } = await startStore({ api });

    const { error } = await store.dispatch(sendApiRequest({ url: '/probe' }));

    expect(error).toEqual({ ...refusal, status: 400 });
  });

  it('reports a closed connection as network', async () => {
    const { store } = await startStore({ api });
    api.isReachable = false;

    const { error } = await store.dispatch(sendApiRequest({ url: '/probe' }));

    expect(error?.code).toBe('network');
  });

  it('reports a missing response as timeout', async () => {
    interceptRequest('/probe');
    const { store } = await startStore({ api });

    const { error } = await store.dispatch(sendApiRequest({ url: '/probe', timeoutMs: 20 }));

    expect(error?.code).toBe('timeout');
  });

  it('keeps the session when a proxy answers 401', async () => {
    api.overrides.get('/probe', (_request, response) => response.status(401).send('<h1>Hotel Wi-Fi</h1>'));
    const session = createSession();
    const { store } = await startStore({ api, session });

    await store.dispatch(sendApiRequest({ url: '/probe' }));

    expect(selectUserId(store.getState())).toBe(session.user.id);
  });

  it('ends the session when the API answers unauthorized', async () => {
    api.overrides.get('/probe', (_request, response) => response.status(401).json(UNAUTHORIZED_BODY));
    const { store } = await startStore({ api, session: createSession() });

    await store.dispatch(sendApiRequest({ url: '/probe' }));

    expect(selectUserId(store.getState())).toBeNull();
  });
});

describe('a response that arrives after another member signed in', () => {
  async function answerAfterAccountChange(status: number, body: object) {
    const [first, second] = [createSession(), createSession()];
    const { store } = await startStore({ api, session: first });
    const interception = interceptRequest('/probe');
    const request = store.dispatch(sendApiRequest({ url: '/probe' }));
    const response = await interception;
    store.dispatch(signedOut({ userId: first.user.id, reason: 'requested' }));
    store.dispatch(signedIn(second.token, second.user));
    response.status(status).json(body);
    return { result: await request, isSecondSignedIn: selectUserId(store.getState()) === second.user.id };
  }

  it('delivers no data', async () => {
    const { result } = await answerAfterAccountChange(200, { name: 'Private' });

    expect(result).toEqual({ error: expect.objectContaining({ code: 'cancelled' }) });
  });

  it('does not end the new session with a 401', async () => {
    const { isSecondSignedIn } = await answerAfterAccountChange(401, UNAUTHORIZED_BODY);

    expect(isSecondSignedIn).toBe(true);
  });
});

it('keeps Pro when a response from before the purchase arrives late', async () => {
  const session = createSession();
  const { store } = await startStore({ api, session });
  await waitFor(() => expect(api.requests).toHaveLength(1));
  const interception = interceptRequest('/me');
  const refresh = store.dispatch(refreshUser());
  const response = await interception;
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 1000);
  store.dispatch(userRefreshed({ ...session.user, isPro: true }));

  response.json(session.user);
  await refresh;

  expect(selectIsPro(store.getState())).toBe(true);
});

it.each([
  [false, 1],
  [true, 0],
])('with handlesProRequired %s, asks for the paywall %d times', async (handlesProRequired, expectedCount) => {
  const refusal = { error: { code: 'pro_required', message: 'locked' } };
  api.overrides.get('/probe', (_request, response) => response.status(402).json(refusal));
  const { store } = await startStore({ api });
  const onProRequired = jest.fn();
  store.dispatch(addListener({ actionCreator: proRequired, effect: onProRequired }));
  const { endpoints } = appApi.injectEndpoints({
    endpoints: build => ({
      getProbe: build.query<unknown, void>({
        query: () => ({ url: '/probe' }),
        extraOptions: { handlesProRequired },
      }),
    }),
    overrideExisting: true,
  });

  await store.dispatch(endpoints.getProbe.initiate());

  expect(onProRequired).toHaveBeenCalledTimes(expectedCount);
});

it('repeats a query that was in flight when Pro ended, without the Pro token', async () => {
  const session = createProSession();
  const { store } = await startStore({ api, session });
  const interception = interceptRequest('/places');
  store.dispatch(mapQuery);
  const response = await interception;

  const user = { ...createSession().user, id: session.user.id };
  api.sessions.set(session.token, user);
  store.dispatch(userRefreshed(user));
  response.json({ clusters: [], pins: [] });

  const listMapRequests = () => api.requests.filter(request => request.path === '/places');
  await waitFor(() => expect(listMapRequests()).toHaveLength(2));
  expect(listMapRequests()[1].get('Authorization')).toBeUndefined();
});
