import { describe, expect, it } from 'vitest';
import { createPlace, createUser } from './support/factories.js';
import { createClient, getBody, setUpTestServer } from './support/testServer.js';

setUpTestServer();

function setMark(user, place, type, isMarked = true) {
  return createClient(user).put(`/places/${place.id}/marks/${type}`).send({ isMarked });
}

describe('saved and visited places', () => {
  it('lists each saved place once across pages', async () => {
    const user = await createUser();
    const places = [await createPlace(), await createPlace(), await createPlace()];
    await Promise.all(places.map(place => setMark(user, place, 'saved')));

    const firstPage = await getBody(user, '/me/marks/saved?limit=2');
    const secondPage = await getBody(user, `/me/marks/saved?cursor=${firstPage.nextCursor}`);

    const listedIds = [...firstPage.items, ...secondPage.items].map(place => place.id);
    expect(listedIds.sort()).toEqual(places.map(place => place.id).sort());
  });

  it('removes a mark', async () => {
    const [user, place] = [await createUser(), await createPlace()];
    await setMark(user, place, 'saved');

    await setMark(user, place, 'saved', false);

    expect((await getBody(user, `/places/${place.id}`)).isSaved).toBe(false);
  });

  it('returns the ids of visited places only', async () => {
    const [user, visitedPlace] = [await createUser(), await createPlace()];
    await setMark(user, visitedPlace, 'visited');
    await setMark(user, await createPlace(), 'saved');

    expect(await getBody(user, '/me/visited-place-ids')).toEqual({ placeIds: [visitedPlace.id] });
  });

  it('hides a mark from other members', async () => {
    const place = await createPlace();
    await setMark(await createUser(), place, 'visited');

    expect((await getBody(await createUser(), `/places/${place.id}`)).isVisited).toBe(false);
  });
});

describe('GET /me/place-fields', () => {
  it("returns the member's marks and ratings", async () => {
    const user = await createUser();
    const [savedPlace, visitedPlace] = [await createPlace(), await createPlace()];
    await setMark(user, savedPlace, 'saved');
    await setMark(user, visitedPlace, 'visited');
    await createClient(user).post(`/places/${visitedPlace.id}/ratings`).send({ stars: 4 });

    expect(await getBody(user, '/me/place-fields')).toEqual({
      savedPlaceIds: [savedPlace.id],
      visitedPlaceIds: [visitedPlace.id],
      ratings: [{ placeId: visitedPlace.id, stars: 4 }],
    });
  });

  it("omits another member's rating", async () => {
    const place = await createPlace();
    await createClient(await createUser())
      .post(`/places/${place.id}/ratings`)
      .send({ stars: 4 });

    expect((await getBody(await createUser(), '/me/place-fields')).ratings).toEqual([]);
  });
});
