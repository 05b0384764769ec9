import { Platform } from 'react-native';
import type { Camera, LatLng, Region } from 'react-native-maps';
import type { Coordinates } from '../../services/geo';
import type { MapCamera } from '../../services/mapView';
import { wrapLongitude } from '../../utils/geo/coordinates';
import { getWorldSize, projectCoordinates, TILE_SIZE, unprojectPoint } from '../../utils/geo/mercator';

const MAX_LONGITUDE_DELTA = 180;

export function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

/** For Android, whose zoom has the same scale as the app's. */
export function toGoogleCamera(camera: MapCamera): Camera {
  return { center: toLatLng(camera), zoom: camera.zoom, heading: 0, pitch: 0 };
}

/** For iOS, which has no zoom. MapKit fits the region, so a flat one lets the width set the scale. */
export function toMapKitRegion(camera: MapCamera, viewWidth: number): Region {
  const longitudeDelta = Math.min((360 * viewWidth) / getWorldSize(camera.zoom), MAX_LONGITUDE_DELTA);
  return { ...toLatLng(camera), longitudeDelta, latitudeDelta: longitudeDelta / 1000 };
}

/** Android reports the mean of the edge latitudes, which is not the centre of a Mercator view. */
function getCenterLatitude({ latitude, latitudeDelta }: Region): number {
  if (Platform.OS === 'ios') {
    return latitude;
  }
  const north = projectCoordinates({ lat: latitude + latitudeDelta / 2, lng: 0 }, 0);
  const south = projectCoordinates({ lat: latitude - latitudeDelta / 2, lng: 0 }, 0);
  return unprojectPoint({ x: north.x, y: (north.y + south.y) / 2 }, 0).lat;
}

export function getRegionCamera(region: Region, viewWidth: number): MapCamera {
  // Android reports a negative delta across the antimeridian.
  const longitudeSpan = region.longitudeDelta > 0 ? region.longitudeDelta : region.longitudeDelta + 360;
  return {
    lat: getCenterLatitude(region),
    lng: wrapLongitude(region.longitude),
    zoom: Math.log2((360 * viewWidth) / (TILE_SIZE * longitudeSpan)),
  };
}
