import type { Context } from '../../context.js';
import { enqueueJob, type Job } from '../../jobs/job.js';
import { findDeviceTokens } from './push.repository.js';
import { deliverPush, type PushDelivery } from './push.service.js';

export const deliverPushJob: Job<PushDelivery> = { name: 'deliver-push', runJob: deliverPush };

/** One job per device, so that a retry does not alert the other devices again. */
export async function enqueuePushJobs(
  transaction: Context,
  userId: string,
  notificationId: string,
): Promise<void> {
  for (const apnsToken of await findDeviceTokens(transaction.database, userId)) {
    await enqueueJob(transaction, deliverPushJob, { userId, notificationId, apnsToken });
  }
}
