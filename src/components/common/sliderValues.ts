export interface SliderScale {
  min: number;
  max: number;
  step: number;
}

/** Sets one thumb to the step nearest to `target`, without passing a neighbouring thumb or an end. */
export function moveThumb(
  values: readonly number[],
  thumbIndex: number,
  target: number,
  { min, max, step }: SliderScale,
): number[] {
  const rounded = min + Math.round((target - min) / step) * step;
  const clamped = Math.min(Math.max(rounded, values[thumbIndex - 1] ?? min), values[thumbIndex + 1] ?? max);
  return values.map((value, index) => (index === thumbIndex ? clamped : value));
}

/** Of two thumbs at one value, returns the one that is free to move towards `target`. */
export function findNearestThumbIndex(values: readonly number[], target: number): number {
  const midpoint = (Math.min(...values) + Math.max(...values)) / 2;
  return target > midpoint ? values.length - 1 : 0;
}
