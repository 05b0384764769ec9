import { waitFor } from '@testing-library/react-native';
import { startStore } from '../../dev/testing/startStore';
import { STORAGE_KEY_PREFIX } from './createStore';
import { searchUsed } from './mapSlice';

it('writes a changed slice once, although other actions follow during the write', async () => {
  const { services, store } = await startStore();
  const setItem = jest.spyOn(services.storage, 'setItem');

  store.dispatch(searchUsed('sanatorium'));
  for (let index = 0; index < 20; index++) {
    store.dispatch({ type: 'unrelated' });
  }

  await waitFor(() => expect(services.storage.items.get(`${STORAGE_KEY_PREFIX}map`)).toContain('sanatorium'));
  expect(setItem.mock.calls.filter(([, value]) => value.includes('sanatorium'))).toHaveLength(1);
});
