import type { Database } from '../../database/database.js';
import { ensureUser } from '../users/users.service.js';
import { upsertManualSubscription } from './subscriptions.repository.js';

/** Replaces an earlier grant, so a past `expiresAt` ends it. Store subscriptions are unaffected. */
export async function grantPro(database: Database, email: string, expiresAt: string): Promise<void> {
  await upsertManualSubscription(database, await ensureUser(database, email), expiresAt);
}
