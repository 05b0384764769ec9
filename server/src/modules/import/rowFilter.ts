import { findColumn } from './columns.js';
import { ImportError } from './importError.js';
import type { SourceRow } from './readers/sourceRow.js';

export interface RowCondition {
  column: string;
  isNegated: boolean;
  values: string[];
}

/** Returns a predicate that accepts the rows that meet all `conditions`, ignoring letter case. */
export function createRowFilter(columns: string[], conditions: RowCondition[]): (row: SourceRow) => boolean {
  const predicates = conditions.map(condition => {
    const column = findColumn(columns, condition.column);
    if (!column) {
      throw new ImportError(`--where column "${condition.column}" is not among ${JSON.stringify(columns)}`);
    }
    const values = new Set(condition.values.map(normalizeValue));
    return (row: SourceRow) =>
      values.has(normalizeValue(row.values.get(column) ?? '')) !== condition.isNegated;
  });
  return row => predicates.every(predicate => predicate(row));
}

function normalizeValue(value: string): string {
  return value.normalize().trim().toLowerCase();
}
