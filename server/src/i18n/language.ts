import { z } from 'zod';

export const languageSchema = z
  .enum(['en', 'de', 'fr', 'es', 'it', 'pt', 'nl', 'pl', 'cs', 'ru', 'ja'])
  .meta({ id: 'Language' });

export type Language = z.infer<typeof languageSchema>;
