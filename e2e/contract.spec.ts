import { randomUUID } from 'node:crypto';
import { startInMemoryApi } from '../dev/api/startInMemoryApi';
import { createPhoto, createPlace, createSession, createTour } from '../dev/testing/factories';
import { ApiClient, createEmail } from './support/ApiClient';
import { expect, test as baseTest } from './support/fixtures';

/** Arranges state directly where the real server needs its inbox or a reviewer. */
class InMemoryClient extends ApiClient {
  constructor(private readonly server) {
    super(server.url);
  }

  async createAccount() {
    const session = createSession();
    this.server.sessions.set(session.token, session.user);
    return session;
  }

  async readSignInCode(email) {
    return this.server.signInCodes.get(email);
  }

  async createTour(owner, title) {
    const tour = createTour(owner.user, { title });
    this.server.tours.set(tour.inviteCode, tour);
    return tour;
  }

  async createApprovedPlace(fields = {}) {
    const place = createPlace({ photos: [createPhoto()], ...fields });
    this.server.places.set(place.id, place);
    return place;
  }
}

const inMemoryTest = baseTest.extend({
  api: async ({}, provide) => {
    const server = await startInMemoryApi();
    await provide(new InMemoryClient(server));
    await server.close();
  },
});

function expectError(request: Promise<unknown>, status: number, error: object) {
  return expect(request).rejects.toMatchObject({ cause: { status, error } });
}

for (const [serverName, test] of Object.entries({
  'real server': baseTest,
  'in-memory server': inMemoryTest,
})) {
  test.describe(serverName, () => {
    test('a code signs in a new member who has not accepted the terms', async ({ api }) => {
      const email = createEmail();
      await api.send('POST', '/auth/code', null, { email });

      const session = await api.send('POST', '/auth/verify', null, {
        email,
        code: await api.readSignInCode(email),
      });

      expect(await api.send('GET', '/me', session)).toMatchObject({
        email,
        isPro: false,
        termsAccepted: false,
      });
    });

    test('a code that was never sent is a validation error on the code', async ({ api }) => {
      const request = api.send('POST', '/auth/verify', null, { email: createEmail(), code: '123456' });

      await expectError(request, 400, { code: 'validation', fields: { code: expect.any(String) } });
    });

    test('a visitor cannot rate', async ({ api }) => {
      const request = api.send('POST', `/places/${randomUUID()}/ratings`, null, { stars: 4 });

      await expectError(request, 401, { code: 'unauthorized' });
    });

    test('a submitted place is pending', async ({ api }) => {
      const place = await api.submitPlace(await api.createAccount());

      expect(place).toMatchObject({ status: 'pending', version: 1, photos: [{ takenYear: 2020 }] });
    });

    test('a name of two characters is a validation error on the name', async ({ api }) => {
      const request = api.submitPlace(await api.createAccount(), { name: 'ab' });

      await expectError(request, 400, { code: 'validation', fields: { name: expect.any(String) } });
    });

    test('a visitor does not find a pending place', async ({ api }) => {
      const place = await api.submitPlace(await api.createAccount());

      await expectError(api.send('GET', `/places/${place.id}`), 404, { code: 'not_found' });
    });

    test('an edit keeps the place pending', async ({ api }) => {
      const owner = await api.createAccount();
      const { id, version } = await api.submitPlace(owner);

      const place = await api.send('PATCH', `/places/${id}`, owner, { name: 'Old Mill', version });

      expect(place).toMatchObject({ name: 'Old Mill', status: 'pending', version: version + 1 });
    });

    test('an edit with another version is a conflict', async ({ api }) => {
      const owner = await api.createAccount();
      const { id, version } = await api.submitPlace(owner);

      const request = api.send('PATCH', `/places/${id}`, owner, { name: 'Old Mill', version: version + 1 });

      await expectError(request, 409, { code: 'conflict' });
    });

    test('a Pro-only place requires Pro', async ({ api }) => {
      const place = await api.createApprovedPlace({ proOnly: true });

      await expectError(api.send('GET', `/places/${place.id}`), 402, { code: 'pro_required' });
    });

    test('ratings of 4 and 5 average 4.5', async ({ api }) => {
      const route = `/places/${(await api.createApprovedPlace()).id}/ratings`;
      await api.send('POST', route, await api.createAccount(), { stars: 4 });

      const summary = await api.send('POST', route, await api.createAccount(), { stars: 5 });

      expect(summary).toEqual({ ratingAvg: 4.5, ratingCount: 2 });
    });

    test('a reply to a reply joins the thread', async ({ api }) => {
      const [author, { id: placeId }] = [await api.createAccount(), await api.createApprovedPlace()];
      const postComment = parentId =>
        api.send('POST', '/comments', author, { placeId, parentId, body: 'Yes.' });
      const parent = await postComment(null);

      const reply = await postComment((await postComment(parent.id)).id);

      expect(reply).toMatchObject({ parentId: parent.id, body: 'Yes.', author: { id: author.user.id } });
    });

    test('a blank comment is a validation error on the body', async ({ api }) => {
      const request = api.send('POST', '/comments', await api.createAccount(), {
        placeId: randomUUID(),
        body: ' ',
      });

      await expectError(request, 400, { code: 'validation', fields: { body: expect.any(String) } });
    });

    test('a failed translation returns the original', async ({ api }) => {
      const description = 'A ring kiln that no translator has seen before.';
      const { id } = await api.createApprovedPlace({ description });

      const translation = await api.send('GET', `/translations?sourceId=${id}&targetLang=ja`);

      expect(translation).toEqual({ sourceId: id, sourceLang: 'en', text: description, isTranslated: false });
    });

    test('the translation of a Pro-only place requires Pro', async ({ api }) => {
      const { id } = await api.createApprovedPlace({ proOnly: true });

      await expectError(api.send('GET', `/translations?sourceId=${id}&targetLang=de`), 402, {
        code: 'pro_required',
      });
    });

    test('the map has the pins of the bbox that match the filters', async ({ api }) => {
      const { id } = await api.createApprovedPlace({ lat: -40.5, lng: -20.5, categoryId: 'civic' });
      await api.createApprovedPlace({ lat: -40.2, lng: -20.2, categoryId: 'medical' });
      const filters = encodeURIComponent(JSON.stringify({ categoryIds: ['civic'] }));

      const markers = await api.send('GET', `/places?bbox=-21,-41,-20,-40&zoom=9&filters=${filters}`);

      expect(markers).toMatchObject({
        zoom: 9,
        clusters: [],
        places: [{ id, locked: false, cellX: 907, cellY: 1276 }],
      });
    });

    test('Discover lists the places within the radius, nearest first', async ({ api }) => {
      await api.createApprovedPlace({ lat: -45.3, lng: -30 });
      const far = await api.createApprovedPlace({ lat: -45.2, lng: -30 });
      const near = await api.createApprovedPlace({ lat: -45.1, lng: -30 });

      const page = await api.send('GET', '/discover?lat=-45&lng=-30&radius=25');

      expect(page).toMatchObject({
        items: [near, far].map(({ id, name }) => ({ locked: false, placeId: id, place: { name } })),
        nextCursor: null,
      });
    });

    test('a tour code in lower case adds the member after the owner', async ({ api }) => {
      const [owner, member] = [await api.createAccount(), await api.createAccount()];
      const { id, inviteCode } = await api.createTour(owner, 'End of the Line');

      const tour = await api.send('POST', '/tours/join', member, { code: inviteCode.toLowerCase() });

      expect(tour).toMatchObject({ id, members: [{ id: owner.user.id }, { id: member.user.id }] });
    });

    test('a wrong tour code is not found', async ({ api }) => {
      const request = api.send('POST', '/tours/join', await api.createAccount(), { code: '000000' });

      await expectError(request, 404, { code: 'not_found', message: 'Tour not found' });
    });
  });
}
