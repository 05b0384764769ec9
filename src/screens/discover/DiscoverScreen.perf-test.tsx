import { FlashList } from '@shopify/flash-list';
import { act, screen, waitFor } from '@testing-library/react-native';
import { SIMULATED_POSITION } from '../../../dev/fakes/FakeLocation';
import { createPhoto, createPlace } from '../../../dev/testing/factories';
import { measureScreen } from '../../../dev/testing/measureScreen';
import { startTestApi } from '../../../dev/testing/startTestApi';
import { DiscoverScreen } from './DiscoverScreen';

const PLACE_COUNT = 60;

async function measureDiscover(interact?: () => Promise<void>): Promise<void> {
  const api = await startTestApi();
  for (let index = 0; index < PLACE_COUNT; index++) {
    const place = createPlace({ ...SIMULATED_POSITION, name: `Mill ${index}`, photos: [createPhoto()] });
    api.places.set(place.id, place);
  }
  await measureScreen(<DiscoverScreen />, { api, loadedContent: { text: 'Mill 0' }, interact });
}

test('Discover: open', () => measureDiscover());

test('Discover: open and load a second page', () =>
  measureDiscover(async () => {
    await act(async () => screen.UNSAFE_getByType(FlashList).props.onEndReached());
    await waitFor(() => expect(screen.UNSAFE_getByType(FlashList).props.data).toHaveLength(PLACE_COUNT));
  }));
