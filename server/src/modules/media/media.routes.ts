import { defineFileRoute, defineRoute } from '../../http/defineRoute.js';
import { findIdempotentResult, runIdempotently } from '../../http/idempotency.js';
import {
  MAX_UPLOAD_BYTES,
  mediaKeyParamsSchema,
  mediaQuerySchema,
  mediaSchema,
  type Media,
} from './media.schemas.js';
import { getMediaFile, uploadMedia } from './media.service.js';

export const mediaRoutes = [
  defineRoute({
    method: 'post',
    path: '/media',
    operationId: 'uploadMedia',
    summary: 'Stores a JPEG, PNG or HEIC image, which expires unless it is attached within 7 days',
    access: 'member',
    upload: { maxBytes: MAX_UPLOAD_BYTES },
    response: mediaSchema,
    async handler({ context, viewer, request }) {
      // Decoding takes seconds, so it runs before the transaction that records the key.
      const media =
        (await findIdempotentResult<Media>(context, viewer.userId, request)) ??
        (await uploadMedia(context, viewer.userId, request.file?.buffer));
      return runIdempotently(context, viewer.userId, request, async () => media);
    },
  }),
  defineFileRoute({
    method: 'get',
    path: '/media/:key',
    operationId: 'getMediaFile',
    summary: 'Returns a stored image; its unguessable URL is the permission',
    access: 'public',
    params: mediaKeyParamsSchema,
    query: mediaQuerySchema,
    contentType: 'image/jpeg',
    handler: async ({ context, params, query }) => ({
      body: await getMediaFile(context, params.key, query.token),
      headers: { 'Cache-Control': 'private, max-age=31536000, immutable' },
    }),
  }),
];
