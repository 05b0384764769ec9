import { randomUUID } from 'node:crypto';
import { raw, Router } from 'express';
import type { Media } from '../../src/api/generatedApi';
import type { ApiState } from './apiState';
import { createFieldError, requireMember } from './requestRules';

/** The file is neither decoded nor kept, so each upload reports the same size and blurhash. */
export function createMediaRouter(state: ApiState): Router {
  return Router().post('/media', raw({ type: 'multipart/form-data', limit: '16mb' }), (request, response) => {
    requireMember(state, request);
    if (!Buffer.isBuffer(request.body) || !request.body.includes('name="file"')) {
      throw createFieldError('file', 'is missing');
    }
    const id = randomUUID();
    const url = `http://${request.host}/media/${id}`;
    const media: Media = {
      id,
      url,
      thumbnailUrl: url,
      width: 1600,
      height: 1200,
      blurhash: 'LEHV6nWB2yk8pyo0adR*.7kCMdnj',
    };
    state.media.set(id, media);
    response.json(media);
  });
}
