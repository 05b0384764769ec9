import { eld } from 'eld/extrasmall';
import { languageSchema, type Language } from './language.js';

eld.setLanguageSubset(languageSchema.options);

/** `authorLanguage` is the result for text that is too short for a reliable detection. */
export function detectLanguage(text: string, authorLanguage: Language): Language {
  const detection = eld.detect(text);
  return (detection.isReliable() && languageSchema.safeParse(detection.language).data) || authorLanguage;
}
