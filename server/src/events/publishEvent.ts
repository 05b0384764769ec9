import type { Context } from '../context.js';
import { awardBadges } from '../modules/badges/badges.events.js';
import { applyChallengeRules } from '../modules/challenges/challenges.events.js';
import { updateFeed } from '../modules/feed/feed.events.js';
import { notifyRecipient } from '../modules/notifications/notifications.events.js';
import { applyXpRules } from '../modules/xp/xp.events.js';
import type { DomainEvent } from './domainEvent.js';

/** A handler may return further events, which are published in turn. */
type EventHandler = (transaction: Context, event: DomainEvent) => Promise<DomainEvent[] | void>;

// Badges come last, because they count what the other handlers record.
const eventHandlers: EventHandler[] = [
  notifyRecipient,
  updateFeed,
  applyXpRules,
  applyChallengeRules,
  awardBadges,
];

/** Call inside the transaction of the change, so that its side effects commit with it. */
export async function publishEvent(transaction: Context, event: DomainEvent): Promise<void> {
  for (const handleEvent of eventHandlers) {
    for (const nextEvent of (await handleEvent(transaction, event)) ?? []) {
      await publishEvent(transaction, nextEvent);
    }
  }
}
