import { sendPlaceMark } from './placeMark';
import type { QueuedWrite } from './queuedWrite';
import { sendRating } from './rating';
import type { WriteContext } from './writeContext';

export function sendQueuedWrite(write: QueuedWrite, context: WriteContext): Promise<void> {
  switch (write.type) {
    case 'placeMark':
      return sendPlaceMark(write, context);
    case 'rating':
      return sendRating(write, context);
  }
}
