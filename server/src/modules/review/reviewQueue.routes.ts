import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { idParamsSchema } from '../../http/schemas.js';
import { listAuditEntries } from './auditLog.service.js';
import {
  auditEntrySchema,
  memberRecordSchema,
  reportReviewSchema,
  reviewCountsSchema,
  reviewItemSchema,
  reviewQueueQuerySchema,
  submissionReviewSchema,
} from './review.schemas.js';
import { getReportReview, getSubmissionReview, requireMemberRecord } from './reviewDetail.service.js';
import { getReviewCounts, listReviewItems, MAX_REVIEW_COUNT } from './reviewQueue.service.js';

export const reviewQueueRoutes = [
  defineRoute({
    method: 'get',
    path: '/review/queue',
    operationId: 'listReviewItems',
    summary: "Lists what awaits a decision, oldest first, without the reviewer's own content",
    access: 'reviewer',
    query: reviewQueueQuerySchema,
    response: createPageSchema(reviewItemSchema),
    handler: ({ context, viewer, query }) => listReviewItems(context, viewer, query),
  }),
  defineRoute({
    method: 'get',
    path: '/review/counts',
    operationId: 'getReviewCounts',
    summary: `Counts the queue by type, up to ${MAX_REVIEW_COUNT} each`,
    access: 'reviewer',
    response: reviewCountsSchema,
    handler: ({ context, viewer }) => getReviewCounts(context, viewer),
  }),
  defineRoute({
    method: 'get',
    path: '/review/submissions/:id',
    operationId: 'getSubmissionReview',
    summary: 'Returns a submitted place, photo set or update with what a decision needs',
    access: 'reviewer',
    params: idParamsSchema,
    response: submissionReviewSchema,
    handler: ({ context, viewer, params }) => getSubmissionReview(context, viewer, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/review/reports/:id',
    operationId: 'getReportReview',
    summary: 'Returns the reports about one target',
    access: 'reviewer',
    params: idParamsSchema,
    response: reportReviewSchema,
    handler: ({ context, viewer, params }) => getReportReview(context, viewer, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/review/members/:id',
    operationId: 'getMemberRecord',
    summary: "Returns a member's review history and whether they are suspended",
    access: 'reviewer',
    params: idParamsSchema,
    response: memberRecordSchema,
    handler: ({ context, params }) => requireMemberRecord(context, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/review/audit-log',
    operationId: 'listAuditEntries',
    summary: 'Lists the decisions of all reviewers, newest first',
    access: 'reviewer',
    query: pageQuerySchema,
    response: createPageSchema(auditEntrySchema),
    handler: ({ context, query }) => listAuditEntries(context, query),
  }),
];
