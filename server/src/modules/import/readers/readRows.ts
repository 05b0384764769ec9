import { createReadStream } from 'node:fs';
import { extname } from 'node:path';
import type { ColumnMapping } from '../columns.js';
import { ImportError } from '../importError.js';
import { readCsvRows } from './readCsvRows.js';
import { readGeoJsonRows } from './readGeoJsonRows.js';
import { readGpxRows } from './readGpxRows.js';
import { readKmlRows } from './readKmlRows.js';
import type { OpenText, SourceRow } from './sourceRow.js';

export interface SourceFile {
  filePath: string;
  encoding: string;
  mapping: ColumnMapping;
}

const READERS: Record<string, (openText: OpenText, mapping: ColumnMapping) => AsyncIterable<SourceRow>> = {
  '.csv': readCsvRows,
  '.tsv': readCsvRows,
  '.txt': readCsvRows,
  '.geojson': readGeoJsonRows,
  '.json': readGeoJsonRows,
  '.kml': readKmlRows,
  '.gpx': readGpxRows,
};

export async function* readRows({ filePath, encoding, mapping }: SourceFile): AsyncGenerator<SourceRow> {
  const extension = extname(filePath).toLowerCase();
  const readFormat = READERS[extension];
  if (!readFormat) {
    throw new ImportError(
      `the file extension is "${extension}", expected ${Object.keys(READERS).join(', ')}`,
    );
  }
  try {
    yield* readFormat(() => readText(filePath, encoding), mapping);
  } catch (error) {
    throw new ImportError(describeReadError(error as NodeJS.ErrnoException, encoding), { cause: error });
  }
}

async function* readText(filePath: string, encoding: string): AsyncGenerator<string> {
  const decoder = new TextDecoder(encoding, { fatal: true });
  for await (const chunk of createReadStream(filePath)) {
    yield decoder.decode(chunk, { stream: true });
  }
  yield decoder.decode();
}

function describeReadError(error: NodeJS.ErrnoException, encoding: string): string {
  return error.code === 'ERR_ENCODING_INVALID_ENCODED_DATA'
    ? `the file is not ${encoding} text; save it as UTF-8, or pass --encoding windows-1252 or --encoding utf-16le`
    : error.message;
}
