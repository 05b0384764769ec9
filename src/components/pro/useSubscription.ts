import { useTranslation } from 'react-i18next';
import { useGetSubscriptionQuery, type CurrentSubscription, type Subscription } from '../../api/generatedApi';
import { useSession } from '../../auth/useSession';
import { useFormatters } from '../../hooks/useFormatters';
import { useCachedQuery } from '../../offline/cache/useCachedQuery';
import type { QueryState } from '../common/QueryBoundary';

const NO_SUBSCRIPTION: CurrentSubscription = { subscription: null };

export interface SubscriptionQuery extends QueryState<CurrentSubscription> {
  savedAt: number | null;
}

/** An account without `proUntil` has never had a subscription, so it needs no request. */
export function useSubscription(): SubscriptionQuery {
  const hasNeverSubscribed = !useSession().user?.proUntil;
  const query = useCachedQuery(
    'subscription',
    useGetSubscriptionQuery(undefined, { skip: hasNeverSubscribed }),
  );
  return hasNeverSubscribed ? { ...query, data: NO_SUBSCRIPTION } : query;
}

/** Returns a line such as "Yearly · renews Jan 10, 2028". */
export function useSubscriptionSummary(subscription?: Subscription | null): string | undefined {
  const { t } = useTranslation('paywall');
  const { formatDate } = useFormatters();
  if (!subscription) {
    return undefined;
  }
  return t(`summary.${subscription.status}`, {
    plan: t(`plans.${subscription.period ?? 'granted'}.name`),
    date: formatDate(subscription.periodEndsAt),
  });
}
