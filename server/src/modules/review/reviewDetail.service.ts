import type { Context } from '../../context.js';
import type { Database } from '../../database/database.js';
import { ApiError } from '../../http/apiError.js';
import type { Member } from '../auth/viewer.js';
import { toPhoto } from '../places/photo.js';
import { findPhotosByIds } from '../places/photos.repository.js';
import { getPlace } from '../places/places.service.js';
import { findNeighborPlaces } from '../submissions/duplicates.repository.js';
import { loadNearbyPlaces } from '../submissions/duplicates.service.js';
import { findSubmission } from '../submissions/submissions.repository.js';
import { getSubmission } from '../submissions/submissions.service.js';
import { toAuthor } from '../users/author.js';
import { findMemberRecord, findReportCases, type ReportCaseRow } from './moderation.repository.js';
import type { MemberRecord, ReportCase, ReportReview, SubmissionReview } from './review.schemas.js';

async function getMemberRecord(
  { database, config }: Context,
  userId: string | null,
): Promise<MemberRecord | null> {
  const record = await findMemberRecord(database, userId);
  return record ? { ...record, ...toAuthor(config, record) } : null;
}

export async function requireMemberRecord(context: Context, userId: string): Promise<MemberRecord> {
  const record = await getMemberRecord(context, userId);
  if (!record) {
    throw new ApiError('not_found', `userId ${userId} does not exist`);
  }
  return record;
}

export async function getSubmissionReview(
  context: Context,
  reviewer: Member,
  submissionId: string,
): Promise<SubmissionReview> {
  const submission = await getSubmission(context, reviewer, submissionId);
  const place = await getPlace(context, reviewer, submission.place.id);
  const row = await findSubmission(context.database, submissionId);
  return {
    submission,
    place,
    nearbyPlaces: await loadNearbyPlaces(
      context,
      reviewer,
      await findNeighborPlaces(context.database, place),
    ),
    submitter: await getMemberRecord(context, row?.userId ?? null),
  };
}

export async function requireReportCase(database: Database, caseId: string): Promise<ReportCaseRow> {
  const [reportCase] = await findReportCases(database, [caseId]);
  if (!reportCase) {
    throw new ApiError('not_found', `reportCaseId ${caseId} does not exist`);
  }
  return reportCase;
}

export async function loadReportCase({ database, config }: Context, row: ReportCaseRow): Promise<ReportCase> {
  const [photo] = row.targetType === 'photo' ? await findPhotosByIds(database, [row.targetId]) : [];
  return {
    ...row,
    photo: photo ? toPhoto(config, photo) : null,
    reports: row.reports.map(report => ({
      ...report,
      reporter: report.reporter && toAuthor(config, report.reporter),
    })),
  };
}

export async function getReportReview(
  context: Context,
  reviewer: Member,
  caseId: string,
): Promise<ReportReview> {
  const row = await requireReportCase(context.database, caseId);
  return {
    report: await loadReportCase(context, row),
    place: row.placeId ? await getPlace(context, reviewer, row.placeId) : null,
    author: await getMemberRecord(context, row.userId),
  };
}
