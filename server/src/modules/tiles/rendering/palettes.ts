import type { TileStyle } from '../tileCoordinates.js';

export interface RoadColors {
  fill: string;
  casing: string;
  /** Replaces `fill` at the zooms where a road is too thin for a casing. */
  overview: string;
}

export interface TerrainColors {
  land: string;
  vegetation: string;
  shadow: string;
  shadowGain: number;
  highlight: string;
  highlightGain: number;
}

export interface MapPalette extends TerrainColors {
  urban: string;
  ice: string;
  building: string;
  water: string;
  coast: string;
  river: string;
  majorRoad: RoadColors;
  minorRoad: RoadColors;
  railway: string;
  stateBorder: string;
  countryBorder: string;
  borderBandOpacity: number;
  /** The app's screen background at 20%, drawn under the labels so that markers stand out. */
  mutingOverlay: string;
}

export interface LabelPalette {
  city: string;
  town: string;
  country: string;
  sea: string;
  halo: string;
  dot: string;
}

export const MAP_PALETTES: Record<'light' | 'dark', MapPalette> = {
  light: {
    land: '#F4EFE4',
    vegetation: '#D6DFC1',
    shadow: '#8A7F68',
    shadowGain: 0.42,
    highlight: '#FFFDF7',
    highlightGain: 0.88,
    urban: '#E8DCCB',
    ice: '#FBFBF8',
    building: '#DACDB9',
    water: '#B5D0D6',
    coast: '#9FBFC7',
    river: '#A3C5CE',
    majorRoad: { fill: '#F6DDAE', casing: '#DDBC86', overview: '#E6C898' },
    minorRoad: { fill: '#FFFFFF', casing: '#DDD3C1', overview: '#E2D6BF' },
    railway: '#B9AFA1',
    stateBorder: '#C5B8AC',
    countryBorder: '#9C8B86',
    borderBandOpacity: 0.16,
    mutingOverlay: 'rgba(246, 243, 238, 0.2)',
  },
  dark: {
    land: '#2D2C27',
    vegetation: '#283229',
    shadow: '#0C0D0A',
    shadowGain: 0.55,
    highlight: '#626152',
    highlightGain: 0.54,
    urban: '#3B3730',
    ice: '#434644',
    building: '#45413A',
    water: '#121D24',
    coast: '#263740',
    river: '#24404E',
    majorRoad: { fill: '#6B5D42', casing: '#23231F', overview: '#554B38' },
    minorRoad: { fill: '#4B4940', casing: '#23231F', overview: '#3D3C34' },
    railway: '#55524B',
    stateBorder: '#524E46',
    countryBorder: '#847A70',
    borderBandOpacity: 0.13,
    mutingOverlay: 'rgba(18, 17, 16, 0.2)',
  },
};

export const SATELLITE_PALETTE = {
  water: 'rgba(14, 42, 74, 0.72)',
  border: 'rgba(255, 255, 255, 0.55)',
  majorRoad: '#F6DDAE',
  minorRoad: '#FFFFFF',
};

export const LABEL_PALETTES: Record<TileStyle, LabelPalette> = {
  light: {
    city: '#4A443B',
    town: '#6B6357',
    country: '#7D6D62',
    sea: '#587F8A',
    halo: 'rgba(248, 244, 235, 0.92)',
    dot: '#FFFFFF',
  },
  dark: {
    city: '#D2CBBD',
    town: '#A19A8B',
    country: '#A0937F',
    sea: '#5F8290',
    halo: 'rgba(24, 25, 21, 0.9)',
    dot: '#2D2C27',
  },
  satellite: {
    city: '#FFFFFF',
    town: '#ECE9DF',
    country: '#F1E6C8',
    sea: '#A9C6D8',
    halo: 'rgba(10, 14, 12, 0.75)',
    dot: '#1B241C',
  },
};
