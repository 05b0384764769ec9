import { Readable } from 'node:stream';
import Pick from 'stream-json/filters/Pick.js';
import Parser from 'stream-json/Parser.js';
import StreamArray from 'stream-json/streamers/StreamArray.js';
import { z } from 'zod';
import { createNumberParameter } from '../../../http/schemas.js';
import { setPosition } from './setPosition.js';
import type { OpenText, SourceRow } from './sourceRow.js';

// Converters from spreadsheets often write the numbers as strings.
const vertexSchema = z.array(createNumberParameter(z.number()));
// The four nesting depths of Point, LineString, Polygon and MultiPolygon, each as a list of vertices.
const verticesSchema = z.union([
  vertexSchema.transform(vertex => [vertex]),
  vertexSchema.array(),
  vertexSchema
    .array()
    .array()
    .transform(rings => rings.flat()),
  vertexSchema
    .array()
    .array()
    .array()
    .transform(polygons => polygons.flat(2)),
]);
const featureSchema = z.object({
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z.object({ coordinates: verticesSchema }).nullish(),
});

export async function* readGeoJsonRows(openText: OpenText): AsyncGenerator<SourceRow> {
  const features: AsyncIterable<{ key: number; value: unknown }> = Readable.from(openText())
    .compose<Readable>(Parser.parser({ streamValues: false }))
    .compose<Readable>(Pick.pick({ filter: 'features' }))
    .compose<Readable>(StreamArray.streamArray());
  try {
    for await (const { key, value } of features) {
      yield convertFeature(key + 1, value);
    }
  } catch (error) {
    // Errors of the file system and the text decoder have a code; syntax errors have none.
    const { code, message } = error as NodeJS.ErrnoException;
    throw code ? error : new Error(`the file is not a valid GeoJSON FeatureCollection (${message})`);
  }
}

function convertFeature(rowNumber: number, value: unknown): SourceRow {
  const values = new Map<string, string>();
  const { data: feature } = featureSchema.safeParse(value);
  if (!feature) {
    return { rowNumber, values, error: 'expected a feature with numeric geometry.coordinates' };
  }
  for (const [column, property] of Object.entries(feature.properties ?? {})) {
    values.set(column, typeof property === 'object' ? '' : String(property));
  }
  setPosition(values, feature.geometry?.coordinates ?? []);
  return { rowNumber, values };
}
