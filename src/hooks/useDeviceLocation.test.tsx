import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import type { FakeLocation } from '../../dev/fakes/FakeLocation';
import { renderWithProviders } from '../../dev/testing/renderWithProviders';
import type { TestApp } from '../../dev/testing/startStore';
import { appForegrounded } from '../store/actions';
import { useDeviceLocation } from './useDeviceLocation';

function LocationProbe(): React.JSX.Element {
  const { status, position, requestLocation } = useDeviceLocation();
  return <Text onPress={requestLocation}>{`${status} ${position?.lat ?? 'without position'}`}</Text>;
}

function renderProbe(location: Partial<FakeLocation>): Promise<TestApp> {
  const services = createFakeServices();
  Object.assign(services.location, { position: { lat: 52, lng: 13 }, ...location });
  return renderWithProviders(<LocationProbe />, { services });
}

it.each(['undetermined', 'denied', 'blocked'] as const)('reports the permission %s', async permission => {
  await renderProbe({ permission });

  expect(await screen.findByText(`${permission} without position`)).toBeOnTheScreen();
});

it('reports noFix when the device finds no position', async () => {
  await renderProbe({ permission: 'granted', position: null });

  expect(await screen.findByText('noFix without position')).toBeOnTheScreen();
});

it('gives the position after the prompt is accepted', async () => {
  await renderProbe({ permission: 'undetermined', promptResult: 'granted' });

  fireEvent.press(await screen.findByText('undetermined without position'));

  expect(await screen.findByText('available 52')).toBeOnTheScreen();
});

it('drops the position when the permission is revoked in the background', async () => {
  const { services, store } = await renderProbe({ permission: 'granted' });
  await screen.findByText('available 52');
  services.location.permission = 'blocked';

  await act(async () => store.dispatch(appForegrounded()));

  expect(await screen.findByText('blocked without position')).toBeOnTheScreen();
});
