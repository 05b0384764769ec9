import type { Translator } from '../src/adapters/translator.js';
import { SEED_THREADS, type SeedComment, type SeedThread } from './seed/data/comments.js';
import { FRENCH_PLACE } from './seed/data/frenchPlace.js';

const threads: SeedThread[] = Object.values(SEED_THREADS);
const knownTexts: SeedComment['texts'][] = [
  ...threads.flatMap(thread => [thread, ...(thread.replies ?? [])]).map(comment => comment.texts),
  FRENCH_PLACE.description,
  FRENCH_PLACE.history,
];

/** Knows the seed's texts and fails on others, which shows the app's real failure state. */
export const fakeTranslator: Translator = {
  async translateText(text, sourceLang, targetLang) {
    const translation = knownTexts.find(texts => texts[sourceLang] === text)?.[targetLang];
    if (!translation) {
      throw new Error(`The seed has no translation of this text from ${sourceLang} to ${targetLang}`);
    }
    return translation;
  },
};
