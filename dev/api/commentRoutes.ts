import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import type { Comment, CommentInput, Translation } from '../../src/api/generatedApi';
import { limits } from '../../src/api/generatedLimits';
import type { ApiState } from './apiState';
import { requireVisiblePlace } from './placeRoutes';
import { checkLimits, findViewer, RequestError, requireMember } from './requestRules';

export function createCommentRouter(state: ApiState): Router {
  return Router()
    .post('/comments', (request, response) => {
      const author = requireMember(state, request);
      const { placeId, body, parentId, kind = 'comment' }: CommentInput = request.body;
      checkLimits({ body: body.trim() }, limits.CommentInput);
      const place = requireVisiblePlace(state, placeId, author);
      const parent = state.comments.get(parentId ?? '');
      if (parentId && parent?.placeId !== placeId) {
        throw new RequestError('not_found', `parentId ${parentId} does not exist`, {
          parentId: 'does not exist',
        });
      }
      const comment: Comment = {
        id: randomUUID(),
        placeId,
        parentId: parent ? (parent.parentId ?? parent.id) : null,
        userId: author.id,
        author,
        kind: parent ? 'comment' : kind,
        body: body.trim(),
        lang: author.language,
        hidden: false,
        isDeleted: false,
        createdAt: new Date().toISOString(),
      };
      state.comments.set(comment.id, comment);
      place.commentCount += 1;
      response.json(comment);
    })
    .get('/translations', (request, response) => {
      const sourceId = String(request.query.sourceId);
      const comment = state.comments.get(sourceId);
      const place = requireVisiblePlace(state, comment?.placeId ?? sourceId, findViewer(state, request));
      const original = comment?.body ?? place.description;
      const text = state.translations.get(`${request.query.targetLang}/${original}`);
      const translation: Translation = {
        sourceId,
        sourceLang: comment?.lang ?? place.descriptionLang,
        text: text ?? original,
        isTranslated: text !== undefined,
      };
      response.json(translation);
    });
}
