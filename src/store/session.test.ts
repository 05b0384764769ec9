import { waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createProSession, createSession } from '../../dev/testing/factories';
import { startStore } from '../../dev/testing/startStore';
import { startTestApi } from '../../dev/testing/startTestApi';
import { api as appApi } from '../api/generatedApi';
import { realtimeConnected, signedIn } from './actions';
import { STORAGE_KEY_PREFIX } from './createStore';
import { selectIsPro, selectIsSignedIn } from './sessionSlice';
import { confirmEntitlement, signOut } from './sessionThunks';

const DAY_MS = 24 * 60 * 60 * 1000;

describe('start', () => {
  it('restores the session without a connection', async () => {
    const { store } = await startStore({ session: createSession() });

    expect(selectIsSignedIn(store.getState())).toBe(true);
  });

  it('removes a token that an earlier installation left', async () => {
    const services = createFakeServices();
    await services.tokenStorage.setToken('orphan');

    await startStore({ services });

    expect(await services.tokenStorage.getToken()).toBeNull();
  });

  it('signs out a user whose token is missing', async () => {
    const { services } = await startStore({ session: createSession() });
    await services.tokenStorage.removeToken();

    const { store } = await startStore({ services });

    expect(selectIsSignedIn(store.getState())).toBe(false);
  });
});

describe('entitlement', () => {
  it.each([
    [30, true],
    [-13, true],
    [-15, false],
  ])('offline with proUntil %d days from now gives isPro %s', async (dayCount, expected) => {
    const proUntil = new Date(Date.now() + dayCount * DAY_MS).toISOString();
    const { store } = await startStore({ session: createProSession({ proUntil }) });

    await store.dispatch(confirmEntitlement());

    expect(selectIsPro(store.getState())).toBe(expected);
  });

  it('ends when the server confirms the lapse', async () => {
    const api = await startTestApi();
    const session = createProSession();
    api.overrides.get('/me', (_request, response) => response.json({ ...session.user, isPro: false }));

    const { store } = await startStore({ api, session });

    await waitFor(() => expect(selectIsPro(store.getState())).toBe(false));
  });
});

describe('sign-in', () => {
  it('persists the token only in tokenStorage', async () => {
    const { token, user } = createSession();
    const { services, store } = await startStore();

    store.dispatch(signedIn(token, user));

    await waitFor(() =>
      expect(services.storage.items.get(`${STORAGE_KEY_PREFIX}session`)).toContain(user.id),
    );
    expect([...services.storage.items.values()].join()).not.toContain(token);
    expect(await services.tokenStorage.getToken()).toBe(token);
  });

  it('refetches a visible query as the member', async () => {
    const api = await startTestApi();
    const { token, user } = createSession();
    const { store } = await startStore({ api });
    await store.dispatch(appApi.endpoints.getPlace.initiate({ id: 'mill' }));

    store.dispatch(signedIn(token, user));

    await waitFor(() => expect(api.requests[1].get('Authorization')).toBe(`Bearer ${token}`));
  });
});

describe('sign-out', () => {
  it('removes the token without a connection', async () => {
    const { services, store } = await startStore({ session: createSession() });

    await store.dispatch(signOut());

    expect(await services.tokenStorage.getToken()).toBeNull();
  });

  it('revokes the session on the server', async () => {
    const api = await startTestApi();
    const session = createSession();
    const { store } = await startStore({ api, session });

    await store.dispatch(signOut());

    const revocation = api.requests.find(request => request.path === '/auth/sign-out');
    expect(revocation?.get('Authorization')).toBe(`Bearer ${session.token}`);
  });

  it('revokes the session of an offline sign-out at a later connection', async () => {
    const session = createSession();
    const { services, store } = await startStore({ session });
    await store.dispatch(signOut());
    const api = await startTestApi();
    api.sessions.set(session.token, session.user);
    const { store: restartedStore } = await startStore({ api, services });

    restartedStore.dispatch(realtimeConnected());

    await waitFor(async () => expect(await services.endedSessionStorage.getToken()).toBeNull());
    const revocation = api.requests.find(request => request.path === '/auth/sign-out');
    expect(revocation?.get('Authorization')).toBe(`Bearer ${session.token}`);
  });

  it('empties the API cache', async () => {
    const { store } = await startStore({ api: await startTestApi(), session: createSession() });
    await store.dispatch(appApi.endpoints.getMe.initiate());

    await store.dispatch(signOut());

    expect(store.getState().api.queries).toEqual({});
  });
});
