import { describe, expect, it } from 'vitest';
import { createUser } from './support/factories.js';
import { createClient, getBody, setUpTestServer } from './support/testServer.js';

setUpTestServer();

function createInviter() {
  return createUser({ createdAt: '2020-01-01T00:00:00Z' });
}

function acceptInvite(user, code: string) {
  return createClient(user).post('/me/invite').send({ code });
}

describe('POST /me/invite', () => {
  it('earns the inviter a badge, with the code in any letter case', async () => {
    const inviter = await createInviter();

    await acceptInvite(await createUser(), inviter.inviteCode.toLowerCase());

    expect((await getBody(inviter, `/members/${inviter.id}`)).badgeIds).toEqual(['ambassador']);
  });

  it('accepts only one of two concurrent invites', async () => {
    const inviters = [await createInviter(), await createInviter()];
    const user = await createUser();

    const responses = await Promise.all(inviters.map(inviter => acceptInvite(user, inviter.inviteCode)));

    expect(responses.map(response => response.status).toSorted()).toEqual([200, 409]);
  });

  it("refuses the member's own code", async () => {
    const user = await createUser();

    expect((await acceptInvite(user, user.inviteCode)).status).toBe(409);
  });

  it('refuses an account that is no longer new', async () => {
    const user = await createUser({ createdAt: '2021-01-01T00:00:00Z' });

    expect((await acceptInvite(user, (await createInviter()).inviteCode)).status).toBe(409);
  });

  it('refuses the code of a member who joined later', async () => {
    const user = await createUser({ createdAt: new Date(Date.now() - 60_000) });

    expect((await acceptInvite(user, (await createUser()).inviteCode)).status).toBe(409);
  });

  it('limits the attempts with unknown codes', async () => {
    const user = await createUser();

    const responses = await Promise.all(Array.from({ length: 11 }, () => acceptInvite(user, 'UNKNOWN0')));

    expect(responses.map(response => response.status).toSorted()).toEqual([...Array(10).fill(404), 429]);
  });
});
