import sql from 'sql-template-tag';
import { expect, it } from 'vitest';
import { FEATURED_PLACES } from '../dev/seed/data/featuredPlaces.js';
import { seedDatabase } from '../dev/seed/seedDatabase.js';
import { downloadFile } from './support/images.js';
import { createClient, queryRows, setUpTestServer, testServer } from './support/testServer.js';

const SEED_TIMEOUT_MS = 180_000;

setUpTestServer();

it('serves a featured place with three dated photos', { timeout: SEED_TIMEOUT_MS }, async () => {
  await seedDatabase(testServer.context);

  const { body: place } = await createClient().get(`/places/${FEATURED_PLACES.halvorn.id}`);

  expect(place.photos.map(photo => photo.takenYear)).toEqual([2026, 2017, 2009]);
  expect((await downloadFile(place.cover.thumbnailUrl)).type).toBe('image/jpeg');
});

it('adds nothing on a second run', { timeout: SEED_TIMEOUT_MS }, async () => {
  await seedDatabase(testServer.context);

  await seedDatabase(testServer.context);

  expect(await queryRows(sql`SELECT count(*) FROM place WHERE status = 'approved'`)).toEqual([
    { count: 2024 },
  ]);
});

it('gives the test member notifications of all five types', { timeout: SEED_TIMEOUT_MS }, async () => {
  await seedDatabase(testServer.context);

  const rows = await queryRows(sql`
    SELECT DISTINCT type FROM notification JOIN app_user ON app_user.id = user_id
    WHERE email = 'member@vestige.test' ORDER BY type`);

  expect(rows.map(row => row.type)).toEqual(['approved', 'badge', 'rejected', 'reply', 'tourJoin']);
});
