import type { AddedPhotosWrite } from './addedPhotos';
import type { NotificationChangeWrite } from './notificationChange';
import type { CommentWrite } from './comment';
import type { PlaceMarkWrite } from './placeMark';
import type { PlaceUpdateWrite } from './placeUpdate';
import type { RatingWrite } from './rating';
import type { ReportWrite } from './report';
import type { SubmissionWrite } from './submission';
import type { SubmissionEditWrite } from './submissionEdit';
import type { WithdrawalWrite } from './withdrawal';

/** To add a type, write its file and list it here and in `sendQueuedWrite`. */
export type QueuedWrite =
  | AddedPhotosWrite
  | CommentWrite
  | NotificationChangeWrite
  | PlaceMarkWrite
  | PlaceUpdateWrite
  | RatingWrite
  | ReportWrite
  | SubmissionWrite
  | SubmissionEditWrite
  | WithdrawalWrite;

export type WriteOfType<Type extends QueuedWrite['type']> = Extract<QueuedWrite, { type: Type }>;

/** Writes with equal keys set the same value, so a later one makes an earlier one obsolete. */
export function getSupersedeKey(write: QueuedWrite): string | null {
  switch (write.type) {
    case 'rating':
      return `rating/${write.placeId}`;
    case 'placeMark':
      return `${write.mark}/${write.placeId}`;
    default:
      return null;
  }
}
