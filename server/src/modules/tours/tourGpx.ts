import xmlbuilder from 'xmlbuilder';
import type { Tour } from './tours.schemas.js';

/** Lists the unlocked places as waypoints. It has no route, because Vestige suggests no way to a place. */
export function createTourGpx(tour: Tour, publicUrl: string): string {
  const waypoints = tour.places
    .filter(place => !place.locked)
    .map(place => ({
      // GPX takes decimals, and a number near zero would print with an exponent.
      '@lat': place.lat.toFixed(6),
      '@lon': place.lng.toFixed(6),
      name: place.name,
      link: { '@href': `${publicUrl}/p/${place.id}` },
      type: place.categoryId,
    }));
  const gpx = {
    '@xmlns': 'http://www.topografix.com/GPX/1/1',
    '@version': '1.1',
    '@creator': 'Vestige',
    metadata: { name: tour.title, desc: tour.theme },
    wpt: waypoints,
  };
  // XML cannot represent most control characters, even escaped.
  return xmlbuilder.create({ gpx }, { encoding: 'UTF-8', invalidCharReplacement: '' }).end({ pretty: true });
}
