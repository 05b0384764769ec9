import { screen, waitFor } from '@testing-library/react-native';
import React from 'react';
import { Text } from 'react-native';
import type { InMemoryApi } from '../../../dev/api/startInMemoryApi';
import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { startTestApi } from '../../../dev/testing/startTestApi';
import { useGetPlaceQuery } from '../../api/generatedApi';
import { useCachedQuery } from './useCachedQuery';

let api: InMemoryApi;
let services: FakeServices;
let isRemoved: boolean;

function PlaceName(): React.JSX.Element {
  const { data, savedAt } = useCachedQuery('place/mill', useGetPlaceQuery({ id: 'mill' }));
  return <Text>{`${data?.name ?? 'none'}, ${savedAt ? 'cached' : 'live'}`}</Text>;
}

function countCachedItems(): number {
  return [...services.storage.items.keys()].filter(key => key.includes('place/mill')).length;
}

beforeEach(async () => {
  api = await startTestApi();
  isRemoved = false;
  api.overrides.get('/places/mill', (_request, response, next) =>
    isRemoved ? next() : response.json({ name: 'Old Mill' }),
  );
  ({ services } = await renderWithProviders(<PlaceName />, { api }));
  await waitFor(() => expect(countCachedItems()).toBe(1));
  screen.unmount();
});

it('returns the saved result with its time when the server is unreachable', async () => {
  api.isReachable = false;

  await renderWithProviders(<PlaceName />, { api, services });

  expect(await screen.findByText('Old Mill, cached')).toBeVisible();
});

it('returns the saved result while a slow request is running', async () => {
  api.isStalled = true;

  await renderWithProviders(<PlaceName />, { api, services });

  expect(await screen.findByText('Old Mill, live')).toBeVisible();
});

it('removes the saved result when the server refuses the request', async () => {
  isRemoved = true;

  await renderWithProviders(<PlaceName />, { api, services });

  await waitFor(() => expect(countCachedItems()).toBe(0));
  expect(screen.getByText('none, live')).toBeVisible();
});
