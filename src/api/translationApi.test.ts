import type { InMemoryApi } from '../../dev/api/startInMemoryApi';
import { startStore } from '../../dev/testing/startStore';
import { startTestApi } from '../../dev/testing/startTestApi';
import type { AppStore } from '../store/createStore';
import { translationApi } from './translationApi';

function translateText(store: AppStore, sourceId: string): Promise<unknown> {
  const request = { sourceId, field: 'body', targetLang: 'en', original: 'Hallo' } as const;
  return store.dispatch(translationApi.endpoints.translateText.initiate(request));
}

function listBatches(api: InMemoryApi): string[][] {
  return api.requests.map(({ query }) => String(query.sourceIds).split(','));
}

it('keeps the batches of two stores apart', async () => {
  const apis = [await startTestApi(), await startTestApi()];
  const first = await startStore({ api: apis[0] });
  const second = await startStore({ api: apis[1] });

  await Promise.all([translateText(first.store, 'a'), translateText(second.store, 'b')]);

  expect(apis.map(listBatches)).toEqual([[['a']], [['b']]]);
});

it('opens a second batch after 20 texts', async () => {
  const api = await startTestApi();
  const { store } = await startStore({ api });

  await Promise.all(Array.from({ length: 22 }, (_, index) => translateText(store, `text-${index}`)));

  const batchSizes = listBatches(api).map(sourceIds => sourceIds.length);
  expect(batchSizes.sort((first, second) => second - first)).toEqual([20, 2]);
});
