import {
  exp,
  GeomType,
  linear,
  LineSymbolizer,
  PolygonSymbolizer,
  type Filter,
  type PaintRule,
} from 'protomaps-leaflet';
import { getMinZoom, matchLines, matchPolygons } from './features.js';
import { SATELLITE_PALETTE, type MapPalette } from './palettes.js';

// Widths are in points. Stops are [zoom, value] pairs. Rules are listed in drawing order.

type LineOptions = ConstructorParameters<typeof LineSymbolizer>[0];
type FillOptions = ConstructorParameters<typeof PolygonSymbolizer>[0];

const CASING_MIN_ZOOM = 7;
const CASING_WIDTH = 0.85;
const GREEN_AREA_KINDS = [
  'park',
  'wood',
  'forest',
  'grass',
  'cemetery',
  'golf_course',
  'nature_reserve',
  'pitch',
];

// prettier-ignore
const ROAD_CLASSES = [
  { kind: 'minor_road', colorName: 'minorRoad', getWidth: exp(1.6, [[12, 0.3], [15, 2], [18, 11]]) },
  { kind: 'major_road', colorName: 'minorRoad', getWidth: exp(1.3, [[5, 0.45], [7, 0.85], [10, 1.6], [14, 2.8], [18, 14]]) },
  { kind: 'highway', colorName: 'majorRoad', getWidth: exp(1.2, [[5, 0.65], [7, 1.3], [8, 1.8], [10, 2.5], [14, 3.6], [18, 16]]) },
] as const;

function createRamp(
  startZoom: number,
  startValue: number,
  endZoom: number,
  endValue: number,
): (zoom: number) => number {
  return linear([
    [startZoom, startValue],
    [endZoom, endValue],
  ]);
}

function createLineRule(dataLayer: string, filter: Filter, options: LineOptions, minzoom = 0): PaintRule {
  const lineCap = options.dash ? 'butt' : 'round';
  return {
    dataLayer,
    filter,
    minzoom,
    symbolizer: new LineSymbolizer({ lineJoin: 'round', lineCap, ...options }),
  };
}

function createFillRule(dataLayer: string, filter: Filter, options: FillOptions): PaintRule {
  return { dataLayer, filter, symbolizer: new PolygonSymbolizer(options) };
}

export function createWaterFillRule(fill: string): PaintRule {
  return createFillRule('water', (_zoom, feature) => feature.geomType === GeomType.Polygon, { fill });
}

function createLandRules(palette: MapPalette): PaintRule[] {
  return [
    createFillRule('landuse', matchPolygons('glacier'), { fill: palette.ice, opacity: 0.6 }),
    createFillRule('landuse', matchPolygons('residential', 'commercial', 'industrial'), {
      fill: palette.urban,
      opacity: createRamp(10, 0.85, 12, 0.4),
    }),
    createFillRule('landuse', matchPolygons(...GREEN_AREA_KINDS), { fill: palette.vegetation, opacity: 0.8 }),
  ];
}

function createWaterRules(palette: MapPalette): PaintRule[] {
  const getRiverWidth = createRamp(3, 0.45, 9, 1.6);
  return [
    createLineRule('water', matchLines('river', 'stream', 'canal'), {
      color: palette.river,
      width: (zoom, feature) => getRiverWidth(zoom) * (feature && getMinZoom(feature.props) < 5 ? 1.3 : 0.85),
    }),
    // The fill comes second because it must cover the strokes between adjacent pieces of the ocean.
    createLineRule('water', matchPolygons('ocean'), { color: palette.coast, width: 1 }, 3),
    createWaterFillRule(palette.water),
  ];
}

function createRoadRules(palette: MapPalette): PaintRule[] {
  const casingRules = ROAD_CLASSES.map(({ kind, colorName, getWidth }) =>
    createLineRule(
      'roads',
      matchLines(kind),
      { color: palette[colorName].casing, width: zoom => getWidth(zoom) + CASING_WIDTH },
      CASING_MIN_ZOOM,
    ),
  );
  const surfaceRules = ROAD_CLASSES.map(({ kind, colorName, getWidth }) =>
    createLineRule('roads', matchLines(kind), {
      color: zoom => (zoom < CASING_MIN_ZOOM ? palette[colorName].overview : palette[colorName].fill),
      width: getWidth,
    }),
  );
  return [
    createLineRule('roads', matchLines('rail'), {
      color: palette.railway,
      width: createRamp(8, 0.45, 9, 0.65),
    }),
    createLineRule('roads', matchLines('path'), { color: palette.railway, width: 0.5, dash: [2, 1.5] }, 15),
    ...casingRules,
    ...surfaceRules,
  ];
}

function createStateBorderRule(color: string, opacity: number): PaintRule {
  return createLineRule('boundaries', matchLines('region'), {
    color,
    opacity,
    width: createRamp(6, 0.55, 7, 0.75),
    dash: [3, 2.5],
  });
}

function createCountryBorderRules(color: string): PaintRule[] {
  const width = createRamp(2, 0.45, 5, 0.9);
  return [
    createLineRule('boundaries', (_zoom, { props }) => props.kind === 'country' && !props.disputed, {
      color,
      width,
    }),
    createLineRule('boundaries', (_zoom, { props }) => props.kind === 'country' && Boolean(props.disputed), {
      color,
      width,
      dash: [2, 2.5],
    }),
  ];
}

export function createMapRules(palette: MapPalette): PaintRule[] {
  const borderBand = { color: palette.countryBorder, width: 4, opacity: palette.borderBandOpacity };
  return [
    ...createLandRules(palette),
    ...createWaterRules(palette),
    createFillRule('buildings', matchPolygons('building'), { fill: palette.building }),
    createStateBorderRule(palette.stateBorder, 1),
    ...createRoadRules(palette),
    createLineRule('boundaries', matchLines('country'), { ...borderBand, lineCap: 'butt' }, 5),
    ...createCountryBorderRules(palette.countryBorder),
  ];
}

/** Roads are thin and translucent, so that the imagery under them stays visible. */
export function createSatelliteOverlayRules(): PaintRule[] {
  const roadRules = ROAD_CLASSES.map(({ kind, colorName, getWidth }) =>
    createLineRule('roads', matchLines(kind), {
      color: SATELLITE_PALETTE[colorName],
      width: zoom => Math.min(4, getWidth(zoom) * 0.7),
      opacity: colorName === 'majorRoad' ? createRamp(5, 0.3, 8, 0.6) : createRamp(5, 0.15, 8, 0.3),
      lineCap: 'butt',
    }),
  );
  return [
    createStateBorderRule(SATELLITE_PALETTE.border, 0.5),
    ...roadRules,
    ...createCountryBorderRules(SATELLITE_PALETTE.border),
  ];
}
