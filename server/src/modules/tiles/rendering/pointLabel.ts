import type { Bbox, Feature, Label, LabelSymbolizer, Layout } from 'protomaps-leaflet';
import { formatFont, type FontVariant } from './fonts.js';
import type { Point } from './features.js';

const LINE_HEIGHT = 1.15;
const HALO_WIDTH = 2.5;
const MARKER_EXTENT = 3;

export type Offset = [x: number, y: number];

export interface PointLabelStyle {
  fontVariant: FontVariant;
  fontSize: number;
  color: string;
  haloColor?: string;
  letterSpacing?: number;
  isUppercase?: boolean;
  maxLineLength: number;
  /** Distance in points that other labels must keep. */
  padding: number;
  /** Candidate positions of the text's centre relative to the feature, best first. Default: centred. */
  listOffsets?(halfWidth: number, halfHeight: number): Offset[];
  drawMarker?(context: CanvasRenderingContext2D): void;
}

function wrapText(text: string, maxLineLength: number): string[] {
  const lines: string[] = [];
  for (const word of text.split(' ')) {
    const lastLine = lines.at(-1);
    if (lastLine !== undefined && lastLine.length + 1 + word.length <= maxLineLength) {
      lines[lines.length - 1] = `${lastLine} ${word}`;
    } else {
      lines.push(word);
    }
  }
  return lines;
}

function applyFont(context: CanvasRenderingContext2D, style: PointLabelStyle): void {
  context.font = formatFont(style.fontVariant, style.fontSize);
  context.letterSpacing = `${style.letterSpacing ?? 0}px`;
}

function measureLineWidths(
  context: CanvasRenderingContext2D,
  lines: string[],
  style: PointLabelStyle,
): number[] {
  applyFont(context, style);
  const widths = lines.map(line => context.measureText(line).width);
  // Street labels are measured on the same context and set only the font.
  context.letterSpacing = '0px';
  return widths;
}

function drawCenteredLines(context: CanvasRenderingContext2D, lines: string[], style: PointLabelStyle): void {
  const widths = measureLineWidths(context, lines, style);
  applyFont(context, style);
  context.textBaseline = 'middle';
  context.lineWidth = HALO_WIDTH;
  context.strokeStyle = style.haloColor ?? 'transparent';
  context.fillStyle = style.color;
  for (const method of ['strokeText', 'fillText'] as const) {
    lines.forEach((line, index) => {
      const y = (index - (lines.length - 1) / 2) * style.fontSize * LINE_HEIGHT;
      context[method](line, -(widths[index] ?? 0) / 2, y);
    });
  }
}

function createBbox(x: number, y: number, halfWidth: number, halfHeight: number): Bbox {
  return { minX: x - halfWidth, minY: y - halfHeight, maxX: x + halfWidth, maxY: y + halfHeight };
}

function placeLabel(layout: Layout, anchor: Point, name: string, style: PointLabelStyle): Label | undefined {
  const lines = wrapText(style.isUppercase ? name.toUpperCase() : name, style.maxLineLength);
  const halfWidth = Math.max(...measureLineWidths(layout.scratch, lines, style)) / 2;
  const halfHeight = (style.fontSize * (0.85 + (lines.length - 1) * LINE_HEIGHT)) / 2;
  const markerExtent = MARKER_EXTENT + style.padding;
  const markerBboxes = style.drawMarker ? [createBbox(anchor.x, anchor.y, markerExtent, markerExtent)] : [];

  for (const [offsetX, offsetY] of style.listOffsets?.(halfWidth, halfHeight) ?? [[0, 0]]) {
    const textBbox = createBbox(
      anchor.x + offsetX,
      anchor.y + offsetY,
      halfWidth + style.padding,
      halfHeight + style.padding,
    );
    const label: Label = {
      anchor,
      bboxes: [textBbox, ...markerBboxes],
      draw(context) {
        style.drawMarker?.(context);
        context.translate(offsetX, offsetY);
        drawCenteredLines(context, lines, style);
      },
    };
    if (!layout.index.labelCollides(label, layout.order)) {
      return label;
    }
  }
  return undefined;
}

/** Places a name at the first free offset. The library's OffsetSymbolizer tries only its first one. */
export function createPointSymbolizer(getStyle: (feature: Feature) => PointLabelStyle): LabelSymbolizer {
  return {
    place(layout, geometry, feature) {
      const anchor = geometry[0]?.[0];
      const name = feature.props['name:en'] ?? feature.props.name;
      const label = anchor && typeof name === 'string' && placeLabel(layout, anchor, name, getStyle(feature));
      return label ? [label] : undefined;
    },
  };
}
