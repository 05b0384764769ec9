import { runTransaction } from '../../src/context.js';
import { publishEvent } from '../../src/events/publishEvent.js';
import { testServer } from './testServer.js';

export function publishTestEvent(event) {
  return runTransaction(testServer.context, transaction => publishEvent(transaction, event));
}
