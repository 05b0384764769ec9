import { act, screen, waitFor } from '@testing-library/react-native';
import React from 'react';
import { Text } from 'react-native';
import type { InMemoryApi } from '../../dev/api/startInMemoryApi';
import { createPickedPhoto } from '../../dev/fakes/FakePhotoPicker';
import { createProSession, createSession } from '../../dev/testing/factories';
import { createSubmissionWrite } from '../../dev/testing/QueueDevice';
import { renderWithProviders } from '../../dev/testing/renderWithProviders';
import type { TestApp } from '../../dev/testing/startStore';
import { startTestApi } from '../../dev/testing/startTestApi';
import { sendApiRequest } from '../api/baseQuery';
import { connectivityChanged, signedIn, signedOut, userRefreshed } from '../store/actions';
import { selectHasHiddenDuplicate } from '../store/hiddenDuplicatesSlice';
import { getPhotoDirectory } from './accountPaths';
import { getOfflineAccount } from './getOfflineAccount';
import type { OfflineAccount } from './offlineAccount';
import { importPhotos } from './photos/importPhotos';
import type { LocalPhoto } from './photos/photo';
import { selectQueueEntries } from './queue/queueSlice';

const session = createSession();
const userId = session.user.id;
let api: InMemoryApi;
let app: TestApp;
let isUploadStalled: boolean;

const getAccount = (): OfflineAccount => app.store.dispatch(getOfflineAccount());
const getRequests = (path: string): InMemoryApi['requests'] =>
  api.requests.filter(request => request.originalUrl === path);
const getAccountKeys = (id: string): string[] =>
  [...app.services.storage.items.keys()].filter(key => key.includes(id));

async function launchApp(options: Parameters<typeof renderWithProviders>[1]): Promise<void> {
  app = await renderWithProviders(<Text />, { api, ...options });
}

async function restartApp(): Promise<void> {
  screen.unmount();
  await launchApp({ session, services: app.services });
}

async function pickPhoto(): Promise<LocalPhoto[]> {
  return (
    await importPhotos(app.services, getPhotoDirectory(userId), [createPickedPhoto(undefined, 2020)], 1)
  ).photos;
}

async function enqueuePhoto(): Promise<void> {
  const photos = await pickPhoto();
  await act(() => getAccount().queue.enqueueWrite({ type: 'addedPhotos', placeId: 'mill', photos }));
}

beforeEach(async () => {
  api = await startTestApi();
  isUploadStalled = true;
  api.overrides.post('/media', (_request, response) => isUploadStalled || response.json({ id: 'media-1' }));
  api.overrides.post('/places/mill/photos', (_request, response) => response.json({}));
  await launchApp({ session });
});

it('answers reads while an upload is stalled', async () => {
  await enqueuePhoto();
  await waitFor(() => expect(getRequests('/media')).toHaveLength(1));

  const { data } = await app.store.dispatch(sendApiRequest({ url: '/me' }));

  expect(data).toMatchObject({ id: userId });
});

it('uploads its own copy of a photo after a restart, with the same idempotency key', async () => {
  await enqueuePhoto();
  await waitFor(() => expect(getRequests('/media')).toHaveLength(1));
  isUploadStalled = false;

  await restartApp();

  await waitFor(() => expect(getRequests('/places/mill/photos')).toHaveLength(1));
  const [firstKey, secondKey] = getRequests('/media').map(request => request.get('Idempotency-Key'));
  expect(secondKey).toBe(firstKey);
});

it('sends a report that was queued offline', async () => {
  const report = { targetType: 'place', targetId: 'mill', reason: 'owner_request', note: 'Ours.' } as const;
  api.overrides.post('/reports', (_request, response) => response.json({}));
  await act(async () => app.store.dispatch(connectivityChanged(false)));
  await act(() => getAccount().queue.enqueueWrite({ type: 'report', ...report }));

  await act(async () => app.store.dispatch(connectivityChanged(true)));

  await waitFor(() => expect(getRequests('/reports').map(request => request.body)).toEqual([report]));
});

it('keeps the warning about a hidden duplicate after a restart', async () => {
  const place = { id: 'mill', lat: 52.4, lng: 13.1 };
  api.overrides.post('/places', (_request, response) =>
    response.json({ ...place, hasHiddenDuplicate: true }),
  );
  await act(() => getAccount().queue.enqueueWrite(createSubmissionWrite('mill', 0)));
  await waitFor(() => expect(selectQueueEntries(app.store.getState())).toEqual([]));

  await restartApp();

  expect(selectHasHiddenDuplicate(app.store.getState(), place)).toBe(true);
});

it('gives the next account nothing of one that signed out during a request', async () => {
  const nextSession = createSession();
  api.sessions.set(nextSession.token, nextSession.user);
  await getAccount().cache.setItem('feed', ['private']);
  await enqueuePhoto();
  await waitFor(() => expect(getRequests('/media')).toHaveLength(1));
  isUploadStalled = false;

  await act(async () => {
    app.store.dispatch(signedOut({ userId, reason: 'requested' }));
    app.store.dispatch(signedIn(nextSession.token, nextSession.user));
  });

  await waitFor(() => expect(getAccountKeys(userId)).toEqual([]));
  expect(app.services.files.files.size).toBe(0);
  expect(await getAccount().cache.getItem('feed')).toBeNull();
  expect(selectQueueEntries(app.store.getState())).toEqual([]);
  expect(getRequests('/media')).toHaveLength(1);
});

it('sends the unsent entries of an expired session after the next sign-in', async () => {
  await enqueuePhoto();
  await act(async () => app.store.dispatch(signedOut({ userId, reason: 'expired' })));
  isUploadStalled = false;

  await act(async () => app.store.dispatch(signedIn(session.token, session.user)));

  await waitFor(() => expect(getRequests('/places/mill/photos')).toHaveLength(1));
});

it('removes unreferenced photos at launch and keeps those of a draft', async () => {
  const photos = await pickPhoto();
  await getAccount().drafts.saveDraft('place/new', { photos });
  await pickPhoto();

  await restartApp();

  await waitFor(() => expect([...app.services.files.files.keys()]).toEqual([photos[0].path]));
});

it('removes the cached Pro details when Pro lapses', async () => {
  const { token, user } = createProSession();
  api.sessions.set(token, user);
  await act(async () => app.store.dispatch(signedIn(token, user)));
  await getAccount().cache.setItem('place/pro', { name: 'Lunaris' });

  await act(async () => app.store.dispatch(userRefreshed({ ...user, isPro: false, proUntil: null })));

  await waitFor(() => expect(getAccountKeys(user.id)).toEqual([]));
});
