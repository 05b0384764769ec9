import { motion } from '../../styles';

const DISMISS_WIDTH_RATIO = 0.4;
/** In points per second. */
const DISMISS_VELOCITY = 800;

export const SLIDE_DURATION_MS = motion.reducedFadeDuration;
/** A dismissed row slides out, or fades with Reduce Motion, and then collapses. */
export const EXIT_DURATION_MS = SLIDE_DURATION_MS + motion.collapseDuration;

export function isPastThreshold(offset: number, rowWidth: number): boolean {
  'worklet';
  return Math.abs(offset) > rowWidth * DISMISS_WIDTH_RATIO;
}

/** A fling decides by its direction, so one back to the start cancels even past the threshold. */
export function shouldDismiss(offset: number, velocity: number, rowWidth: number): boolean {
  'worklet';
  return Math.abs(velocity) > DISMISS_VELOCITY
    ? Math.sign(velocity) === Math.sign(offset)
    : isPastThreshold(offset, rowWidth);
}
