import { createCanvas } from '@napi-rs/canvas';
import { LRUCache } from 'lru-cache';
import { Index, Labeler, type Bbox, type IndexedLabel, type PreparedTile } from 'protomaps-leaflet';
import { TILE_POINTS, type TileRequest, type TileStyle } from '../tileCoordinates.js';
import { getCanvasContext } from './canvasContext.js';
import { createLabelRules } from './labelRules.js';
import { LABEL_PALETTES } from './palettes.js';
import { getTileBbox, type VectorData } from './vectorData.js';

// Adjacent tiles are rendered separately and in any order, yet must agree on a label that crosses their
// edge. The layout therefore depends only on the data tiles around a label, never on earlier requests.

const NEIGHBOUR_MARGIN = 512;
const HALO_MARGIN = 4;
const STREET_NAME_MIN_DISTANCE = 125;
/** Wide enough that the index never copies a label across the antimeridian; wrapped data tiles do that. */
const UNWRAPPED_WORLD_SIZE = 2 ** 40;

const measuringContext = getCanvasContext(createCanvas(1, 1));
const layoutCache = new LRUCache<string, IndexedLabel[]>({ max: 256 });

/** Lays out one data tile in isolation and returns the labels that are anchored inside it. */
function layOutDataTile(dataTile: PreparedTile, style: TileStyle): IndexedLabel[] {
  const { z: zoom, origin, dim: size } = dataTile;
  const labeler = new Labeler(zoom, measuringContext, createLabelRules(LABEL_PALETTES[style], zoom), 1);
  labeler.add(new Map([['', [dataTile]]]));
  return [...labeler.index.current.values()]
    .flatMap(labels => [...labels])
    .filter(({ anchor }) =>
      [anchor.x - origin.x, anchor.y - origin.y].every(offset => offset >= 0 && offset < size),
    );
}

function getDataTileLabels(dataTile: PreparedTile, style: TileStyle, { source }: VectorData): IndexedLabel[] {
  const key = [source, style, dataTile.z, dataTile.dataTile.z, dataTile.origin.x, dataTile.origin.y].join(
    '/',
  );
  const labels = layoutCache.get(key) ?? layOutDataTile(dataTile, style);
  layoutCache.set(key, labels);
  return labels;
}

function isRepeatedStreetName({ anchor, order, deduplicationKey }: IndexedLabel, index: Index): boolean {
  if (!deduplicationKey) {
    return false;
  }
  const surroundings: Bbox = {
    minX: anchor.x - STREET_NAME_MIN_DISTANCE,
    minY: anchor.y - STREET_NAME_MIN_DISTANCE,
    maxX: anchor.x + STREET_NAME_MIN_DISTANCE,
    maxY: anchor.y + STREET_NAME_MIN_DISTANCE,
  };
  return [...index.searchBbox(surroundings, order - 1)].some(
    other => other.deduplicationKey === deduplicationKey,
  );
}

/** Returns the labels that touch `tile` and overlap no label of higher priority (rule, then data tile). */
export async function findVisibleLabels(tile: TileRequest, vectorData: VectorData): Promise<IndexedLabel[]> {
  const bbox = getTileBbox(tile, NEIGHBOUR_MARGIN);
  // The view wraps both axes, but the world does not continue past the poles.
  const dataTiles = await vectorData.view.getBbox(tile.z, {
    ...bbox,
    minY: Math.max(0, bbox.minY),
    maxY: Math.min(TILE_POINTS * 2 ** tile.z - 1, bbox.maxY),
  });

  const index = new Index(UNWRAPPED_WORLD_SIZE, 1);
  dataTiles.forEach((dataTile, dataTileIndex) => {
    for (const label of getDataTileLabels(dataTile, tile.style, vectorData)) {
      index.insert(label, label.order * dataTiles.length + dataTileIndex, '');
    }
  });
  return [...index.searchBbox(getTileBbox(tile, HALO_MARGIN), Infinity)].filter(
    label => !index.labelCollides(label, label.order - 1) && !isRepeatedStreetName(label, index),
  );
}
