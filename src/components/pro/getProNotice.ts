import type { Subscription, User } from '../../api/generatedApi';

const DAY_MS = 24 * 60 * 60 * 1000;
const NOTICE_BEFORE_END_MS = 7 * DAY_MS;
const NOTICE_AFTER_END_MS = 30 * DAY_MS;

export interface ProNoticeContent {
  type: 'ending' | 'grace' | 'onHold' | 'ended';
  date: string;
}

/** `subscription` is unknown offline, so the notice after a lapse depends only on `user`. */
export function getProNotice(
  { isPro, proUntil }: Pick<User, 'isPro' | 'proUntil'>,
  subscription: Subscription | null | undefined,
  now: number,
): ProNoticeContent | null {
  if (!isPro) {
    const isRecent = proUntil !== null && now - Date.parse(proUntil) <= NOTICE_AFTER_END_MS;
    return isRecent ? { type: subscription?.status === 'onHold' ? 'onHold' : 'ended', date: proUntil } : null;
  }
  if (subscription?.status === 'grace') {
    return { type: 'grace', date: subscription.periodEndsAt };
  }
  if (
    subscription?.status === 'ending' &&
    Date.parse(subscription.periodEndsAt) - now <= NOTICE_BEFORE_END_MS
  ) {
    return { type: 'ending', date: subscription.periodEndsAt };
  }
  return null;
}
