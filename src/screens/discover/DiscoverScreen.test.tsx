import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlashList } from '@shopify/flash-list';
import type { InMemoryApi } from '../../../dev/api/startInMemoryApi';
import { createFakeServices, type FakeServices } from '../../../dev/fakes/createFakeServices';
import { SIMULATED_POSITION } from '../../../dev/fakes/FakeLocation';
import { createPhoto, createPlace, createSession } from '../../../dev/testing/factories';
import { pressButton } from '../../../dev/testing/pressButton';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import type { StoreOptions, TestApp } from '../../../dev/testing/startStore';
import { startTestApi } from '../../../dev/testing/startTestApi';
import type { Place } from '../../api/generatedApi';
import type { PermissionStatus } from '../../services/location';
import { appForegrounded } from '../../store/actions';
import { DiscoverScreen } from './DiscoverScreen';

const DISTANCE_PATTERN = /\d (km|mi)$/;
const NEAR_ME = { name: /^Near me/ };

function createNearbyPlace(name: string, overrides: Partial<Place> = {}): Place {
  const photos = [createPhoto({ blurhash: name })];
  return createPlace({
    ...SIMULATED_POSITION,
    lat: SIMULATED_POSITION.lat + 0.05,
    name,
    photos,
    photoCount: 1,
    ...overrides,
  });
}

function createServices(permission: PermissionStatus): FakeServices {
  const services = createFakeServices();
  services.location.permission = permission;
  return services;
}

async function openDiscover(
  places: Place[],
  options: StoreOptions = {},
): Promise<TestApp & { api: InMemoryApi }> {
  const api = await startTestApi();
  places.forEach(place => api.places.set(place.id, place));
  const app = await renderWithProviders(<DiscoverScreen />, {
    api,
    services: createServices('granted'),
    ...options,
  });
  await screen.findByText(places[0].name);
  return { ...app, api };
}

function getItemCount(): number {
  return screen.UNSAFE_getByType(FlashList).props.data.length;
}

async function loadNextPage(expectedItemCount: number): Promise<void> {
  await act(async () => screen.UNSAFE_getByType(FlashList).props.onEndReached());
  await waitFor(() => expect(getItemCount()).toBe(expectedItemCount));
}

const oldMill = createNearbyPlace('Old Mill', { countryCode: 'DE', ratingAvg: 4.5 });
const manyPlaces = Array.from({ length: 60 }, (_, index) => createNearbyPlace(`Mill ${index}`));

describe('tiles', () => {
  it('names the place, its country, the year, the rating and the distance', async () => {
    await openDiscover([oldMill]);

    expect(
      await screen.findByRole('button', {
        name: /^Old Mill, Germany, taken in \d{4}, Rated 4.5 out of 5, [\d.]+ (km|mi)$/,
      }),
    ).toBeOnTheScreen();
  });

  it('filters by category', async () => {
    await openDiscover([oldMill, createNearbyPlace('Clinic', { categoryId: 'medical' })]);

    fireEvent.press(screen.getByRole('checkbox', { name: 'Medical' }));

    await screen.findByText('Clinic');
    expect(screen.queryByText('Old Mill')).toBeNull();
  });

  it('hides the photos of a blocked member', async () => {
    const author = { id: 'blocked', displayName: 'Blocked', avatarUrl: null };
    const blockedPlace = createNearbyPlace('Clinic', { photos: [createPhoto({ author })] });

    await openDiscover([oldMill, blockedPlace], { session: createSession({ blockedUserIds: [author.id] }) });

    expect(screen.queryByText('Clinic')).toBeNull();
  });

  it('renders no existing tile again when a page is appended', async () => {
    const BlurhashView = jest.fn((_props: { blurhash: string }) => null);
    await openDiscover(manyPlaces, { services: Object.assign(createServices('denied'), { BlurhashView }) });
    const listRenderedTiles = (): string[] => BlurhashView.mock.calls.map(([props]) => props.blurhash);
    const existingTiles = listRenderedTiles();
    BlurhashView.mockClear();

    await loadNextPage(60);

    expect(existingTiles).toContain('Mill 0');
    expect(listRenderedTiles().filter(tile => existingTiles.includes(tile))).toEqual([]);
  });

  it('shows a new photo after a pull to refresh', async () => {
    const { api } = await openDiscover([oldMill]);
    const clinic = createNearbyPlace('Clinic');
    api.places.set(clinic.id, clinic);

    await act(() => screen.UNSAFE_getByType(FlashList).props.refreshControl.props.onRefresh());

    expect(await screen.findByText('Clinic')).toBeOnTheScreen();
  });

  it('shows the loaded pages after a restart without the server', async () => {
    const { api, services } = await openDiscover(manyPlaces);
    await loadNextPage(60);
    screen.unmount();
    api.isReachable = false;

    await renderWithProviders(<DiscoverScreen />, { api, services });

    await screen.findByText('You’re offline');
    expect(getItemCount()).toBe(60);
  });
});

describe('location', () => {
  it.each(['denied', 'blocked'] as const)(
    'hides Near me and all distances when it is %s',
    async permission => {
      await openDiscover([oldMill], { services: createServices(permission) });

      expect(screen.queryByRole('radio', NEAR_ME)).toBeNull();
      expect(screen.queryByText(DISTANCE_PATTERN)).toBeNull();
    },
  );

  it('explains the permission before it asks', async () => {
    await openDiscover([oldMill], { services: createServices('undetermined') });

    fireEvent.press(screen.getByRole('radio', NEAR_ME));
    await pressButton('Allow location');

    expect(await screen.findByText('1 photo nearby')).toBeOnTheScreen();
  });

  it('returns to Everywhere when the permission is revoked in the background', async () => {
    const { services, store } = await openDiscover([oldMill]);
    fireEvent.press(screen.getByRole('radio', NEAR_ME));
    await screen.findByText('1 photo nearby');

    services.location.permission = 'blocked';
    await act(async () => store.dispatch(appForegrounded()));

    await screen.findByText('Location is off for Vestige');
    expect(screen.queryByText(DISTANCE_PATTERN)).toBeNull();
  });

  it('tries again after no fix', async () => {
    const services = createServices('granted');
    services.location.position = null;
    await openDiscover([oldMill], { services });
    fireEvent.press(screen.getByRole('radio', NEAR_ME));

    services.location.position = SIMULATED_POSITION;
    await pressButton('Try again');

    expect(await screen.findByText('1 photo nearby')).toBeOnTheScreen();
  });

  it('offers a wider radius when nothing is nearby', async () => {
    await openDiscover([createNearbyPlace('Far Mill', { lat: SIMULATED_POSITION.lat + 0.4 })]);
    fireEvent.press(screen.getByRole('radio', NEAR_ME));

    await pressButton(/^Look within/);

    expect(await screen.findByText('Far Mill')).toBeOnTheScreen();
  });

  it('sends no token with the coordinates of a member', async () => {
    const { api } = await openDiscover([oldMill], { session: createSession() });

    fireEvent.press(screen.getByRole('radio', NEAR_ME));
    await screen.findByText('1 photo nearby');

    const locatedRequests = api.requests.filter(request => request.originalUrl.includes('lat='));
    expect(locatedRequests.map(request => request.get('Authorization'))).toEqual([undefined]);
  });
});
