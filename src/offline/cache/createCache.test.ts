import { FakeStorage } from '../../../dev/fakes/FakeStorage';
import { type Cache, createCache, MAX_CACHE_BYTES, MAX_ITEM_BYTES } from './createCache';

let storage: FakeStorage;
let isPro: boolean;

function openCache(accountId = 'first'): Cache {
  return createCache({ accountId, storage, canSeeProPlaces: () => isPro, reportError: jest.fn() });
}

beforeEach(() => {
  storage = new FakeStorage();
  isPro = false;
});

it('returns a value and the time it was saved after a restart', async () => {
  jest.spyOn(Date, 'now').mockReturnValueOnce(1_234);
  await openCache().setItem('place/1', { name: 'Old Mill' });

  expect(await openCache().getItem('place/1')).toEqual({ value: { name: 'Old Mill' }, savedAt: 1_234 });
});

it('keeps the earlier value when its replacement is never written', async () => {
  const cache = openCache();
  await cache.setItem('place/1', 'earlier');
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('terminated'));

  await cache.setItem('place/1', 'later');

  expect(await openCache().getItem('place/1')).toMatchObject({ value: 'earlier' });
});

it('keeps accounts apart', async () => {
  await openCache('first').setItem('feed', ['item']);

  expect(await openCache('second').getItem('feed')).toBeNull();
});

it('evicts the oldest items to stay within MAX_CACHE_BYTES', async () => {
  const cache = openCache();
  let now = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => ++now);
  const itemLength = MAX_CACHE_BYTES / 5 - 1_000;
  for (const key of ['1', '2', '3', '4', '5', '1', '6']) {
    await cache.setItem(key, 'x'.repeat(itemLength));
  }

  expect(await openCache().getKeys('')).toEqual(['3', '4', '5', '1', '6']);
});

it('does not store a value whose UTF-8 size exceeds MAX_ITEM_BYTES', async () => {
  await openCache().setItem('feed', '廃'.repeat(MAX_ITEM_BYTES / 2));

  expect(storage.items.size).toBe(0);
});

it('removes the items of another cache version', async () => {
  await storage.setItem('accounts/first/cache/v0/place', '{}');

  await openCache().getItem('place');

  expect(storage.items.size).toBe(0);
});

it('removes only the items that were saved with Pro', async () => {
  const cache = openCache();
  await cache.setItem('place/free', {});
  isPro = true;
  await cache.setItem('place/pro', {});

  await cache.removeProItems();

  expect(await openCache().getKeys('place/')).toEqual(['place/free']);
});

it('hides an item that was saved with Pro as soon as Pro ends', async () => {
  const cache = openCache();
  isPro = true;
  await cache.setItem('place/pro', {});

  isPro = false;

  expect(await cache.getItem('place/pro')).toBeNull();
});

it('treats a storage error as a miss', async () => {
  const cache = openCache();
  await cache.setItem('feed', []);
  jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('read failed'));

  expect(await cache.getItem('feed')).toBeNull();
});

it('stores nothing after it is closed', async () => {
  const cache = openCache();
  await cache.close();

  await cache.setItem('feed', []);

  expect(storage.items.size).toBe(0);
});
