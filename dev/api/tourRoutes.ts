import { Router } from 'express';
import type { TourCodeInput } from '../../src/api/generatedApi';
import { limits } from '../../src/api/generatedLimits';
import type { ApiState } from './apiState';
import { checkLimits, RequestError, requireMember } from './requestRules';

export function createTourRouter(state: ApiState): Router {
  return Router().post('/tours/join', (request, response) => {
    const user = requireMember(state, request);
    const input: TourCodeInput = request.body;
    checkLimits(input, limits.TourCodeInput);
    const tour = state.tours.get(input.code.toUpperCase());
    if (!tour) {
      throw new RequestError('not_found', 'Tour not found', { code: 'matches no tour' });
    }
    if (!tour.members.some(member => member.id === user.id)) {
      tour.members.push(user);
    }
    response.json(tour);
  });
}
