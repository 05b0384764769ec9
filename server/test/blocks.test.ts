import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { MAX_BLOCK_COUNT } from '../src/modules/blocks/blocks.service.js';
import { createUser } from './support/factories.js';
import { createClient, getBody, queryRows, setUpTestServer } from './support/testServer.js';

setUpTestServer();

function blockMember(user, member) {
  return createClient(user).put(`/me/blocks/${member.id}`);
}

describe('blocks', () => {
  it('records a repeated block once', async () => {
    const [user, member] = [await createUser(), await createUser()];
    await blockMember(user, member);

    const { body } = await blockMember(user, member);

    expect(body.blockedUserIds).toEqual([member.id]);
  });

  it('does not show the block to the blocked member', async () => {
    const [user, member] = [await createUser(), await createUser()];

    await blockMember(user, member);

    expect((await getBody(member, '/me')).blockedUserIds).toEqual([]);
  });

  it('removes a block', async () => {
    const [user, member] = [await createUser(), await createUser()];
    await blockMember(user, member);

    const { body } = await createClient(user).delete(`/me/blocks/${member.id}`);

    expect(body.blockedUserIds).toEqual([]);
  });

  it('lists each blocked member once across pages', async () => {
    const user = await createUser();
    const members = await Promise.all([1, 2, 3].map(() => createUser()));
    await Promise.all(members.map(member => blockMember(user, member)));

    const firstPage = await getBody(user, '/me/blocks?limit=2');
    const secondPage = await getBody(user, `/me/blocks?cursor=${firstPage.nextCursor}`);

    const listedIds = [...firstPage.items, ...secondPage.items].map(member => member.id);
    expect(listedIds.toSorted()).toEqual(members.map(member => member.id).toSorted());
  });

  it("refuses the member's own id", async () => {
    const user = await createUser();

    expect((await blockMember(user, user)).status).toBe(400);
  });

  it('refuses an unknown id', async () => {
    expect((await blockMember(await createUser(), { id: randomUUID() })).status).toBe(404);
  });

  it('refuses a block over the limit', async () => {
    const user = await createUser();
    await queryRows(sql`
      WITH member AS (
        INSERT INTO app_user (email, display_name, invite_code)
        SELECT number, 'Member', number FROM generate_series(1, ${MAX_BLOCK_COUNT}::integer) number RETURNING id)
      INSERT INTO user_block (user_id, blocked_user_id) SELECT ${user.id}, id FROM member`);

    expect((await blockMember(user, await createUser())).status).toBe(409);
  });
});
