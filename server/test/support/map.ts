import sql from 'sql-template-tag';
import { createClient, queryRows } from './testServer.js';

export const WORLD_BBOX = '-180,-90,180,90';

export function requestMap({ filters, ...query }, user?) {
  return createClient(user)
    .get('/places')
    .query({ ...query, ...(filters && { filters: JSON.stringify(filters) }) });
}

export async function getMap(query, user?) {
  return (await requestMap(query, user).expect(200)).body;
}

export function countMarkedPlaces({ clusters, places }) {
  return clusters.reduce((sum, cluster) => sum + cluster.placeCount, places.length);
}

/** Follows `nextCursor` to the last page. */
export async function listAllPlaces(body, user?) {
  const places = [];
  let cursor;
  do {
    const response = await createClient(user)
      .post('/places/list')
      .send({ ...body, cursor })
      .expect(200);
    places.push(...response.body.items);
    cursor = response.body.nextCursor;
  } while (cursor);
  return places;
}

/** Inserts a grid of places from 52° N 13° E, 0.01° apart, in one statement. Every fifth is medical. */
export function createPlaceGrid(placeCount) {
  return queryRows(sql`
    INSERT INTO place (name, category_id, condition, description, lat, lng, status)
    SELECT 'Place ' || index, CASE WHEN index % 5 = 0 THEN 'medical' ELSE 'industrial' END, 'ruined', '',
      52 + index / 16 * 0.01, 13 + index % 16 * 0.01, 'approved'
    FROM generate_series(0, ${placeCount - 1}) AS index
    RETURNING id`);
}
