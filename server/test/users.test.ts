import { describe, expect, it } from 'vitest';
import { createAnonymousProToken, isValidAnonymousProToken } from '../src/modules/auth/anonymousProToken.js';
import {
  createMedia,
  createProUser,
  createReviewer,
  createSubscription,
  createUser,
} from './support/factories.js';
import { createClient, getBody, setUpTestServer } from './support/testServer.js';

setUpTestServer();

describe('GET /me', () => {
  it('takes proUntil from the subscription that ends last', async () => {
    const user = await createUser();
    await createSubscription(user.id, '2099-06-01T00:00:00Z');
    await createSubscription(user.id, '2099-03-01T00:00:00Z');

    expect(await getBody(user, '/me')).toMatchObject({ isPro: true, proUntil: '2099-06-01T00:00:00.000Z' });
  });

  it('is not Pro after the subscription has ended', async () => {
    const user = await createUser();
    await createSubscription(user.id, '2020-01-01T00:00:00Z');

    expect((await getBody(user, '/me')).isPro).toBe(false);
  });

  it('gives a free member no anonymousProToken', async () => {
    expect(await getBody(await createUser(), '/me')).not.toHaveProperty('anonymousProToken');
  });

  it('gives a reviewer an anonymousProToken', async () => {
    expect((await getBody(await createReviewer(), '/me')).anonymousProToken).toEqual(expect.any(String));
  });

  it('does not accept an anonymousProToken as a session', async () => {
    const { anonymousProToken } = await getBody(await createProUser(), '/me');

    expect((await createClient({ token: anonymousProToken }).get('/me')).status).toBe(401);
  });

  it.each([
    [0, 1],
    [99, 1],
    [100, 2],
    [399, 2],
    [400, 3],
    [2140, 5],
  ])('derives from %i XP the level %i', async (xp, level) => {
    expect((await getBody(await createUser({ xp }), '/me')).level).toBe(level);
  });
});

describe('PATCH /me', () => {
  it('stores the display name and the acceptance of the terms', async () => {
    const client = createClient(await createUser({ termsAcceptedAt: null }));

    const response = await client.patch('/me').send({ displayName: ' Ada ', termsAccepted: true });

    expect(response.body).toMatchObject({ displayName: 'Ada', termsAccepted: true });
  });

  it('ignores a role in the body', async () => {
    const response = await createClient(await createUser())
      .patch('/me')
      .send({ role: 'reviewer' });

    expect(response.body.role).toBe('member');
  });

  it("refuses another member's upload as the avatar", async () => {
    const media = await createMedia((await createUser()).id);

    const response = await createClient(await createUser())
      .patch('/me')
      .send({ avatarMediaId: media.id });

    expect(Object.keys(response.body.error.fields)).toEqual(['avatarMediaId']);
  });
});

describe('anonymousProToken', () => {
  const issueTime = Date.parse('2027-01-10T10:00:00Z');
  const { token } = createAnonymousProToken('secret', issueTime);

  it('is identical throughout an hour', () => {
    expect(createAnonymousProToken('secret', Date.parse('2027-01-10T10:59:59Z')).token).toBe(token);
  });

  it.each([
    ['2027-01-10T11:59:59Z', true],
    ['2027-01-10T12:00:00Z', false],
  ])('at %s has the validity %s', (time, isValid) => {
    expect(isValidAnonymousProToken('secret', token, Date.parse(time))).toBe(isValid);
  });

  it('is invalid with a changed expiry', () => {
    expect(isValidAnonymousProToken('secret', token.replace(/\.\d/, '.9'), issueTime)).toBe(false);
  });
});
