import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import { idParamsSchema } from '../../http/schemas.js';
import { listDuplicatePlaces } from './duplicates.service.js';
import { editPlace, submitPlace } from './placeSubmission.service.js';
import { submitPhotos, submitUpdate } from './placeAddition.service.js';
import {
  nearbyPlaceSchema,
  photosInputSchema,
  placeEditSchema,
  placeInputSchema,
  positionQuerySchema,
  savedPlaceSchema,
  submissionCountsSchema,
  submissionSchema,
  submissionsQuerySchema,
  updateInputSchema,
} from './submissions.schemas.js';
import { getSubmissionCounts, listSubmissions, withdrawSubmission } from './submissions.service.js';

export const submissionRoutes = [
  defineRoute({
    method: 'post',
    path: '/places',
    operationId: 'submitPlace',
    summary: 'Submits a place for review',
    access: 'contributor',
    body: placeInputSchema,
    response: savedPlaceSchema,
    handler: ({ context, viewer, body }) => submitPlace(context, viewer, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/places/:id',
    operationId: 'editPlace',
    summary: "Edits the member's pending place, or resubmits a rejected one",
    access: 'contributor',
    params: idParamsSchema,
    body: placeEditSchema,
    response: savedPlaceSchema,
    handler: ({ context, viewer, params, body }) => editPlace(context, viewer, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/places/duplicates',
    operationId: 'listDuplicatePlaces',
    summary: 'Lists the approved, unlocked places within 100 m of a pin',
    access: 'anonymous',
    query: positionQuerySchema,
    response: createPageSchema(nearbyPlaceSchema),
    handler: ({ context, viewer, query }) => listDuplicatePlaces(context, viewer, query),
  }),
  defineRoute({
    method: 'post',
    path: '/places/:id/photos',
    operationId: 'submitPhotos',
    summary: 'Submits photos of an approved place for review',
    access: 'contributor',
    params: idParamsSchema,
    body: photosInputSchema,
    response: submissionSchema,
    handler: ({ context, viewer, params, body }) => submitPhotos(context, viewer, params.id, body.photos),
  }),
  defineRoute({
    method: 'post',
    path: '/places/:id/updates',
    operationId: 'submitUpdate',
    summary: 'Suggests changed facts of an approved place',
    access: 'contributor',
    params: idParamsSchema,
    body: updateInputSchema,
    response: submissionSchema,
    handler: ({ context, viewer, params, body }) => submitUpdate(context, viewer, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/me/submissions',
    operationId: 'listSubmissions',
    summary: "Lists the member's places, photos and updates, newest first",
    access: 'member',
    query: submissionsQuerySchema,
    response: createPageSchema(submissionSchema),
    handler: ({ context, viewer, query }) => listSubmissions(context, viewer, query),
  }),
  defineRoute({
    method: 'get',
    path: '/me/submissions/counts',
    operationId: 'getSubmissionCounts',
    summary: "Counts the member's submissions",
    access: 'member',
    response: submissionCountsSchema,
    handler: ({ context, viewer }) => getSubmissionCounts(context, viewer),
  }),
  defineRoute({
    method: 'post',
    path: '/submissions/:id/withdraw',
    operationId: 'withdrawSubmission',
    summary: 'Withdraws a pending submission of any type and deletes its photos',
    access: 'member',
    params: idParamsSchema,
    handler: ({ context, viewer, params }) => withdrawSubmission(context, viewer, params.id),
  }),
];
