import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createAssignments } from '../src/database/assignments.js';
import { categoryIdSchema, conditionSchema } from '../src/modules/places/places.schemas.js';
import { createPlace, createProUser, createUser, insertRow } from './support/factories.js';
import { createPlaceGrid, getMap, WORLD_BBOX } from './support/map.js';
import { queryRows, setUpTestServer, testServer } from './support/testServer.js';

setUpTestServer();

const PLACE_IDS = Array.from({ length: 12 }, () => randomUUID()).sort();

// The area is small enough for one request at zoom 10, and its places often share a cell.
const AREA_BBOX = '12.9,51.9,13.5,52.5';
const createCoordinateArbitrary = minimum => fc.nat(400).map(offset => minimum + offset / 1000);

const placeColumnsArbitrary = fc.record({
  lat: createCoordinateArbitrary(52),
  lng: createCoordinateArbitrary(13),
  categoryId: fc.constantFrom(...categoryIdSchema.options.slice(0, 3)),
  condition: fc.constantFrom(...conditionSchema.options),
  status: fc.constantFrom('approved', 'approved', 'approved', 'removed'),
  proOnly: fc.boolean(),
  ratingCount: fc.constantFrom(0, 10),
  ratingSum: fc.constantFrom(29, 30, 40, 44, 45),
});

/** Each write saves the given columns, or deletes the place if they are null. */
const transactionArbitrary = fc.dictionary(fc.constantFrom(...PLACE_IDS), fc.option(placeColumnsArbitrary), {
  minKeys: 1,
  maxKeys: 4,
});

const filtersArbitrary = fc.record(
  {
    categoryIds: fc.subarray(categoryIdSchema.options.slice(0, 3), { minLength: 1 }),
    conditions: fc.subarray(conditionSchema.options, { minLength: 1 }),
    minRating: fc.constantFrom(3, 4, 4.5),
  },
  { requiredKeys: [] },
);

function createWriteStatement(id, columns) {
  return columns
    ? sql`
      INSERT INTO place (id, name, description, lat, lng, category_id, condition, status, pro_only, rating_count, rating_sum)
      VALUES (${id}, 'Place', '', ${columns.lat}, ${columns.lng}, ${columns.categoryId}, ${columns.condition},
        ${columns.status}, ${columns.proOnly}, ${columns.ratingCount}, ${columns.ratingSum})
      ON CONFLICT (id) DO UPDATE SET ${createAssignments(columns)}`
    : sql`DELETE FROM place WHERE id = ${id}`;
}

// Sorted ids keep the transactions from deadlocking on the place rows, as opposed to the cells.
function commitWrites(columnsById) {
  return testServer.context.database.runTransaction(async transaction => {
    for (const id of Object.keys(columnsById).sort()) {
      await transaction.queryRows(createWriteStatement(id, columnsById[id]));
    }
  });
}

async function listExpectedPlaces({ categoryIds, conditions, minRating = 0 }, isPro) {
  const places = await queryRows(sql`SELECT * FROM place WHERE status = 'approved'`);
  return places
    .filter(place => categoryIds?.includes(place.categoryId) ?? true)
    .filter(place => conditions?.includes(place.condition) ?? true)
    .filter(place => (place.ratingAvg ?? 0) >= minRating)
    .map(place =>
      place.proOnly && !isPro
        ? { ...place, lat: place.obfuscatedLat, lng: place.obfuscatedLng, locked: true }
        : place,
    );
}

function isInCell({ lat, lng }, { cellX, cellY }, zoom) {
  const mercatorY = 0.5 - Math.log(Math.tan(Math.PI / 4 + (lat * Math.PI) / 360)) / (2 * Math.PI);
  const columnCount = 2 ** (zoom + 2);
  return (
    Math.floor(((lng + 180) / 360) * columnCount) === cellX && Math.floor(mercatorY * columnCount) === cellY
  );
}

function expectMarkersToMatch(map, places) {
  expect(map.placeCount).toBe(places.length);
  for (const pin of map.places) {
    const members = places.filter(place => isInCell(place, pin, map.zoom));
    expect(members).toMatchObject([{ id: pin.id, lat: pin.lat, lng: pin.lng }]);
  }
  for (const cluster of map.clusters) {
    const members = places.filter(place => isInCell(place, cluster, map.zoom));
    const categoryCounts = {};
    members.forEach(({ categoryId }) => (categoryCounts[categoryId] = (categoryCounts[categoryId] ?? 0) + 1));
    const [west, south, east, north] = cluster.bbox;

    expect(cluster.placeCount).toBeGreaterThan(1);
    expect(cluster.categoryCounts).toEqual(categoryCounts);
    expect(cluster.lockedCount).toBe(members.filter(place => place.locked).length);
    expect(members.filter(({ lat, lng }) => lng < west || lng > east || lat < south || lat > north)).toEqual(
      [],
    );
  }
}

describe('map cell totals', () => {
  it('equal a recount after any concurrent writes', async () => {
    const proUser = await createProUser();
    const property = fc.asyncProperty(
      fc.array(transactionArbitrary, { minLength: 4, maxLength: 8 }),
      filtersArbitrary,
      fc.boolean(),
      async (transactions, filters, isPro) => {
        await queryRows(sql`DELETE FROM place`);
        await Promise.all(transactions.map(commitWrites));

        const expectedPlaces = await listExpectedPlaces(filters, isPro);
        for (const zoom of [0, 5, 8, 9, 10]) {
          const map = await getMap({ bbox: AREA_BBOX, zoom, filters }, isPro ? proUser : undefined);
          expectMarkersToMatch(map, expectedPlaces);
        }
      },
    );

    await fc.assert(property, { seed: 1964, numRuns: 30 });
  });

  it('let a write to the same cells commit while another transaction is open', async () => {
    const [first, second] = await Promise.all([createPlace(), createPlace()]);
    const setRuined = place => sql`UPDATE place SET condition = 'ruined' WHERE id = ${place.id}`;

    await testServer.context.database.runTransaction(async transaction => {
      await transaction.queryRows(setRuined(first));
      await queryRows(setRuined(second));
    });

    expect((await getMap({ bbox: WORLD_BBOX, filters: { conditions: ['ruined'] } })).placeCount).toBe(2);
  });

  it('ignore a transaction that rolls back', async () => {
    await createPlaceGrid(3);

    const transaction = testServer.context.database.runTransaction(async database => {
      await database.queryRows(sql`DELETE FROM place`);
      throw new Error('Rollback');
    });

    await expect(transaction).rejects.toThrow('Rollback');
    expect((await getMap({ bbox: WORLD_BBOX })).placeCount).toBe(3);
  });

  it('follow the ratings that an account deletion removes', async () => {
    const user = await createUser();
    for (const place of await createPlaceGrid(3)) {
      await insertRow('rating', { placeId: place.id, userId: user.id, stars: 5 });
    }
    const query = { bbox: WORLD_BBOX, filters: { minRating: 4.5 } };
    expect((await getMap(query)).placeCount).toBe(3);

    await queryRows(sql`DELETE FROM app_user WHERE id = ${user.id}`);

    expect((await getMap(query)).placeCount).toBe(0);
  });
});
