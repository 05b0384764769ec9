import type { Canvas, SKRSContext2D } from '@napi-rs/canvas';

/** protomaps-leaflet declares the DOM context type. Skia lacks only `drawFocusIfNeeded`, which it never calls. */
export type CanvasContext = SKRSContext2D & CanvasRenderingContext2D;

export function getCanvasContext(canvas: Canvas): CanvasContext {
  return canvas.getContext('2d') as CanvasContext;
}
