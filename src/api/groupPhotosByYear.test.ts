import { createPhoto } from '../../dev/testing/factories';
import { canCompareYears, groupPhotosByYear } from './groupPhotosByYear';

it('puts the newest year first and keeps the order within a year', () => {
  const photos = [2009, 2026, 2009].map(takenYear => createPhoto({ takenYear }));

  expect(groupPhotosByYear(photos)).toEqual([
    { year: 2026, photos: [photos[1]] },
    { year: 2009, photos: [photos[0], photos[2]] },
  ]);
});

it.each([
  { years: [], expected: false },
  { years: [2020, 2020], expected: false },
  { years: [2020, 2020, 2021], expected: true },
])('canCompareYears is $expected for the years $years', ({ years, expected }) => {
  expect(canCompareYears(years.map(takenYear => createPhoto({ takenYear })))).toBe(expected);
});
