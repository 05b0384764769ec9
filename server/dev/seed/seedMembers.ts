import type { Context } from '../../src/context.js';
import { SEED_MEMBERS } from './data/members.js';
import { insertRows } from './insertRows.js';
import { getPastDate, pickInteger } from './seedValues.js';

const { nadia, sanne, vera } = SEED_MEMBERS;

/** The Pro test login has invited one member and blocked another. */
async function seedRelationships(context: Context): Promise<void> {
  await insertRows(context, 'accepted_invite', [
    { user_id: sanne.id, inviter_id: nadia.id, created_at: getPastDate(900) },
  ]);
  await insertRows(context, 'user_block', [{ user_id: nadia.id, blocked_user_id: vera.id }]);
}

export async function seedMembers(context: Context): Promise<void> {
  const users = Object.values(SEED_MEMBERS).map(member => {
    const createdAt = getPastDate(pickInteger(member.id, 920, 1080));
    return {
      id: member.id,
      email: member.email,
      display_name: member.displayName,
      language: member.language,
      role: member === SEED_MEMBERS.ruben ? 'reviewer' : 'member',
      invite_code: member.inviteCode,
      terms_accepted_at: createdAt,
      created_at: createdAt,
    };
  });
  await insertRows(context, 'app_user', users);
  await insertRows(context, 'subscription', [
    {
      user_id: nadia.id,
      store: 'apple',
      store_subscription_id: nadia.id,
      plan_id: 'app.vestige.pro.yearly',
      status: 'renewing',
      period_ends_at: getPastDate(-365),
      expires_at: getPastDate(-366),
    },
  ]);
  await seedRelationships(context);
}
