import { createHash } from 'node:crypto';
import { z } from 'zod';
import { detectLanguage } from '../../i18n/detectLanguage.js';
import { getCountryCode } from '../places/countryCode.js';
import { categoryIdSchema, conditionSchema, latSchema, lngSchema } from '../places/places.schemas.js';
import { placeInputSchema } from '../submissions/submissions.schemas.js';
import { IMPORT_FIELDS, type ColumnMapping, type ImportField } from './columns.js';
import type { ImportedPlace, ImportOptions } from './import.schemas.js';
import { normalizeText, parseCoordinate, parseYear } from './parseValues.js';
import type { SourceRow } from './readers/sourceRow.js';

type FieldTexts = Record<ImportField, string>;

export type ParsedRow = { place: ImportedPlace; warnings: string[] } | { skipCause: string };

const MAX_QUOTED_LENGTH = 60;
const KEY_DECIMAL_COUNT = 5;

const placeFields = placeInputSchema.shape;
// Unlike a submission, an imported place may have a short description or none.
const textSchema = placeFields.history.unwrap().unwrap();

const requiredFieldsSchema = z.object({
  name: placeFields.name,
  lat: latSchema,
  lng: lngSchema,
  description: textSchema,
  history: textSchema,
});

const EXPECTED_VALUES: Record<ImportField, string> = {
  name: `${placeFields.name.minLength} to ${placeFields.name.maxLength} characters`,
  lat: 'decimal degrees from -90 to 90',
  lng: 'decimal degrees from -180 to 180',
  description: `at most ${textSchema.maxLength} characters`,
  history: `at most ${textSchema.maxLength} characters`,
  yearAbandoned: 'a past year of three or four digits, or a date with one',
  condition: conditionSchema.options.join(', '),
  categoryId: categoryIdSchema.options.join(', '),
};

/** An unusable name, position or text skips the row. An unusable optional value only gives a warning. */
export function parsePlace(row: SourceRow, columns: ColumnMapping, options: ImportOptions): ParsedRow {
  const texts = getFieldTexts(row, columns);
  const { data: fields, error } = requiredFieldsSchema.safeParse({
    ...texts,
    name: texts.name.replace(/\s+/g, ' '),
    lat: parseCoordinate(texts.lat, 'lat'),
    lng: parseCoordinate(texts.lng, 'lng'),
  });
  if (error) {
    return {
      skipCause: error.issues.map(issue => describeValue(texts, issue.path[0] as ImportField)).join('; '),
    };
  }
  if (fields.lat === 0 && fields.lng === 0) {
    return { skipCause: 'lat and lng are 0, which stands for an unknown position' };
  }

  const optionalFields = {
    yearAbandoned: placeFields.yearAbandoned.safeParse(parseYear(texts.yearAbandoned)).data,
    condition: conditionSchema.safeParse(texts.condition.toLowerCase()).data,
    categoryId: categoryIdSchema.safeParse(texts.categoryId.toLowerCase()).data,
  };
  const warnings = (['yearAbandoned', 'condition', 'categoryId'] as const)
    .filter(field => texts[field] && !optionalFields[field])
    .map(field => describeValue(texts, field));
  const place: ImportedPlace = {
    ...fields,
    importKey: getImportKey(fields),
    countryCode: getCountryCode(fields),
    categoryId: optionalFields.categoryId ?? options.categoryId,
    condition: optionalFields.condition ?? options.condition,
    yearAbandoned: optionalFields.yearAbandoned ?? null,
    descriptionLang: detectLanguage(fields.description, options.language),
    history: fields.history || null,
    historyLang: fields.history ? detectLanguage(fields.history, options.language) : null,
  };
  return { place, warnings };
}

function getFieldTexts(row: SourceRow, columns: ColumnMapping): FieldTexts {
  const entries = IMPORT_FIELDS.map(field => {
    const column = columns[field];
    return [field, normalizeText((column && row.values.get(column)) ?? '')];
  });
  return Object.fromEntries(entries);
}

function describeValue(texts: FieldTexts, field: ImportField): string {
  const text = texts[field];
  const excerpt = text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
  return text
    ? `${field} is ${JSON.stringify(excerpt)}, expected ${EXPECTED_VALUES[field]}`
    : `${field} is empty`;
}

function getImportKey({ name, lat, lng }: { name: string; lat: number; lng: number }): string {
  const parts = [name.toLowerCase(), lat.toFixed(KEY_DECIMAL_COUNT), lng.toFixed(KEY_DECIMAL_COUNT)];
  return createHash('sha256').update(parts.join()).digest().toString('base64url', 0, 16);
}
