import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { bboxSchema } from '../map/map.schemas.js';

export const MAX_SIDE_KILOMETERS = 500;
export const MAX_PLACE_COUNT = 5000;
/** A tile takes about 150 ms to render, so this many take a minute. */
export const MAX_TILE_COUNT = 400;

export const regionQuerySchema = z.object({ bbox: bboxSchema });
export const regionPlacesQuerySchema = regionQuerySchema.extend(pageQuerySchema.shape);

export const regionEstimateSchema = z
  .object({
    sideKilometers: z.number().max(MAX_SIDE_KILOMETERS).describe('The longer side of bbox'),
    placeCount: z.int().max(MAX_PLACE_COUNT),
    placeBytes: z.int().describe('The places as JSON, and the thumbnails of their photos'),
    tileBytes: z.int(),
    maxZoom: z.int(),
    tileKeys: z.array(z.string()).max(MAX_TILE_COUNT).describe('style/z/x/y of each tile to download'),
  })
  .meta({ id: 'RegionEstimate' });

export type RegionPlacesQuery = z.infer<typeof regionPlacesQuerySchema>;
export type RegionEstimate = z.infer<typeof regionEstimateSchema>;
