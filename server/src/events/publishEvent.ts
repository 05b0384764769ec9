import type { Context } from '../context.js';
import type { DomainEvent } from './domainEvent.js';

type EventHandler = (transaction: Context, event: DomainEvent) => Promise<void>;

const eventHandlers: EventHandler[] = [];

/** Call inside the transaction of the change, so that its side effects commit with it. */
export async function publishEvent(transaction: Context, event: DomainEvent): Promise<void> {
  for (const handleEvent of eventHandlers) {
    await handleEvent(transaction, event);
  }
}
