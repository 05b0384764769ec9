/** One CSV row, GeoJSON feature, KML placemark or GPX waypoint. */
export interface SourceRow {
  rowNumber: number;
  /** Keyed by the column name as the file spells it. */
  values: Map<string, string>;
  /** Set when the row is malformed and `values` cannot be trusted. */
  error?: string;
}

/** Opens the file's decoded text from its start. */
export type OpenText = () => AsyncIterable<string>;
