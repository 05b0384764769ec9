import { enqueueJob, type Job } from '../../jobs/job.js';
import { listOverdueSubscriptions, type SubscriptionKey } from './billing.repository.js';
import { syncSubscription } from './subscriptionSync.service.js';

const MAX_OVERDUE_DAYS = 30;

export const refreshSubscriptionJob: Job<SubscriptionKey> = {
  name: 'refresh-subscription',
  async runJob(context, key) {
    const subscription = await syncSubscription(context, key);
    await subscription?.acknowledgePurchase?.();
  },
};

/** Recovers from lost notifications. */
export const refreshOverdueSubscriptionsJob: Job = {
  name: 'refresh-overdue-subscriptions',
  schedule: '41 * * * *',
  async runJob(context) {
    for (const key of await listOverdueSubscriptions(context.database, MAX_OVERDUE_DAYS)) {
      await enqueueJob(context, refreshSubscriptionJob, key);
    }
  },
};
