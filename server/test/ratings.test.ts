import { describe, expect, it } from 'vitest';
import { createPlace, createUser } from './support/factories.js';
import { createClient, setUpTestServer } from './support/testServer.js';

setUpTestServer();

function ratePlace(user, place, stars) {
  return createClient(user).post(`/places/${place.id}/ratings`).send({ stars });
}

async function rateByNewUsers(place, starsPerUser) {
  await Promise.all(starsPerUser.map(async stars => ratePlace(await createUser(), place, stars)));
  return (await createClient().get(`/places/${place.id}`)).body;
}

describe('POST /places/:id/ratings', () => {
  it('averages ratings of 4 and 5 to 4.5 from 2 members', async () => {
    const place = await rateByNewUsers(await createPlace(), [4, 5]);

    expect(place).toMatchObject({ ratingAvg: 4.5, ratingCount: 2 });
  });

  it('rounds a mean of 4.35 half up', async () => {
    const place = await rateByNewUsers(await createPlace(), [...Array(7).fill(5), ...Array(13).fill(4)]);

    expect(place).toMatchObject({ ratingAvg: 4.4, ratingCount: 20 });
  });

  it('has no average without ratings', async () => {
    const place = await rateByNewUsers(await createPlace(), []);

    expect(place).toMatchObject({ ratingAvg: null, ratingCount: 0 });
  });

  it("replaces the member's earlier rating", async () => {
    const [user, place] = [await createUser(), await createPlace()];
    await ratePlace(user, place, 2);

    const response = await ratePlace(user, place, 5);

    expect(response.body).toEqual({ ratingAvg: 5, ratingCount: 1 });
  });

  it.each([0, 6, 2.5, '4'])('refuses %j stars and names the field', async stars => {
    const response = await ratePlace(await createUser(), await createPlace(), stars);

    expect(response.body.error).toMatchObject({ code: 'validation', fields: { stars: expect.any(String) } });
  });

  it('refuses a free member on a Pro-only place', async () => {
    const response = await ratePlace(await createUser(), await createPlace({ proOnly: true }), 5);

    expect(response.status).toBe(402);
  });
});
