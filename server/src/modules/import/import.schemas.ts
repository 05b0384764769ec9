import { z } from 'zod';
import { createTextSchema } from '../../http/schemas.js';
import type { Language } from '../../i18n/language.js';
import type { CategoryId, Condition } from '../places/places.schemas.js';
import { IMPORT_FIELDS } from './columns.js';
import type { SourceFile } from './readers/readRows.js';
import type { RowCondition } from './rowFilter.js';

export const sourceCreditSchema = createTextSchema(1, 200);

/** `field=column` */
export const mappingEntrySchema = z
  .string()
  .regex(/^\w+=./, 'expected field=column')
  .transform(text => text.split(/[=](.*)/s, 2))
  .pipe(z.tuple([z.enum(IMPORT_FIELDS), z.string()]));

/** `column=value` or `column!=value`, with `|` between alternative values. */
export const rowConditionSchema = z
  .string()
  .regex(/^[^=!][^=]*=/, 'expected column=value or column!=value')
  .transform((text): RowCondition => {
    const [column = '', operator, values = ''] = text.split(/(!?=)(.*)/s);
    return { column, isNegated: operator === '!=', values: values.split('|') };
  });

export interface ImportOptions extends SourceFile {
  conditions: RowCondition[];
  sourceCredit: string;
  /** For rows without a category of their own, like `condition` and `language`. */
  categoryId: CategoryId;
  condition: Condition;
  language: Language;
  isProOnly: boolean;
  shouldApprove: boolean;
  isDryRun: boolean;
}

export interface ImportedPlace {
  importKey: string;
  name: string;
  lat: number;
  lng: number;
  countryCode: string | null;
  categoryId: CategoryId;
  condition: Condition;
  description: string;
  descriptionLang: Language;
  history: string | null;
  historyLang: Language | null;
  yearAbandoned: number | null;
}
