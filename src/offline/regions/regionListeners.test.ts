import { waitFor } from '@testing-library/react-native';
import type { InMemoryApi } from '../../../dev/api/startInMemoryApi';
import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { createPhoto, createPlace, createProSession } from '../../../dev/testing/factories';
import { startStore } from '../../../dev/testing/startStore';
import { startTestApi } from '../../../dev/testing/startTestApi';
import type { Place, RegionEstimate } from '../../api/generatedApi';
import { connectivityChanged, signedOut, userRefreshed } from '../../store/actions';
import { STORAGE_KEY_PREFIX, type AppStore } from '../../store/createStore';
import { getVersionBytes, type Region } from './region';
import { readIndex } from './regionFiles';
import {
  downloadCancelled,
  downloadChanged,
  regionAdded,
  regionDeleted,
  selectRegions,
  updateRequested,
} from './regionsSlice';

const TILE_BYTES = 1000;
const TILE_KEYS = Array.from({ length: 20 }, (_, x) => `light/6/${x}/21`);
const ESTIMATE: RegionEstimate = {
  sideKilometers: 70,
  placeCount: 1,
  placeBytes: 2000,
  tileBytes: TILE_KEYS.length * TILE_BYTES,
  maxZoom: 6,
  tileKeys: TILE_KEYS,
};
/** 60% of the tiles come before it. */
const STALLED_TILE_INDEX = 12;

const session = createProSession();
let api: InMemoryApi;
let store: AppStore;
let services: FakeServices;
let places: Place[];
let areTilesStalled: boolean;
let busyReplyCount: number;
let isRegionRefused: boolean;

const getRegion = (): Region => selectRegions(store.getState())[0];
const getVersionId = (): string => getRegion().download?.versionId ?? '';
const getPaths = (): string[] => [...services.files.files.keys()].sort();
const countRequests = (path: string): number =>
  api.requests.filter(request => request.originalUrl.startsWith(path)).length;

function createPlaceWithPhoto(name: string): Place {
  const photo = createPhoto({ thumbnailUrl: `${api.url}/media/${name}.jpg` });
  return createPlace({ name, cover: photo, photos: [photo] });
}

async function readSavedNames(): Promise<string[]> {
  const { id, version } = getRegion();
  const index = await readIndex(services.files, { regionId: id, versionId: version?.id ?? '' });
  return index.map(place => place.name);
}

function addRegion(): void {
  store.dispatch(regionAdded('Home', { west: 13, south: 52, east: 14, north: 52.5 }, ESTIMATE));
}

function waitUntilDownloaded(): Promise<void> {
  return waitFor(() => expect(getRegion().download).toBeNull());
}

async function downloadRegion(): Promise<void> {
  addRegion();
  await waitUntilDownloaded();
}

async function waitUntilStalled(): Promise<void> {
  await waitFor(() => expect(countRequests(`/tiles/${TILE_KEYS[STALLED_TILE_INDEX]}`)).toBeGreaterThan(0));
}

async function startStalledDownload(): Promise<void> {
  areTilesStalled = true;
  addRegion();
  await waitUntilStalled();
}

async function restartApp(): Promise<void> {
  store.dispatch(connectivityChanged(false));
  const expectedState = JSON.stringify(store.getState().regions);
  await waitFor(() => expect(services.storage.items.get(`${STORAGE_KEY_PREFIX}regions`)).toBe(expectedState));
  ({ store } = await startStore({ api, services }));
}

beforeEach(async () => {
  api = await startTestApi();
  places = [createPlaceWithPhoto('Mill')];
  areTilesStalled = false;
  busyReplyCount = 0;
  isRegionRefused = false;
  api.overrides.get('/regions/estimate', (_request, response) => response.json(ESTIMATE));
  api.overrides.get('/regions/places', (_request, response) =>
    isRegionRefused
      ? response.status(400).json({ error: { code: 'validation', message: 'bbox holds too many places' } })
      : response.json({ items: places, nextCursor: null }),
  );
  api.overrides.get('/media/:key', (_request, response) => response.send(Buffer.alloc(500)));
  api.overrides.get('/tiles/light/6/:x/:y', (request, response) => {
    if (busyReplyCount-- > 0) {
      response.sendStatus(503);
    } else if (!areTilesStalled || Number(request.params.x) < STALLED_TILE_INDEX) {
      response.send(Buffer.alloc(TILE_BYTES));
    }
  });
  ({ store, services } = await startStore({ api, session }));
});

describe('a download', () => {
  it('records the bytes of its files', async () => {
    await downloadRegion();

    const files = [...services.files.files].filter(([path]) => !path.endsWith('manifest.json'));
    const { version } = getRegion();
    expect(version && getVersionBytes(version)).toBe(files.reduce((sum, [, file]) => sum + file.size, 0));
  });

  it('does not identify the member', async () => {
    await downloadRegion();

    const requests = api.requests.filter(request => request.originalUrl.startsWith('/regions'));
    expect(requests.map(request => request.get('Authorization'))).toEqual(
      Array(2).fill('Bearer anonymous-pro'),
    );
  });

  it('resumes after a restart at 60% and keeps the tiles that it has', async () => {
    await startStalledDownload();
    areTilesStalled = false;

    await restartApp();

    await waitUntilDownloaded();
    expect(getRegion().version?.tileBytes).toBe(ESTIMATE.tileBytes);
    expect(countRequests(`/tiles/${TILE_KEYS[0]}`)).toBe(1);
  });

  it('resumes when the connection returns', async () => {
    await startStalledDownload();
    store.dispatch(connectivityChanged(false));
    areTilesStalled = false;

    store.dispatch(connectivityChanged(true));

    await waitUntilDownloaded();
    expect(getRegion().version?.tileBytes).toBe(ESTIMATE.tileBytes);
  });

  it('lets the next region go first when it is paused', async () => {
    await startStalledDownload();
    areTilesStalled = false;
    addRegion();

    store.dispatch(downloadChanged({ versionId: getVersionId(), status: 'paused' }));

    await waitFor(() => expect(selectRegions(store.getState())[1].version).not.toBeNull());
    expect(getRegion()).toMatchObject({ version: null, download: { status: 'paused' } });
  });

  it('leaves no file when it is cancelled', async () => {
    await startStalledDownload();

    store.dispatch(downloadCancelled(getVersionId()));

    await waitFor(() => expect(getPaths()).toEqual([]));
    expect(selectRegions(store.getState())).toEqual([]);
  });

  it('repeats a tile that the server answers with 503', async () => {
    busyReplyCount = 1;

    await downloadRegion();

    expect(countRequests('/tiles/light')).toBe(TILE_KEYS.length + 1);
  });

  it('stops before the first file when the phone is full', async () => {
    services.files.freeBytes = 100;

    addRegion();

    await waitFor(() => expect(getRegion().download?.status).toBe('storageFull'));
    expect(getPaths()).toEqual([]);
  });
});

describe('an update', () => {
  beforeEach(downloadRegion);

  it('replaces the places and removes the files of the old version', async () => {
    const oldPaths = getPaths();
    places = [createPlaceWithPhoto('Quarry')];

    store.dispatch(updateRequested(getRegion().id));

    await waitUntilDownloaded();
    expect(await readSavedNames()).toEqual(['Quarry']);
    await waitFor(() => expect(getPaths().filter(path => oldPaths.includes(path))).toEqual([]));
  });

  it('does not download a thumbnail again', async () => {
    store.dispatch(updateRequested(getRegion().id));

    await waitUntilDownloaded();
    expect(countRequests('/media')).toBe(1);
  });

  it('keeps the old version when it fails', async () => {
    isRegionRefused = true;

    store.dispatch(updateRequested(getRegion().id));

    await waitFor(() => expect(getRegion().download?.status).toBe('tooLarge'));
    expect(await readSavedNames()).toEqual(['Mill']);
  });

  it('leaves exactly the old files when it is cancelled', async () => {
    const oldPaths = getPaths();
    places = [createPlaceWithPhoto('Quarry')];
    areTilesStalled = true;
    api.requests.length = 0;
    store.dispatch(updateRequested(getRegion().id));
    await waitUntilStalled();

    store.dispatch(downloadCancelled(getVersionId()));

    await waitFor(() => expect(getPaths()).toEqual(oldPaths));
  });
});

describe('a downloaded region', () => {
  beforeEach(downloadRegion);

  async function restartWithoutFile(pathEnd: string): Promise<void> {
    services.files.files.delete(getPaths().find(path => path.endsWith(pathEnd)) ?? '');
    await restartApp();
    await waitFor(() => expect(getRegion().version?.isIncomplete).toBe(true));
  }

  it.each(['light/6/3/21', 'Mill.jpg', 'index.json', 'manifest.json'])(
    'is incomplete without %s at launch, until it is repaired',
    async pathEnd => {
      await restartWithoutFile(pathEnd);

      store.dispatch(updateRequested(getRegion().id));

      await waitUntilDownloaded();
      expect(getRegion().version?.isIncomplete).toBe(false);
      expect(getPaths()).toContainEqual(expect.stringContaining(pathEnd));
    },
  );

  it.each([
    ['it is deleted', () => regionDeleted(getRegion().id)],
    ['Pro lapses', () => userRefreshed({ ...session.user, isPro: false, anonymousProToken: undefined })],
    ['the member signs out', () => signedOut({ userId: session.user.id, reason: 'requested' })],
  ])('leaves the device when %s', async (_event, createAction) => {
    store.dispatch(createAction());

    await waitFor(() => expect(getPaths()).toEqual([]));
    expect(selectRegions(store.getState())).toEqual([]);
  });
});
