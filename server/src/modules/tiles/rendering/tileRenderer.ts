import { createCanvas, type Canvas, type Image } from '@napi-rs/canvas';
import type { PMTiles } from 'pmtiles';
import { paint, type PaintRule } from 'protomaps-leaflet';
import sharp from 'sharp';
import { openArchive, type ArchivePaths } from '../archives.js';
import {
  getAncestorTile,
  TILE_PIXELS,
  TILE_POINTS,
  WORLD_NATIVE_ZOOM,
  type TileCoordinates,
  type TileRequest,
} from '../tileCoordinates.js';
import { findArchiveImage } from './archiveImagery.js';
import { renderTerrain, renderWorldImagery } from './backgrounds.js';
import { getCanvasContext, type CanvasContext } from './canvasContext.js';
import { registerFonts } from './fonts.js';
import { findVisibleLabels } from './labelLayout.js';
import { createMapRules, createSatelliteOverlayRules, createWaterFillRule } from './paintRules.js';
import { MAP_PALETTES, SATELLITE_PALETTE, type MapPalette } from './palettes.js';
import { addSmoothing } from './smoothing.js';
import { createVectorDataSelector, getTileBbox, type VectorData } from './vectorData.js';

const WEBP_QUALITY = 82;
/** Features this close to the tile can reach into it with their stroke. */
const STROKE_MARGIN = 16;

/** The context's unit is the point, and its origin is the tile's top left corner. */
interface TileDrawing {
  context: CanvasContext;
  tile: TileRequest;
  vectorData: VectorData;
}

function fillTile({ context }: TileDrawing, color: string): void {
  context.fillStyle = color;
  context.fillRect(0, 0, TILE_POINTS, TILE_POINTS);
}

/** Draws the part of `image` that covers the tile. `imageTile` is the tile itself or an ancestor. */
function drawTileImage(
  { context, tile }: TileDrawing,
  image: Canvas | Image,
  imageTile: TileCoordinates,
): void {
  const size = TILE_POINTS * 2 ** (tile.z - imageTile.z);
  context.drawImage(
    image,
    imageTile.x * size - tile.x * TILE_POINTS,
    imageTile.y * size - tile.y * TILE_POINTS,
    size,
    size,
  );
}

async function drawFeatures({ context, tile, vectorData }: TileDrawing, rules: PaintRule[]): Promise<void> {
  const dataTile = await vectorData.view.getDisplayTile(tile);
  const origin = Object.assign(dataTile.origin.clone(), { x: tile.x * TILE_POINTS, y: tile.y * TILE_POINTS });
  const sourceRules = vectorData.source === 'world' ? rules.map(addSmoothing) : rules;
  paint(
    context,
    tile.z,
    new Map([['', [dataTile]]]),
    null,
    sourceRules,
    getTileBbox(tile, STROKE_MARGIN),
    origin,
    false,
  );
}

async function drawLabels({ context, tile, vectorData }: TileDrawing): Promise<void> {
  context.lineJoin = 'round';
  for (const label of await findVisibleLabels(tile, vectorData)) {
    context.save();
    context.translate(label.anchor.x - tile.x * TILE_POINTS, label.anchor.y - tile.y * TILE_POINTS);
    label.draw(context);
    context.restore();
  }
}

async function drawMap(drawing: TileDrawing, palette: MapPalette): Promise<void> {
  if (drawing.vectorData.source === 'world') {
    const terrainTile = getAncestorTile(drawing.tile, WORLD_NATIVE_ZOOM);
    drawTileImage(drawing, await renderTerrain(terrainTile, palette), terrainTile);
  } else {
    fillTile(drawing, palette.land);
  }
  await drawFeatures(drawing, createMapRules(palette));
  fillTile(drawing, palette.mutingOverlay);
}

async function drawSatellite(drawing: TileDrawing, archive: PMTiles | undefined): Promise<void> {
  // The built-in imagery is always drawn, because an archive's tiles can be transparent at its edges.
  const imageryTile = getAncestorTile(drawing.tile, WORLD_NATIVE_ZOOM);
  drawTileImage(drawing, await renderWorldImagery(imageryTile), imageryTile);
  await drawFeatures(drawing, [createWaterFillRule(SATELLITE_PALETTE.water)]);

  const archiveImage = archive && (await findArchiveImage(archive, drawing.tile));
  if (archiveImage) {
    drawTileImage(drawing, archiveImage.image, archiveImage.tile);
  }
  await drawFeatures(drawing, createSatelliteOverlayRules());
}

function encodeWebp(canvas: Canvas): Promise<Buffer> {
  return sharp(canvas.data(), { raw: { width: TILE_PIXELS, height: TILE_PIXELS, channels: 4 } })
    .removeAlpha()
    .webp({ quality: WEBP_QUALITY })
    .toBuffer();
}

/** Creates a function that renders one tile to WebP. It blocks its thread, so the server calls it in a worker. */
export function createTileRenderer(paths: ArchivePaths): (tile: TileRequest) => Promise<Buffer> {
  registerFonts();
  const selectVectorData = createVectorDataSelector(paths.streetArchivePath);
  const satelliteArchive = paths.satelliteArchivePath ? openArchive(paths.satelliteArchivePath) : undefined;

  return async tile => {
    const canvas = createCanvas(TILE_PIXELS, TILE_PIXELS);
    const drawing = { context: getCanvasContext(canvas), tile, vectorData: await selectVectorData(tile) };
    drawing.context.scale(TILE_PIXELS / TILE_POINTS, TILE_PIXELS / TILE_POINTS);
    if (tile.style === 'satellite') {
      await drawSatellite(drawing, satelliteArchive);
    } else {
      await drawMap(drawing, MAP_PALETTES[tile.style]);
    }
    await drawLabels(drawing);
    return encodeWebp(canvas);
  };
}
