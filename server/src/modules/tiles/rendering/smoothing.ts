import type { PaintRule } from 'protomaps-leaflet';
import type { Point } from './features.js';

/** One pass of Chaikin's algorithm that moves at most `maxDistance` away from each vertex. */
function cutCorners(line: Point[], maxDistance: number): Point[] {
  const [first, last] = [line[0], line.at(-1)];
  if (!first || !last || line.length < 3) {
    return line;
  }
  const cutPoints: Point[] = [];
  let start = first;
  for (const end of line.slice(1)) {
    const step = end.sub(start).mult(Math.min(0.25, maxDistance / end.dist(start)));
    cutPoints.push(start.add(step), end.sub(step));
    start = end;
  }
  return first.equals(last) ? [...cutPoints, ...cutPoints.slice(0, 1)] : [first, ...cutPoints, last];
}

/**
 * Rounds the corners that simplified world data shows when it is magnified. The ocean is stored in pieces,
 * and rounding those would open gaps between them.
 */
export function addSmoothing(rule: PaintRule): PaintRule {
  return {
    ...rule,
    symbolizer: {
      before: (context, zoom) => rule.symbolizer.before?.(context, zoom),
      draw(context, lines, zoom, feature) {
        const maxDistance = 2 ** (zoom - 6);
        const drawnLines =
          zoom < 8 || feature.props.kind === 'ocean'
            ? lines
            : lines.map(line => cutCorners(cutCorners(line, maxDistance), maxDistance / 2));
        rule.symbolizer.draw(context, drawnLines, zoom, feature);
      },
    },
  };
}
