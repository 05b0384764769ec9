import type { Size } from '../../utils/geo/camera';

export interface Rectangle extends Size {
  x: number;
  y: number;
}

const SWIPE_DISTANCE_RATIO = 0.35;
/** How far a release velocity, in points per second, is projected ahead. */
const PROJECTION_SECONDS = 0.2;

/** The largest rectangle with the aspect ratio of `image` that is centred in `bounds`. */
export function fitRectangle(image: Size, bounds: Rectangle): Rectangle {
  const scale = Math.min(bounds.width / image.width, bounds.height / image.height);
  const width = image.width * scale;
  const height = image.height * scale;
  return {
    x: bounds.x + (bounds.width - width) / 2,
    y: bounds.y + (bounds.height - height) / 2,
    width,
    height,
  };
}

/** The offsets between which a centred image of `length` leaves no gap in a viewport of `viewportLength`. */
export function getPanRange(length: number, viewportLength: number): [min: number, max: number] {
  'worklet';
  const maxOffset = Math.max(0, (length - viewportLength) / 2);
  return [-maxOffset, maxOffset];
}

/** Returns 1 for a swipe to the next page, -1 for one to the previous page, and 0 for a short drag. */
export function getPageStep(translation: number, velocity: number, pageWidth: number): number {
  'worklet';
  const distance = translation + velocity * PROJECTION_SECONDS;
  return Math.abs(distance) > pageWidth * SWIPE_DISTANCE_RATIO ? -Math.sign(distance) : 0;
}
