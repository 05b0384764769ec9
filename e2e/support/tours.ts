import type { Session } from '../../dev/presetApp';
import type { Tour } from '../../src/api/generatedApi';
import type { ApiClient } from './ApiClient';
import type { AppDriver } from './AppDriver';

/** Creates a tour of the seeded places that have the names `placeNames`. */
export async function createTour(
  api: ApiClient,
  owner: Session,
  title: string,
  placeNames: string[] = [],
): Promise<Tour> {
  let tour = await api.send<Tour>('POST', '/tours', owner, { title, theme: 'Railways' });
  for (const name of placeNames) {
    tour = await api.send<Tour>('POST', `/tours/${tour.id}/places`, owner, {
      placeId: await api.findPlaceId(name),
    });
  }
  return tour;
}

export async function openToursTab(app: AppDriver, session?: Session): Promise<void> {
  await app.open({ session });
  await app.page.getByRole('tab', { name: 'Tours' }).tap();
}
