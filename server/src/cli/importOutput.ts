import type { ImportOptions } from '../modules/import/import.schemas.js';
import type { ImportListener, ImportSummary, RowResult } from '../modules/import/import.service.js';

/** Prints the report to standard output, and the columns and the progress to standard error. */
export function createImportPrinter(isVerbose: boolean): ImportListener {
  return {
    onStart(columns) {
      const pairs = Object.entries(columns).map(([field, column]) => `${field}=${JSON.stringify(column)}`);
      console.error(`Columns: ${pairs.join(', ')}`);
    },
    onBatch(results, { readCount, rowCount }) {
      results.forEach(result => printRow(result, isVerbose));
      console.error(`${readCount} of ${rowCount} rows (${Math.floor((100 * readCount) / rowCount)}%)`);
    },
  };
}

function printRow({ rowNumber, outcome, messages, place }: RowResult, isVerbose: boolean): void {
  for (const message of messages) {
    console.log(`Row ${rowNumber} ${outcome === 'skipped' ? 'skipped' : 'value ignored'}: ${message}`);
  }
  if (isVerbose && place) {
    console.log(JSON.stringify({ ...place, importKey: undefined }));
  }
}

export function formatImportSummary(summary: ImportSummary, options: ImportOptions): string {
  const counts = [
    `${summary.imported} imported (${options.shouldApprove ? 'approved' : 'waiting for review'})`,
    summary.approved > 0 && `${summary.approved} approved from an earlier import`,
    `${summary.skipped} skipped`,
    options.conditions.length > 0 && `${summary.filtered} excluded by --where`,
  ];
  return `${options.isDryRun ? 'Dry run, nothing written' : 'Done'}: ${counts.filter(Boolean).join(', ')}`;
}
