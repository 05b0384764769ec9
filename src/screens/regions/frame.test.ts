import { fitFrame, getBboxSizeMeters, getFrameBbox, moveCorner } from './frame';

const MAP_SIZE = { width: 390, height: 844 };
const BOUNDS = { left: 20, top: 120, right: 370, bottom: 580 };
const FRAME = { left: 50, top: 200, right: 300, bottom: 500 };

it.each([
  { west: 12.505, south: 52.005, east: 13.995, north: 52.995 },
  { west: 179.505, south: -17.495, east: -179.505, north: -16.505 },
])('a frame fitted to %j covers it to the next hundredth of a degree', bbox => {
  const { frame, camera } = fitFrame(bbox, BOUNDS, MAP_SIZE, 13);

  expect(getFrameBbox(frame, camera, MAP_SIZE)).toEqual({
    west: expect.closeTo(bbox.west - 0.005, 5),
    south: expect.closeTo(bbox.south - 0.005, 5),
    east: expect.closeTo(bbox.east + 0.005, 5),
    north: expect.closeTo(bbox.north + 0.005, 5),
  });
});

it('gives a single position a frame that can be resized', () => {
  const { frame } = fitFrame({ west: 13, south: 52, east: 13, north: 52 }, BOUNDS, MAP_SIZE, 13);

  expect(frame.right - frame.left).toBe(64);
});

it('stops a corner before the opposite one', () => {
  expect(moveCorner(FRAME, 'topLeft', { x: 999, y: 999 }, BOUNDS)).toEqual({ ...FRAME, left: 236, top: 436 });
});

it('keeps a corner within the bounds', () => {
  expect(moveCorner(FRAME, 'bottomRight', { x: 999, y: 999 }, BOUNDS)).toEqual({
    ...FRAME,
    right: 370,
    bottom: 580,
  });
});

it('measures the width across the antimeridian', () => {
  expect(getBboxSizeMeters({ west: 179.5, south: -1, east: -179.5, north: 1 }).width).toBeCloseTo(111_195);
});
