import { getTileHeight } from './gridLayout';

it.each([
  [{ width: 900, height: 1200 }, 233],
  [{ width: 4000, height: 1000 }, 170],
  [{ width: 1000, height: 4000 }, 250],
])('gives a photo of %j the height %i', (size, expectedHeight) => {
  expect(getTileHeight(size, 175)).toBe(expectedHeight);
});
