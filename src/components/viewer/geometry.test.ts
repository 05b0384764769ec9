import { fitRectangle, getPageStep, getPanRange } from './geometry';

it('centres a landscape image in portrait bounds', () => {
  const frame = fitRectangle({ width: 1600, height: 1200 }, { x: 0, y: 100, width: 400, height: 500 });

  expect(frame).toEqual({ x: 0, y: 200, width: 400, height: 300 });
});

it('pans an image only until its edge meets the viewport', () => {
  expect(getPanRange(1000, 400)).toEqual([-300, 300]);
});

it.each([
  ['a long drag to the left', -200, 0, 1],
  ['a short, fast drag to the right', 40, 900, -1],
  ['a short, slow drag', -60, -100, 0],
])('chooses the page after %s', (_name, translation, velocity, expectedStep) => {
  expect(getPageStep(translation, velocity, 400)).toBe(expectedStep);
});
