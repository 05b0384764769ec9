import type { Context } from '../../src/context.js';
import { SEED_MEMBERS } from './data/members.js';
import { insertRows } from './insertRows.js';
import { getPastDate, pickInteger } from './seedValues.js';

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
      user_id: SEED_MEMBERS.nadia.id,
      store: 'apple',
      store_subscription_id: SEED_MEMBERS.nadia.id,
      plan_id: 'app.vestige.pro.yearly',
      status: 'renewing',
      period_ends_at: getPastDate(-365),
      expires_at: getPastDate(-366),
    },
  ]);
}
