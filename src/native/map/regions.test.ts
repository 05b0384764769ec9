import { getCameraBbox } from '../../utils/geo/camera';
import { setPlatform } from '../testing/setPlatform';
import { getRegionCamera, toMapKitRegion } from './regions';

const SIZE = { width: 390, height: 844 };

it('converts a camera to a MapKit region and back', () => {
  setPlatform('ios');

  const camera = getRegionCamera(
    toMapKitRegion({ lat: 52.39, lng: 13.06, zoom: 11.4 }, SIZE.width),
    SIZE.width,
  );

  expect(camera).toEqual({ lat: 52.39, lng: expect.closeTo(13.06), zoom: expect.closeTo(11.4) });
});

it.each([
  ['at a high latitude', { lat: 60, lng: 10, zoom: 3 }],
  ['across the antimeridian', { lat: -17, lng: 179, zoom: 5 }],
])('recovers the camera from the bounds that Android reports %s', (_name, camera) => {
  setPlatform('android');
  const { west, south, east, north } = getCameraBbox(camera, SIZE);
  const region = {
    latitude: (north + south) / 2,
    longitude: camera.lng,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };

  expect(getRegionCamera(region, SIZE.width)).toEqual({
    lat: expect.closeTo(camera.lat),
    lng: expect.closeTo(camera.lng),
    zoom: expect.closeTo(camera.zoom),
  });
});
