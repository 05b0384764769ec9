import type { BadgeId } from './badges.schemas.js';

export type Metric =
  | 'places'
  | 'photos'
  | 'yearsOfOnePlace'
  | 'countries'
  | 'categories'
  | 'comments'
  | 'ratings'
  | 'updates'
  | 'challenges';

/** A badge without a `metric` is earned by a single event. An earned badge is never taken back. */
export const BADGE_RULES: Record<BadgeId, { metric?: Metric; target: number }> = {
  firstFind: { metric: 'places', target: 1 },
  surveyor: { metric: 'places', target: 10 },
  cartographer: { metric: 'places', target: 50 },
  firstLight: { metric: 'photos', target: 1 },
  chronicler: { metric: 'photos', target: 25 },
  archivist: { metric: 'photos', target: 100 },
  timeKeeper: { metric: 'yearsOfOnePlace', target: 2 },
  farAfield: { metric: 'countries', target: 3 },
  collector: { metric: 'categories', target: 5 },
  storyteller: { metric: 'comments', target: 10 },
  critic: { metric: 'ratings', target: 10 },
  factChecker: { metric: 'updates', target: 1 },
  challenger: { metric: 'challenges', target: 1 },
  guide: { target: 1 },
  companion: { target: 1 },
  ambassador: { target: 1 },
};
