import { LineLabelPlacement, LineLabelSymbolizer, type LabelRule } from 'protomaps-leaflet';
import { getPopulation, matchLines, matchPoints } from './features.js';
import { formatFont } from './fonts.js';
import type { LabelPalette } from './palettes.js';
import { createPointSymbolizer, type Offset } from './pointLabel.js';
import { compareImportance, createTownRule } from './townLabelRules.js';

const COUNTRY_FONT_SIZES_BY_ZOOM = [8.5, 8.5, 8.5, 9, 9.5, 11, 13];
const SMALL_COUNTRY_POPULATION = 8_000_000;
// prettier-ignore
const COUNTRY_OFFSETS: Offset[] = [[0, 0], [0, 12], [0, -12], [0, 22], [0, -22], [-18, 0], [18, 0]];

function createCountryRule(palette: LabelPalette, zoom: number): LabelRule {
  // Below zoom 4 a shifted name would land in a neighbouring country.
  const spacing =
    zoom < 4
      ? { letterSpacing: 0.75, padding: 3 }
      : { letterSpacing: 1.5, padding: 1.5, listOffsets: () => COUNTRY_OFFSETS };
  const fontSize = COUNTRY_FONT_SIZES_BY_ZOOM[zoom] ?? 0;
  return {
    dataLayer: 'places',
    minzoom: 2,
    maxzoom: COUNTRY_FONT_SIZES_BY_ZOOM.length - 1,
    sort: compareImportance,
    filter: matchPoints('country'),
    symbolizer: createPointSymbolizer(({ props }) => ({
      fontVariant: 'semiBold',
      fontSize: getPopulation(props) < SMALL_COUNTRY_POPULATION ? fontSize - 1.5 : fontSize,
      color: palette.country,
      haloColor: palette.halo,
      isUppercase: true,
      maxLineLength: 12,
      ...spacing,
    })),
  };
}

function createSeaRule(palette: LabelPalette): LabelRule {
  return {
    dataLayer: 'water',
    minzoom: 1,
    maxzoom: 8,
    filter: matchPoints('ocean', 'sea'),
    symbolizer: createPointSymbolizer(() => ({
      fontVariant: 'italic',
      fontSize: 10.5,
      color: palette.sea,
      letterSpacing: 0.75,
      maxLineLength: 12,
      padding: 4,
    })),
  };
}

function createNeighbourhoodRule(palette: LabelPalette): LabelRule {
  return {
    dataLayer: 'places',
    filter: matchPoints('neighbourhood', 'macrohood'),
    symbolizer: createPointSymbolizer(() => ({
      fontVariant: 'medium',
      fontSize: 11,
      color: palette.country,
      haloColor: palette.halo,
      maxLineLength: 16,
      padding: 8,
    })),
  };
}

function createStreetRule(palette: LabelPalette, kinds: string[], minzoom: number): LabelRule {
  return {
    dataLayer: 'roads',
    minzoom,
    filter: matchLines(...kinds),
    symbolizer: new LineLabelSymbolizer({
      labelProps: ['name:en', 'name'],
      font: formatFont('regular', 10),
      fill: palette.town,
      stroke: palette.halo,
      width: 2.5,
      position: LineLabelPlacement.Center,
    }),
  };
}

/** Returns the rules in priority order: where two labels overlap, the earlier rule wins. */
export function createLabelRules(palette: LabelPalette, zoom: number): LabelRule[] {
  const countryRule = createCountryRule(palette, zoom);
  const metropolisRule = createTownRule('metropolis', palette, zoom);
  return [
    ...(zoom < 5 ? [countryRule, metropolisRule] : [metropolisRule, countryRule]),
    createSeaRule(palette),
    createTownRule('city', palette, zoom),
    createTownRule('town', palette, zoom),
    createTownRule('village', palette, zoom),
    createNeighbourhoodRule(palette),
    createStreetRule(palette, ['highway', 'major_road'], 13),
    createStreetRule(palette, ['minor_road'], 15),
  ];
}
