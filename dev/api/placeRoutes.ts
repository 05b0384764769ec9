import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import type {
  Photo,
  PhotoInput,
  Place,
  PlaceEdit,
  PlaceInput,
  RatingInput,
  RatingSummary,
  SavedPlace,
  User,
} from '../../src/api/generatedApi';
import { limits } from '../../src/api/generatedLimits';
import { createPlace } from '../testing/factories';
import type { ApiState } from './apiState';
import { checkLimits, createFieldError, findViewer, RequestError, requireMember } from './requestRules';

export function requireVisiblePlace(state: ApiState, placeId: string, viewer?: User): Place {
  const place = state.places.get(placeId);
  const isPrivileged = viewer?.role === 'reviewer' || viewer?.id === place?.submittedBy;
  if (!place || (place.status !== 'approved' && !isPrivileged)) {
    throw new RequestError('not_found', `placeId ${placeId} does not exist`);
  }
  if (place.proOnly && !viewer?.isPro && !isPrivileged) {
    throw new RequestError('pro_required', `placeId ${placeId} is Pro-only`);
  }
  return place;
}

function attachPhotos(state: ApiState, inputs: PhotoInput[], author: User): Pick<Place, 'photos' | 'cover'> {
  const photos = inputs.map((input): Photo => {
    const media = state.media.get(input.mediaId);
    if (!media) {
      throw createFieldError('photos', `mediaId ${input.mediaId} is not an upload`);
    }
    return {
      ...media,
      ...input,
      id: randomUUID(),
      status: 'pending',
      author,
      createdAt: new Date().toISOString(),
    };
  });
  return { photos, cover: photos[0] };
}

function savePlace(state: ApiState, place: Place): SavedPlace {
  state.places.set(place.id, place);
  return { ...place, hasHiddenDuplicate: false };
}

export function createPlaceRouter(state: ApiState): Router {
  return Router()
    .get('/places/:id', (request, response) => {
      const viewer = findViewer(state, request);
      const place = requireVisiblePlace(state, request.params.id, viewer);
      response.json({ ...place, ownStars: state.ratings.get(place.id)?.get(viewer?.id ?? '') ?? null });
    })
    .post('/places', (request, response) => {
      const author = requireMember(state, request);
      const input: PlaceInput = request.body;
      checkLimits(input, limits.PlaceInput);
      const photos = attachPhotos(state, input.photos, author);
      response.json(
        savePlace(
          state,
          createPlace({ ...input, ...photos, status: 'pending', submittedBy: author.id, author }),
        ),
      );
    })
    .patch('/places/:id', (request, response) => {
      const author = requireMember(state, request);
      checkLimits(request.body, limits.PlaceEdit);
      const { version, photos, ...changes }: PlaceEdit = request.body;
      const place = requireVisiblePlace(state, request.params.id, author);
      if (place.status !== 'pending' || place.version !== version) {
        throw new RequestError('conflict', `the place is ${place.status} at version ${place.version}`);
      }
      const photoChanges = photos && attachPhotos(state, photos, author);
      response.json(savePlace(state, { ...place, ...changes, ...photoChanges, version: version + 1 }));
    })
    .post('/places/:id/ratings', (request, response) => {
      const user = requireMember(state, request);
      const input: RatingInput = request.body;
      checkLimits(input, limits.RatingInput);
      const place = requireVisiblePlace(state, request.params.id, user);
      const starsByUser = new Map(state.ratings.get(place.id)).set(user.id, input.stars);
      state.ratings.set(place.id, starsByUser);
      const starSum = [...starsByUser.values()].reduce((sum, stars) => sum + stars);
      const summary: RatingSummary = {
        ratingAvg: Math.round((10 * starSum) / starsByUser.size) / 10,
        ratingCount: starsByUser.size,
      };
      Object.assign(place, summary);
      response.json(summary);
    });
}
