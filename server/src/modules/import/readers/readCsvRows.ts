import { Readable } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { describeMissingColumns, listMissingFields, type ColumnMapping } from '../columns.js';
import { ImportError } from '../importError.js';
import type { OpenText, SourceRow } from './sourceRow.js';

interface CsvHeader {
  delimiter: string;
  rowNumber: number;
  columns: string[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 30;
const MAX_ROW_LENGTH = 1_000_000;

export async function* readCsvRows(openText: OpenText, mapping: ColumnMapping): AsyncGenerator<SourceRow> {
  const header = await findHeader(openText, mapping);
  for await (const [rowNumber, cells] of readCells(openText, header.delimiter)) {
    if (rowNumber <= header.rowNumber || cells.every(cell => cell.trim() === '')) {
      continue;
    }
    const values = new Map(header.columns.map((column, index) => [column, cells[index] ?? '']));
    const error =
      cells.length > header.columns.length
        ? `has ${cells.length} cells, the header has ${header.columns.length}; quote values that contain "${header.delimiter}"`
        : undefined;
    yield { rowNumber, values, error };
  }
}

/** The header is the first row that has the required columns, which also identifies the delimiter. */
async function findHeader(openText: OpenText, mapping: ColumnMapping): Promise<CsvHeader> {
  const candidates: CsvHeader[] = [];
  let syntaxError: CsvError | undefined;
  for (const delimiter of DELIMITERS) {
    try {
      for await (const [rowNumber, cells] of readCells(openText, delimiter, MAX_HEADER_ROW_NUMBER)) {
        const candidate = { delimiter, rowNumber, columns: renameRepeatedColumns(cells) };
        if (listMissingFields(candidate.columns, mapping).length === 0) {
          return candidate;
        }
        candidates.push(candidate);
      }
    } catch (error) {
      // Quoted values are a syntax error under every delimiter but the file's own.
      if (!(error instanceof CsvError)) {
        throw error;
      }
      syntaxError ??= error;
    }
  }
  const [widest] = candidates.sort((a, b) => b.columns.length - a.columns.length);
  if (!widest) {
    throw syntaxError ?? new ImportError('the file is empty');
  }
  throw new ImportError(describeMissingColumns(widest.columns, mapping));
}

async function* readCells(
  openText: OpenText,
  delimiter: string,
  maxRowCount?: number,
): AsyncGenerator<[rowNumber: number, cells: string[]]> {
  const rows: AsyncIterable<string[]> = Readable.from(openText()).compose<Readable>(
    parse({
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      max_record_size: MAX_ROW_LENGTH,
    }),
  );
  let rowNumber = 0;
  for await (const cells of rows) {
    rowNumber += 1;
    yield [rowNumber, cells];
    if (rowNumber === maxRowCount) {
      return;
    }
  }
}

function renameRepeatedColumns(cells: string[]): string[] {
  return cells.map((cell, index) => (cells.indexOf(cell) < index ? `${cell} ${index + 1}` : cell).trim());
}
