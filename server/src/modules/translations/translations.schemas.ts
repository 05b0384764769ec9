import { z } from 'zod';
import { idSchema } from '../../http/schemas.js';
import { languageSchema } from '../../i18n/language.js';

const MAX_BATCH_SIZE = 20;

const fieldSchema = z.enum(['body', 'description', 'history']).meta({ id: 'TranslatedField' });

export const translationQuerySchema = z.object({
  sourceId: idSchema.describe('A comment or a place'),
  targetLang: languageSchema,
  field: fieldSchema.optional().describe("Defaults to a comment's body or a place's description"),
});

export const translationBatchQuerySchema = z.object({
  sourceIds: z
    .string()
    .transform(text => text.split(','))
    .pipe(z.array(idSchema).max(MAX_BATCH_SIZE))
    .describe(`Up to ${MAX_BATCH_SIZE} comma-separated ids`),
  targetLang: languageSchema,
  field: fieldSchema,
});

export const translationSchema = z
  .object({
    sourceId: idSchema,
    sourceLang: languageSchema,
    text: z.string().describe('The original unless isTranslated'),
    isTranslated: z.boolean(),
  })
  .meta({ id: 'Translation' });

export const translationBatchSchema = z.object({ items: z.array(translationSchema) });

export type TranslatedField = z.infer<typeof fieldSchema>;
export type TranslationQuery = z.infer<typeof translationQuerySchema>;
export type TranslationBatchQuery = z.infer<typeof translationBatchQuerySchema>;
export type Translation = z.infer<typeof translationSchema>;
