import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { createNumberParameter, idSchema } from '../../http/schemas.js';
import { MAX_MARK_COUNT } from '../marks/marks.service.js';
import { categoryIdSchema, conditionSchema, latSchema, lngSchema } from '../places/places.schemas.js';
import { MAX_ZOOM } from './grid.js';

const zoomSchema = z
  .number()
  .min(0)
  .max(MAX_ZOOM)
  .describe('Rounded down, and lowered if bbox has too many cells. The default follows from bbox');
const yearSchema = z.int().min(0).max(9999);

const edgesSchema = z.tuple([lngSchema, latSchema, lngSchema, latSchema]);
export const bboxSchema = z
  .string()
  .describe('west,south,east,north. A west greater than east crosses the antimeridian')
  .transform(text => text.split(',').map(part => (part.trim() ? Number(part) : NaN)))
  .refine(
    numbers => edgesSchema.safeParse(numbers).success,
    'must be west,south,east,north, with longitudes within ±180 and latitudes within ±90',
  )
  .pipe(edgesSchema)
  .refine(([, south, , north]) => south <= north, 'south must not exceed north');

const mapFiltersSchema = z
  .strictObject({
    categoryIds: z.array(categoryIdSchema).max(categoryIdSchema.options.length).optional(),
    conditions: z.array(conditionSchema).max(conditionSchema.options.length).optional(),
    minRating: z.literal([3, 4, 4.5]).optional(),
    minYear: yearSchema.optional().describe('Pro'),
    maxYear: yearSchema.optional().describe('Pro'),
    minPhotoCount: z.int().min(1).max(10_000).optional().describe('Pro'),
    radius: z
      .strictObject({ lat: latSchema, lng: lngSchema, kilometers: z.number().positive().max(20_000) })
      .optional()
      .describe('Pro'),
  })
  .refine(({ minYear = 0, maxYear = Infinity }) => minYear <= maxYear, {
    path: ['minYear'],
    message: 'must not exceed maxYear',
  })
  .meta({ id: 'MapFilters' });

function parseJson(text: string, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('must be JSON');
    return z.NEVER;
  }
}

export const mapQuerySchema = z.object({
  bbox: bboxSchema,
  zoom: createNumberParameter(zoomSchema).optional(),
  filters: z.string().describe('MapFilters as JSON').transform(parseJson).pipe(mapFiltersSchema).optional(),
});

const mapAreaShape = {
  bbox: bboxSchema,
  filters: mapFiltersSchema.optional(),
  excludedPlaceIds: z
    .array(idSchema)
    .max(MAX_MARK_COUNT)
    .optional()
    .describe('Pro: the "not visited" filter'),
};

export const mapAreaSchema = z.object(mapAreaShape).meta({ id: 'MapArea' });
export const mapBodySchema = z
  .object({ ...mapAreaShape, zoom: zoomSchema.optional() })
  .meta({ id: 'MapQuery' });
export const mapListBodySchema = z
  .object({ ...mapAreaShape, ...pageQuerySchema.shape })
  .meta({ id: 'MapListQuery' });

export const mapCursorSchema = z.tuple([z.int(), idSchema]);

const markerShape = { cellX: z.int(), cellY: z.int(), lat: z.number(), lng: z.number() };

const mapClusterSchema = z
  .object({
    ...markerShape,
    placeCount: z.int().describe('Includes the locked places'),
    lockedCount: z.int(),
    categoryCounts: z.partialRecord(categoryIdSchema, z.int()),
    bbox: z
      .array(z.number())
      .length(4)
      .describe('West, south, east and north of an area that holds every member'),
  })
  .meta({ id: 'MapCluster' });

const mapPinSchema = z
  .object({
    ...markerShape,
    id: idSchema,
    categoryId: categoryIdSchema,
    locked: z.boolean().describe('A locked pin has an obfuscated position and no name'),
    name: z.string().nullable(),
  })
  .meta({ id: 'MapPin' });

export const mapMarkersSchema = z
  .object({
    zoom: z.int().describe('Each marker stands for one cell, which is a tile of zoom + 2'),
    placeCount: z.int(),
    lockedCount: z.int(),
    clusters: z.array(mapClusterSchema),
    places: z.array(mapPinSchema),
  })
  .meta({ id: 'MapMarkers' });

export const yearHistogramSchema = z
  .object({
    buckets: z
      .array(z.object({ startYear: z.int(), placeCount: z.int() }))
      .describe('Five years each, up to today. The first holds every year before 1900'),
  })
  .meta({ id: 'YearHistogram' });

export type MapFilters = z.infer<typeof mapFiltersSchema>;
export type MapArea = z.infer<typeof mapAreaSchema>;
export type MapQuery = z.infer<typeof mapBodySchema>;
export type MapListQuery = z.infer<typeof mapListBodySchema>;
export type MapCursor = z.infer<typeof mapCursorSchema>;
export type MapCluster = z.infer<typeof mapClusterSchema>;
export type MapPin = z.infer<typeof mapPinSchema>;
export type MapMarkers = z.infer<typeof mapMarkersSchema>;
export type YearHistogram = z.infer<typeof yearHistogramSchema>;
