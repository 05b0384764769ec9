import { shouldDismiss } from './swipeRules';

const ROW_WIDTH = 300;

it.each([
  ['a slow drag left past 40%', -121, -50, true],
  ['a slow drag right past 40%', 121, 50, true],
  ['a slow drag short of 40%', -119, -50, false],
  ['a short fling', -30, -801, true],
  ['a short drag just under the fling velocity', -30, -799, false],
  ['a fling back to the start from past 40%', -200, 900, false],
])('decides %s', (_name, offset, velocity, expected) => {
  expect(shouldDismiss(offset, velocity, ROW_WIDTH)).toBe(expected);
});
