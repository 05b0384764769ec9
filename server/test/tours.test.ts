import { describe, expect, it } from 'vitest';
import { createPlace, createProUser, createUser, insertRow } from './support/factories.js';
import { createClient, getBody, setUpTestServer } from './support/testServer.js';

setUpTestServer();

function postTour(user, title = 'Iron and Steam') {
  return createClient(user).post('/tours').send({ title, theme: 'Industrial heritage' });
}

async function createTour(owner, places = [], title = undefined) {
  const { body: tour } = await postTour(owner, title);
  for (const place of places) {
    await createClient(owner).post(`/tours/${tour.id}/places`).send({ placeId: place.id }).expect(200);
  }
  return tour;
}

function joinTour(user, code) {
  return createClient(user).post('/tours/join').send({ code });
}

function getIds(items) {
  return items.map(item => item.id);
}

describe('POST /tours', () => {
  it('gives a code of 6 uppercase letters or digits', async () => {
    expect((await createTour(await createUser())).inviteCode).toMatch(/^[A-Z\d]{6}$/);
  });

  it('holds the free limit of 3 under concurrent requests', async () => {
    const user = await createUser();

    const responses = await Promise.all(Array.from({ length: 6 }, () => postTour(user)));

    expect(responses.map(response => response.status).sort()).toEqual([200, 200, 200, 402, 402, 402]);
  });

  it('has no limit for a Pro member', async () => {
    const user = await createProUser();

    await Promise.all(Array.from({ length: 4 }, () => postTour(user)));

    expect((await getBody(user, '/tours/counts')).ownCount).toBe(4);
  });

  it('keeps tours above the limit readable for a free member', async () => {
    const user = await createUser();
    for (const inviteCode of ['AAAAA1', 'AAAAA2', 'AAAAA3', 'AAAAA4']) {
      await insertRow('tour', { ownerId: user.id, title: 'Old tour', theme: 'Railways', inviteCode });
    }

    expect((await getBody(user, '/tours?role=owner')).items).toHaveLength(4);
  });
});

describe('POST /tours/join', () => {
  it('lists the tour as joined, with its places, for a code in lower case', async () => {
    const [place, user] = [await createPlace(), await createUser()];
    const tour = await createTour(await createUser(), [place]);

    await joinTour(user, tour.inviteCode.toLowerCase());

    expect((await getBody(user, '/tours?role=member')).items).toMatchObject([
      { id: tour.id, placeIds: [place.id] },
    ]);
  });

  it('adds a member once', async () => {
    const [tour, user] = [await createTour(await createUser()), await createUser()];

    await Promise.all([joinTour(user, tour.inviteCode), joinTour(user, tour.inviteCode)]);

    expect((await getBody(user, `/tours/${tour.id}`)).members).toHaveLength(2);
  });

  it('refuses the old code after a regeneration', async () => {
    const owner = await createUser();
    const tour = await createTour(owner);
    await createClient(owner).post(`/tours/${tour.id}/code`);

    expect((await joinTour(await createUser(), tour.inviteCode)).body.error.code).toBe('not_found');
  });

  it('keeps the members after a regeneration', async () => {
    const [owner, user] = [await createUser(), await createUser()];
    const tour = await createTour(owner);
    await joinTour(user, tour.inviteCode);

    const response = await createClient(owner).post(`/tours/${tour.id}/code`);

    expect(getIds(response.body.members)).toEqual([owner.id, user.id]);
  });

  it('refuses further attempts after 10 wrong codes', async () => {
    const [tour, user] = [await createTour(await createUser()), await createUser()];
    await Promise.all(Array.from({ length: 10 }, () => joinTour(user, '000000')));

    expect((await joinTour(user, tour.inviteCode)).status).toBe(429);
  });

  it.each([
    ['free', createUser, { locked: true }],
    ['Pro', createProUser, { locked: false, proOnly: true }],
  ])(
    'shows a %s member the same order, with the Pro-only places marked',
    async (_tier, createViewer, proOnlyForm) => {
      const proOnlyFlags = [false, true, false, true, false];
      const places = await Promise.all(proOnlyFlags.map(proOnly => createPlace({ proOnly })));
      const tour = await createTour(await createProUser(), places);

      const response = await joinTour(await createViewer(), tour.inviteCode);

      expect(response.body.places).toMatchObject(
        places.map(({ id, proOnly }) => ({ id, ...(proOnly ? proOnlyForm : { locked: false, proOnly }) })),
      );
    },
  );
});

describe('changing a tour', () => {
  it('keeps a place that a stale order omits', async () => {
    const owner = await createUser();
    const [first, second, third] = [await createPlace(), await createPlace(), await createPlace()];
    const tour = await createTour(owner, [first, second, third]);

    const response = await createClient(owner)
      .put(`/tours/${tour.id}/order`)
      .send({ placeIds: [second.id, first.id] });

    expect(getIds(response.body.places)).toEqual([second.id, first.id, third.id]);
  });

  it('removes a place', async () => {
    const [owner, place] = [await createUser(), await createPlace()];
    const tour = await createTour(owner, [place]);

    expect((await createClient(owner).delete(`/tours/${tour.id}/places/${place.id}`)).body.places).toEqual(
      [],
    );
  });

  it('hides the tour from a member who left', async () => {
    const [tour, user] = [await createTour(await createUser()), await createUser()];
    await joinTour(user, tour.inviteCode);

    await createClient(user).post(`/tours/${tour.id}/leave`);

    expect((await createClient(user).get(`/tours/${tour.id}`)).status).toBe(404);
  });

  it('deletes an own tour', async () => {
    const owner = await createUser();

    await createClient(owner).delete(`/tours/${(await createTour(owner)).id}`);

    expect((await getBody(owner, '/tours')).items).toEqual([]);
  });
});

describe('GET /tours/:id/gpx', () => {
  async function exportTour(user, tour) {
    return (await createClient(user).get(`/tours/${tour.id}/gpx`).responseType('blob')).body.toString();
  }

  it("keeps members' text as text", async () => {
    const owner = await createUser();
    const tour = await createTour(owner, [await createPlace({ name: 'Mill\u0001 &amp; </name><b>' })]);

    expect(await exportTour(owner, tour)).toContain('<name>Mill &amp;amp; &lt;/name&gt;&lt;b&gt;</name>');
  });

  it('leaves out locked places', async () => {
    const user = await createUser();
    const tour = await createTour(await createProUser(), [
      await createPlace(),
      await createPlace({ proOnly: true }),
    ]);
    await joinTour(user, tour.inviteCode);

    expect((await exportTour(user, tour)).match(/<wpt /g)).toHaveLength(1);
  });
});
