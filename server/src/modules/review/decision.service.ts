import type { Database } from '../../database/database.js';
import { ApiError } from '../../http/apiError.js';
import type { Member } from '../auth/viewer.js';
import type { PlaceStatus } from '../places/places.schemas.js';
import { changePlaceFields, type PlaceChangeRequest } from '../submissions/placeFields.service.js';
import { findSubmissionForUpdate, type SubmissionRow } from '../submissions/submissions.repository.js';
import type { SubmissionType } from '../submissions/submissions.schemas.js';
import { createSubmissionNotFoundError, requireStatus } from '../submissions/submissions.service.js';
import { recordCurrentCondition } from './conditionHistory.repository.js';

export function requireOtherAuthor(reviewer: Member, authorId: string | null): void {
  if (authorId === reviewer.userId) {
    throw new ApiError('forbidden', 'Reviewers cannot decide their own content');
  }
}

/** Of two concurrent decisions, the second waits for the lock and then gets `conflict`. */
export async function lockForDecision(
  database: Database,
  reviewer: Member,
  { type, id }: { type: SubmissionType; id: string },
  expectedStatuses: PlaceStatus[] = ['pending'],
): Promise<SubmissionRow> {
  const submission = await findSubmissionForUpdate(database, id);
  if (submission?.type !== type) {
    throw createSubmissionNotFoundError(id);
  }
  requireOtherAuthor(reviewer, submission.userId);
  requireStatus(submission, ...expectedStatuses);
  return submission;
}

export function describeDecision(
  reviewer: Member,
  submission: SubmissionRow,
): { placeId: string; submitterId: string | null; reviewerId: string } {
  return { placeId: submission.placeId, submitterId: submission.userId, reviewerId: reviewer.userId };
}

export async function changeApprovedPlace(database: Database, request: PlaceChangeRequest): Promise<void> {
  // A place that was imported as approved has no record of its first condition yet.
  await recordCurrentCondition(database, request.placeId);
  await changePlaceFields(database, request);
  await recordCurrentCondition(database, request.placeId);
}
