import { createCanvas, ImageData, type Canvas } from '@napi-rs/canvas';
import { TILE_PIXELS, type TileCoordinates } from '../tileCoordinates.js';
import type { TerrainColors } from './palettes.js';
import { sampleWorldImage } from './worldImages.js';

const PIXEL_COUNT = TILE_PIXELS * TILE_PIXELS;
const FLAT_HILLSHADE = 128;
// Both fade out as the images become too coarse for the zoom.
const RELIEF_STRENGTH_BY_ZOOM = [1.5, 1.5, 1.5, 1.4, 1.2, 1, 0.8, 0.5, 0.25, 0, 0];
const VEGETATION_STRENGTH_BY_ZOOM = [0.85, 0.85, 0.85, 0.85, 0.85, 0.85, 0.85, 0.85, 0.7, 0.6, 0.45];

const VEGETATION_LEVELS = createGammaTable(2.2);
const IMAGERY_LEVELS = createGammaTable(0.75);

/** Maps each byte value to a level from 0 to 1. */
function createGammaTable(gamma: number): number[] {
  return Array.from({ length: 256 }, (_, value) => (value / 255) ** gamma);
}

function mixValues(start: number, end: number, amount: number): number {
  return start + (end - start) * amount;
}

function parseHexColor(color: string): Buffer {
  return Buffer.from(color.slice(1), 'hex');
}

function createOpaqueImage(getChannelValue: (pixelIndex: number, channel: number) => number): Canvas {
  const pixels = new Uint8ClampedArray(PIXEL_COUNT * 4).fill(255);
  for (let pixelIndex = 0; pixelIndex < PIXEL_COUNT; pixelIndex++) {
    for (let channel = 0; channel < 3; channel++) {
      pixels[pixelIndex * 4 + channel] = getChannelValue(pixelIndex, channel);
    }
  }
  const canvas = createCanvas(TILE_PIXELS, TILE_PIXELS);
  canvas.getContext('2d').putImageData(new ImageData(pixels, TILE_PIXELS, TILE_PIXELS), 0, 0);
  return canvas;
}

/** Tints the land colour toward vegetation, then toward the shadow or highlight of the relief. */
export async function renderTerrain(tile: TileCoordinates, colors: TerrainColors): Promise<Canvas> {
  const [hillshade, vegetation] = await Promise.all([
    sampleWorldImage('hillshade', tile),
    sampleWorldImage('vegetation', tile),
  ]);
  const reliefStrength = RELIEF_STRENGTH_BY_ZOOM[tile.z] ?? 0;
  const vegetationStrength = VEGETATION_STRENGTH_BY_ZOOM[tile.z] ?? 0;
  const landRgb = parseHexColor(colors.land);
  const vegetationRgb = parseHexColor(colors.vegetation);
  const shadowRgb = parseHexColor(colors.shadow);
  const highlightRgb = parseHexColor(colors.highlight);

  return createOpaqueImage((pixelIndex, channel) => {
    const vegetationAmount = (VEGETATION_LEVELS[vegetation[pixelIndex] ?? 0] ?? 0) * vegetationStrength;
    const ground = mixValues(landRgb[channel] ?? 0, vegetationRgb[channel] ?? 0, vegetationAmount);
    const relief = ((hillshade[pixelIndex] ?? 0) / FLAT_HILLSHADE - 1) * reliefStrength;
    return relief < 0
      ? mixValues(ground, shadowRgb[channel] ?? 0, Math.min(1, -relief * colors.shadowGain))
      : mixValues(ground, highlightRgb[channel] ?? 0, Math.min(1, relief * colors.highlightGain));
  });
}

/** Brightens the Blue Marble image and multiplies it by the hillshade, which has twice its resolution. */
export async function renderWorldImagery(tile: TileCoordinates): Promise<Canvas> {
  const [hillshade, imagery] = await Promise.all([
    sampleWorldImage('hillshade', tile),
    sampleWorldImage('satellite', tile),
  ]);
  return createOpaqueImage((pixelIndex, channel) => {
    const shading = mixValues(1, (hillshade[pixelIndex] ?? 0) / FLAT_HILLSHADE, 0.45);
    return 255 * (IMAGERY_LEVELS[imagery[pixelIndex * 3 + channel] ?? 0] ?? 0) * shading;
  });
}
