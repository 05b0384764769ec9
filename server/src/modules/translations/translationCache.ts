import { setTimeout } from 'node:timers/promises';
import type { Context } from '../../context.js';
import type { Database } from '../../database/database.js';
import type { RateLimit } from '../../http/rateLimiter.js';
import type { Language } from '../../i18n/language.js';
import type { Source } from './sources.repository.js';
import {
  acquireLeases,
  findTranslations,
  saveFailure,
  saveTranslation,
  type TranslationRow,
} from './translations.repository.js';

const POLL_INTERVAL_MS = 200;
const LEASE_MARGIN_MS = 4_000;
const RETRY_DELAY_MS = 60_000;
const UNCACHED_REQUESTS_PER_CLIENT: RateLimit = {
  name: 'uncachedTranslationsPerClient',
  maxCount: 300,
  windowSeconds: 600,
};

async function translateSource(context: Context, source: Source, targetLang: Language): Promise<void> {
  try {
    const text = await context.translator.translateText(source.text, source.lang, targetLang);
    await saveTranslation(context.database, source, targetLang, text);
  } catch (error) {
    context.logger.warn({ err: error, sourceId: source.sourceId, targetLang }, 'Translation failed');
    await saveFailure(context.database, source, targetLang, RETRY_DELAY_MS);
  }
}

/** Polls, because waiting on a lock would hold a connection for as long as the translator takes. */
async function waitForTranslations(
  database: Database,
  sources: Source[],
  targetLang: Language,
): Promise<TranslationRow[]> {
  let rows = await findTranslations(database, sources, targetLang);
  while (rows.some(row => row.isPending)) {
    await setTimeout(POLL_INTERVAL_MS);
    rows = await findTranslations(database, sources, targetLang);
  }
  return rows;
}

/**
 * Reads the translations of `sources`, and creates the missing ones. Of concurrent requests in any
 * process, the one that acquires a text's lease calls the translator and the others wait for its result.
 */
export async function loadTranslations(
  context: Context,
  sources: Source[],
  targetLang: Language,
  clientKey: string,
): Promise<TranslationRow[]> {
  const { database, config, rateLimiter } = context;
  const cachedRows = await findTranslations(database, sources, targetLang);
  if (cachedRows.filter(row => row.text !== null).length === sources.length) {
    return cachedRows;
  }
  await rateLimiter.consumeLimit(UNCACHED_REQUESTS_PER_CLIENT, clientKey);
  const leaseMs = config.TRANSLATION_TIMEOUT_MS + LEASE_MARGIN_MS;
  const leasedSources = await acquireLeases(database, sources, targetLang, leaseMs);
  await Promise.all(leasedSources.map(source => translateSource(context, source, targetLang)));
  return waitForTranslations(database, sources, targetLang);
}
