import { describe, expect, it } from 'vitest';
import { createPlace, createUser } from './support/factories.js';
import { createPlaceInput } from './support/submissions.js';
import { createClient, getBody, setUpTestServer } from './support/testServer.js';

setUpTestServer();

function postWithKey(user, path, body) {
  return createClient(user).post(path).set('Idempotency-Key', 'key-1').send(body);
}

describe('Idempotency-Key', () => {
  it('returns the first result for a repeat', async () => {
    const user = await createUser();
    const input = await createPlaceInput(user);
    const first = await postWithKey(user, '/places', input);

    const repeat = await postWithKey(user, '/places', input);

    expect(repeat.body).toEqual(first.body);
  });

  it('applies concurrent repeats once', async () => {
    const user = await createUser();
    const input = await createPlaceInput(user);

    await Promise.all(Array.from({ length: 15 }, () => postWithKey(user, '/places', input).expect(200)));

    expect((await getBody(user, '/me/submissions/counts')).totalCount).toBe(1);
  });

  it('repeats a 204 reply', async () => {
    const user = await createUser();
    const place = await createPlace({ submittedBy: user.id, status: 'pending' });
    await postWithKey(user, `/submissions/${place.id}/withdraw`);

    expect((await postWithKey(user, `/submissions/${place.id}/withdraw`)).status).toBe(204);
  });

  it('does not store a refusal', async () => {
    const user = await createUser();
    const unknownPhotos = [{ mediaId: crypto.randomUUID(), takenYear: 2020 }];
    await postWithKey(user, '/places', await createPlaceInput(user, { photos: unknownPhotos })).expect(400);

    expect((await postWithKey(user, '/places', await createPlaceInput(user))).status).toBe(200);
  });

  it('is separate for each user', async () => {
    const path = `/places/${(await createPlace()).id}/ratings`;
    await postWithKey(await createUser(), path, { stars: 4 });

    expect((await postWithKey(await createUser(), path, { stars: 5 })).body.ratingCount).toBe(2);
  });

  it('refuses a key that was used for another operation', async () => {
    const user = await createUser();
    await postWithKey(user, `/places/${(await createPlace()).id}/ratings`, { stars: 4 });

    expect((await postWithKey(user, '/places', await createPlaceInput(user))).status).toBe(409);
  });
});
