import { useNavigation, useRoute } from '@react-navigation/native';
import { createPin } from '../../../dev/testing/mapFixtures';
import { panMap, START_CAMERA, startMapApi } from '../../../dev/testing/mapScreen';
import { measureScreen } from '../../../dev/testing/measureScreen';
import { MapScreen } from './MapScreen';

const FIRST_PIN_LABEL = 'Mill 0, Industrial';

function RoutedMapScreen() {
  return <MapScreen route={useRoute()} navigation={useNavigation()} />;
}

async function measureMap(interact?: () => void): Promise<void> {
  const pins = Array.from({ length: 40 }, (_, index) =>
    createPin({
      name: `Mill ${index}`,
      lat: START_CAMERA.lat + (Math.floor(index / 5) - 4) * 0.12,
      lng: START_CAMERA.lng + ((index % 5) - 2) * 0.2,
    }),
  );
  await measureScreen(<RoutedMapScreen />, {
    api: await startMapApi(pins),
    settings: { lastViewedArea: START_CAMERA },
    loadedContent: { label: FIRST_PIN_LABEL },
    interact,
  });
}

test('Map: open', () => measureMap());

test('Map: open and pan 10 times', () =>
  measureMap(() => {
    for (let step = 1; step <= 10; step++) {
      panMap({ ...START_CAMERA, lng: START_CAMERA.lng + step * 0.001 });
    }
  }));
