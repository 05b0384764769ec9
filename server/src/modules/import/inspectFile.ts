import { describeMissingColumns, listMissingFields } from './columns.js';
import { ImportError } from './importError.js';
import { readRows, type SourceFile } from './readers/readRows.js';

/** Reads the whole file once, so that a broken file is refused before any place is written. */
export async function inspectFile(file: SourceFile): Promise<{ rowCount: number; columnNames: string[] }> {
  const columnSet = new Set<string>();
  let rowCount = 0;
  let firstRowError: string | undefined;
  for await (const row of readRows(file)) {
    rowCount += 1;
    firstRowError ??= row.error;
    row.values.forEach((_value, column) => columnSet.add(column));
  }
  if (columnSet.size === 0) {
    throw new ImportError(
      firstRowError ?? 'the file has no CSV rows, GeoJSON features, KML placemarks or GPX waypoints',
    );
  }
  const columnNames = [...columnSet];
  if (listMissingFields(columnNames, file.mapping).length > 0) {
    throw new ImportError(describeMissingColumns(columnNames, file.mapping));
  }
  return { rowCount, columnNames };
}
