import { defineRoute } from '../../http/defineRoute.js';
import { idParamsSchema } from '../../http/schemas.js';
import { placeSchema } from '../places/places.schemas.js';
import { approveUpdate, decidePhotos, rejectUpdate } from './additionReview.service.js';
import { removePlace, setSuspension } from './moderation.service.js';
import { approvePlace, rejectPlace, revisePlace } from './placeReview.service.js';
import { decideReport } from './reportDecision.service.js';
import {
  photoDecisionSchema,
  placeApprovalSchema,
  placeRejectionSchema,
  placeRevisionSchema,
  rejectionSchema,
  removalSchema,
  reportDecisionSchema,
  suspensionSchema,
  updateApprovalSchema,
} from './review.schemas.js';

const decision = { method: 'post', access: 'reviewer', params: idParamsSchema } as const;

export const reviewDecisionRoutes = [
  defineRoute({
    ...decision,
    path: '/review/places/:id/approve',
    operationId: 'approvePlace',
    summary: "Puts a pending place on the map, with the reviewer's changes",
    body: placeApprovalSchema,
    response: placeSchema,
    handler: ({ context, viewer, params, body }) => approvePlace(context, viewer, params.id, body),
  }),
  defineRoute({
    ...decision,
    path: '/review/places/:id/reject',
    operationId: 'rejectPlace',
    summary: 'Rejects a pending place; its owner can resubmit it',
    body: placeRejectionSchema,
    response: placeSchema,
    handler: ({ context, viewer, params, body }) => rejectPlace(context, viewer, params.id, body),
  }),
  defineRoute({
    ...decision,
    path: '/review/places/:id/revise',
    operationId: 'revisePlace',
    summary: 'Changes the fields or the Pro-only switch of an approved place',
    body: placeRevisionSchema,
    response: placeSchema,
    handler: ({ context, viewer, params, body }) => revisePlace(context, viewer, params.id, body),
  }),
  defineRoute({
    ...decision,
    path: '/review/places/:id/remove',
    operationId: 'removePlace',
    summary: 'Takes an approved place off the map and deletes its photos',
    body: removalSchema,
    handler: ({ context, viewer, params, body }) => removePlace(context, viewer, params.id, body),
  }),
  defineRoute({
    ...decision,
    path: '/review/photos/:id/decide',
    operationId: 'decidePhotos',
    summary: 'Approves the photos of a submission, except the rejected ones',
    body: photoDecisionSchema,
    handler: ({ context, viewer, params, body }) => decidePhotos(context, viewer, params.id, body),
  }),
  defineRoute({
    ...decision,
    path: '/review/updates/:id/approve',
    operationId: 'approveUpdate',
    summary: 'Applies a suggested update to the given version of its place',
    body: updateApprovalSchema,
    handler: ({ context, viewer, params, body }) => approveUpdate(context, viewer, params.id, body.version),
  }),
  defineRoute({
    ...decision,
    path: '/review/updates/:id/reject',
    operationId: 'rejectUpdate',
    summary: 'Rejects a suggested update',
    body: rejectionSchema,
    handler: ({ context, viewer, params, body }) => rejectUpdate(context, viewer, params.id, body),
  }),
  defineRoute({
    ...decision,
    path: '/review/reports/:id/decide',
    operationId: 'decideReport',
    summary: 'Closes the reports about one target, or restores or removes what they hid',
    body: reportDecisionSchema,
    handler: ({ context, viewer, params, body }) => decideReport(context, viewer, params.id, body),
  }),
  defineRoute({
    ...decision,
    path: '/review/members/:id/suspension',
    operationId: 'setSuspension',
    summary: 'Suspends or reinstates a member; a suspended member can read but not post',
    body: suspensionSchema,
    handler: ({ context, viewer, params, body }) => setSuspension(context, viewer, params.id, body),
  }),
];
