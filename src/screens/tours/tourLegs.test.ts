import { createPlaceSummary } from '../../../dev/testing/mapFixtures';
import type { LockedPlace } from '../../api/generatedApi';
import { getTourLegs } from './tourLegs';

const lockedPlace: LockedPlace = { id: 'locked', locked: true, lat: 5, lng: 5, blurhash: null };

it('measures the straight line between neighbouring places', () => {
  const [leg] = getTourLegs([createPlaceSummary({ lat: 0, lng: 0 }), createPlaceSummary({ lat: 1, lng: 0 })]);

  expect(Math.round(leg.distanceMeters / 1000)).toBe(111);
});

it('has no leg to, from or across a locked place', () => {
  const [first, second, third] = [createPlaceSummary(), createPlaceSummary(), createPlaceSummary()];

  expect(getTourLegs([first, lockedPlace, second, third])).toMatchObject([{ from: second, to: third }]);
});

it('has no leg for a single place', () => {
  expect(getTourLegs([createPlaceSummary()])).toEqual([]);
});
