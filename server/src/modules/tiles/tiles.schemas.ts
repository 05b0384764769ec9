import { z } from 'zod';
import { MAX_TILE_ZOOM, TILE_STYLES } from './tileCoordinates.js';

const tileIndexSchema = z.coerce.number().int().min(0);

export const tileParamsSchema = z
  .object({
    style: z.enum(TILE_STYLES),
    z: tileIndexSchema.max(MAX_TILE_ZOOM),
    x: tileIndexSchema,
    y: tileIndexSchema,
  })
  .refine(tile => tile.x < 2 ** tile.z, { path: ['x'], error: 'must be less than 2^z' })
  .refine(tile => tile.y < 2 ** tile.z, { path: ['y'], error: 'must be less than 2^z' });

// UrlTile cannot send headers, so the token is a query parameter.
export const tileQuerySchema = z.object({
  token: z.string().optional().describe('The anonymousProToken; required for the satellite style'),
});

const tileStyleSchema = z
  .object({
    maxNativeZoom: z.int().describe('The highest zoom that adds detail'),
    maxZoom: z.int().describe('The highest zoom that is served; lines and labels stay sharp up to it'),
    attribution: z.string(),
    averageTileBytes: z.array(z.int()).describe('Typical size of a tile of inhabited land, indexed by zoom'),
  })
  .meta({ id: 'TileStyle' });

export const tileStylesSchema = z
  .object({ light: tileStyleSchema, dark: tileStyleSchema, satellite: tileStyleSchema })
  .meta({ id: 'TileStyles' });

export type TileStyleDescription = z.infer<typeof tileStyleSchema>;
export type TileStyleDescriptions = z.infer<typeof tileStylesSchema>;
