import { sendAddedPhotos } from './addedPhotos';
import { sendNotificationChange } from './notificationChange';
import { sendComment } from './comment';
import { sendPlaceMark } from './placeMark';
import { sendPlaceUpdate } from './placeUpdate';
import type { QueuedWrite } from './queuedWrite';
import { sendRating } from './rating';
import { sendReport } from './report';
import { sendSubmission } from './submission';
import { sendSubmissionEdit } from './submissionEdit';
import { sendWithdrawal } from './withdrawal';
import type { WriteContext } from './writeContext';

export function sendQueuedWrite(write: QueuedWrite, context: WriteContext): Promise<void> {
  switch (write.type) {
    case 'addedPhotos':
      return sendAddedPhotos(write, context);
    case 'comment':
      return sendComment(write, context);
    case 'notificationChange':
      return sendNotificationChange(write, context);
    case 'placeMark':
      return sendPlaceMark(write, context);
    case 'placeUpdate':
      return sendPlaceUpdate(write, context);
    case 'rating':
      return sendRating(write, context);
    case 'report':
      return sendReport(write, context);
    case 'submission':
      return sendSubmission(write, context);
    case 'submissionEdit':
      return sendSubmissionEdit(write, context);
    case 'withdrawal':
      return sendWithdrawal(write, context);
  }
}
