import type { JsonObject, LabelRule } from 'protomaps-leaflet';
import { getMinZoom, getPopulation } from './features.js';
import type { FontVariant } from './fonts.js';
import type { LabelPalette } from './palettes.js';
import { createPointSymbolizer, type Offset, type PointLabelStyle } from './pointLabel.js';

export type TownTier = 'metropolis' | 'city' | 'town' | 'village';

interface TierStyle {
  fontVariant: FontVariant;
  dotRadius: number;
  /** Indexed by `getZoomBand`. */
  fontSizes: [number, number, number, number];
  paddings: [number, number, number, number];
}

const TIER_STYLES: Record<TownTier, TierStyle> = {
  metropolis: {
    fontVariant: 'semiBold',
    dotRadius: 2.9,
    fontSizes: [11, 13, 15, 16],
    paddings: [6, 2, 2, 2],
  },
  city: { fontVariant: 'medium', dotRadius: 2.25, fontSizes: [10, 11, 13, 14.5], paddings: [8, 8, 7, 7] },
  town: { fontVariant: 'medium', dotRadius: 1.8, fontSizes: [10, 10.5, 11.5, 13], paddings: [8, 8, 7, 7] },
  village: {
    fontVariant: 'regular',
    dotRadius: 1.8,
    fontSizes: [10, 10, 10.5, 11.5],
    paddings: [8, 8, 11, 11],
  },
};
const DOT_MAX_ZOOM = 8;
const DOT_TEXT_GAP = 6;
const DOT_OUTLINE_WIDTH = 0.9;

function getZoomBand(zoom: number): 0 | 1 | 2 | 3 {
  if (zoom < 5) {
    return 0;
  }
  if (zoom < 7) {
    return 1;
  }
  return zoom < 9 ? 2 : 3;
}

function getTownTier(properties: JsonObject): TownTier {
  const population = getPopulation(properties);
  if (population >= (properties.capital === 'yes' ? 200_000 : 1_000_000)) {
    return 'metropolis';
  }
  if (population >= 200_000) {
    return 'city';
  }
  return population >= 30_000 ? 'town' : 'village';
}

function fillCircle(context: CanvasRenderingContext2D, radius: number, color: string): void {
  context.beginPath();
  context.arc(0, 0, radius, 0, 2 * Math.PI);
  context.fillStyle = color;
  context.fill();
}

function listOffsetsAroundDot(halfWidth: number, halfHeight: number): Offset[] {
  const [x, y] = [halfWidth + DOT_TEXT_GAP, halfHeight + DOT_TEXT_GAP];
  return [
    [x, 0],
    [-x, 0],
    [0, -y],
    [0, y],
  ];
}

function createDotStyle(radius: number, isCapital: boolean, palette: LabelPalette): Partial<PointLabelStyle> {
  return {
    listOffsets: listOffsetsAroundDot,
    drawMarker(context) {
      fillCircle(context, radius + DOT_OUTLINE_WIDTH / 2, palette.town);
      fillCircle(context, radius - DOT_OUTLINE_WIDTH / 2, palette.dot);
      if (isCapital) {
        fillCircle(context, radius / 2, palette.city);
      }
    },
  };
}

export function compareImportance(left: JsonObject, right: JsonObject): number {
  return getMinZoom(left) - getMinZoom(right) || getPopulation(right) - getPopulation(left);
}

export function createTownRule(tier: TownTier, palette: LabelPalette, zoom: number): LabelRule {
  const { fontVariant, dotRadius, fontSizes, paddings } = TIER_STYLES[tier];
  const isProminent = tier === 'metropolis' || (zoom >= 7 && tier !== 'village');
  return {
    dataLayer: 'places',
    sort: compareImportance,
    filter: (_zoom, { props }) =>
      props.kind === 'locality' && getMinZoom(props) < zoom && getTownTier(props) === tier,
    symbolizer: createPointSymbolizer(({ props }) => ({
      fontVariant,
      fontSize: fontSizes[getZoomBand(zoom)],
      padding: paddings[getZoomBand(zoom)],
      color: isProminent ? palette.city : palette.town,
      haloColor: palette.halo,
      maxLineLength: 26,
      ...(zoom <= DOT_MAX_ZOOM && createDotStyle(dotRadius, props.capital === 'yes', palette)),
    })),
  };
}
