import { z } from 'zod';
import type { Config } from '../config.js';
import type { Language } from '../i18n/language.js';

export interface Translator {
  /** Rejects on any failure, and within `TRANSLATION_TIMEOUT_MS`. */
  translateText(text: string, sourceLang: Language, targetLang: Language): Promise<string>;
}

const responseSchema = z.object({ translatedText: z.string().trim().min(1) });

export function createLibreTranslator(config: Config): Translator {
  return {
    async translateText(text, sourceLang, targetLang) {
      if (!config.TRANSLATION_URL) {
        throw new Error('TRANSLATION_URL is not set');
      }
      const response = await fetch(`${config.TRANSLATION_URL}/translate`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({
          q: text,
          source: sourceLang,
          target: targetLang,
          format: 'text',
          api_key: config.TRANSLATION_API_KEY,
        }),
        signal: AbortSignal.timeout(config.TRANSLATION_TIMEOUT_MS),
      });
      if (!response.ok) {
        throw new Error(`LibreTranslate returned status ${response.status}: ${await response.text()}`);
      }
      return responseSchema.parse(await response.json()).translatedText;
    },
  };
}
