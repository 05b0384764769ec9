import type { Database } from '../../database/database.js';
import { resolveColumns, type ColumnMapping } from './columns.js';
import {
  approveImportedPlaces,
  findImportStatuses,
  insertImportedPlaces,
  lockImports,
} from './import.repository.js';
import type { ImportedPlace, ImportOptions } from './import.schemas.js';
import { inspectFile } from './inspectFile.js';
import { parsePlace } from './parsePlace.js';
import { readRows } from './readers/readRows.js';
import type { SourceRow } from './readers/sourceRow.js';
import { createRowFilter } from './rowFilter.js';

/** `approved` is a place of an earlier import that was still pending. */
export type RowOutcome = 'imported' | 'approved' | 'skipped' | 'filtered';
export type ImportSummary = Record<RowOutcome, number>;

export interface RowResult {
  rowNumber: number;
  outcome: RowOutcome;
  /** The cause of a skip, or the values that an imported row lost. */
  messages: string[];
  place?: ImportedPlace;
}

export interface ImportListener {
  onStart(columns: ColumnMapping): void;
  onBatch(results: RowResult[], progress: { readCount: number; rowCount: number }): void;
}

const BATCH_SIZE = 1000;

/** Commits batch by batch. Running it again after an interruption imports the rest. */
export async function importPlaces(
  database: Database,
  options: ImportOptions,
  listener: ImportListener,
): Promise<ImportSummary> {
  const { rowCount, columnNames } = await inspectFile(options);
  const columns = resolveColumns(columnNames, options.mapping);
  const checkRow = createRowChecker(columnNames, columns, options);
  const summary: ImportSummary = { imported: 0, approved: 0, skipped: 0, filtered: 0 };
  let readCount = 0;

  listener.onStart(columns);
  for await (const rows of readBatches(options)) {
    const results = await saveBatch(database, rows.map(checkRow), options);
    results.forEach(result => (summary[result.outcome] += 1));
    readCount += rows.length;
    listener.onBatch(results, { readCount, rowCount });
  }
  return summary;
}

async function* readBatches(options: ImportOptions): AsyncGenerator<SourceRow[]> {
  const rows: SourceRow[] = [];
  for await (const row of readRows(options)) {
    if (rows.length === BATCH_SIZE) {
      yield rows.splice(0);
    }
    rows.push(row);
  }
  yield rows;
}

function createRowChecker(
  columnNames: string[],
  columns: ColumnMapping,
  options: ImportOptions,
): (row: SourceRow) => RowResult {
  const isIncluded = createRowFilter(columnNames, options.conditions);
  const rowNumbersByKey = new Map<string, number>();
  return row => {
    const { rowNumber } = row;
    if (row.error) {
      return skipRow(rowNumber, row.error);
    }
    if (!isIncluded(row)) {
      return { rowNumber, outcome: 'filtered', messages: [] };
    }
    const parsedRow = parsePlace(row, columns, options);
    if ('skipCause' in parsedRow) {
      return skipRow(rowNumber, parsedRow.skipCause);
    }
    const firstRowNumber = rowNumbersByKey.get(parsedRow.place.importKey);
    if (firstRowNumber) {
      return skipRow(rowNumber, `has the name and position of row ${firstRowNumber}`);
    }
    rowNumbersByKey.set(parsedRow.place.importKey, rowNumber);
    return { rowNumber, outcome: 'imported', messages: parsedRow.warnings, place: parsedRow.place };
  };
}

/** Corrects the outcome of the rows that an earlier import stored, and writes the others. */
function saveBatch(
  database: Database,
  checkedRows: RowResult[],
  options: ImportOptions,
): Promise<RowResult[]> {
  return database.runTransaction(async transaction => {
    await lockImports(transaction);
    const statuses = await findImportStatuses(transaction, selectPlaces(checkedRows, 'imported').map(getKey));
    const results = checkedRows.map((row): RowResult => {
      const status = row.place && statuses.get(row.place.importKey);
      if (status === 'pending' && options.shouldApprove) {
        return { ...row, outcome: 'approved', messages: [] };
      }
      return status ? skipRow(row.rowNumber, `was already imported and is ${status}`) : row;
    });
    if (!options.isDryRun) {
      await approveImportedPlaces(transaction, selectPlaces(results, 'approved').map(getKey));
      await insertImportedPlaces(transaction, selectPlaces(results, 'imported'), options);
    }
    return results;
  });
}

function skipRow(rowNumber: number, cause: string): RowResult {
  return { rowNumber, outcome: 'skipped', messages: [cause] };
}

function selectPlaces(results: RowResult[], outcome: RowOutcome): ImportedPlace[] {
  return results.flatMap(result => (result.outcome === outcome && result.place) || []);
}

function getKey(place: ImportedPlace): string {
  return place.importKey;
}
