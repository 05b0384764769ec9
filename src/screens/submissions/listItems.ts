import type { Submission } from '../../api/generatedApi';
import type { QueueEntry } from '../../offline/queue/queueEntry';
import type { QueuedWrite } from '../../offline/queue/writes/queuedWrite';

export type ListItem =
  | { kind: 'entry'; id: string; entry: QueueEntry; submission?: Submission }
  | { kind: 'submission'; id: string; submission: Submission };

const NEW_SUBMISSION_TYPES: QueuedWrite['type'][] = ['submission', 'addedPhotos', 'placeUpdate'];

export function isNewSubmission({ write }: QueueEntry): boolean {
  return NEW_SUBMISSION_TYPES.includes(write.type);
}

function getChangedSubmissionId({ write }: QueueEntry): string | undefined {
  if (write.type === 'submissionEdit') {
    return write.placeId;
  }
  return write.type === 'withdrawal' ? write.submissionId : undefined;
}

/**
 * Lists the queue entries, newest first, above the sent submissions. An entry replaces the submission that
 * it changes. Other writes, such as ratings, show as pending where they were made, and here only if they failed.
 */
export function getListItems(entries: QueueEntry[], submissions: Submission[]): ListItem[] {
  const changedIds = entries.map(getChangedSubmissionId);
  const entryItems = entries
    .filter(entry => entry.error || isNewSubmission(entry) || getChangedSubmissionId(entry))
    .map((entry): ListItem => {
      const submission = submissions.find(({ id }) => id === getChangedSubmissionId(entry));
      return { kind: 'entry', id: entry.id, entry, submission };
    });
  const submissionItems = submissions
    .filter(({ id }) => !changedIds.includes(id))
    .map((submission): ListItem => ({ kind: 'submission', id: submission.id, submission }));
  return [...entryItems.reverse(), ...submissionItems];
}
