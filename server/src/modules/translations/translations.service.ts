import type { Context } from '../../context.js';
import { ApiError } from '../../http/apiError.js';
import type { Language } from '../../i18n/language.js';
import type { Viewer } from '../auth/viewer.js';
import { findSources, type Source } from './sources.repository.js';
import { loadTranslations } from './translationCache.js';
import type { TranslationRow } from './translations.repository.js';
import type { Translation, TranslationBatchQuery, TranslationQuery } from './translations.schemas.js';

async function translateForeignSources(
  context: Context,
  sources: Source[],
  targetLang: Language,
  clientKey: string,
): Promise<TranslationRow[]> {
  const foreignSources = sources.filter(source => source.lang !== targetLang && source.text !== '');
  return foreignSources.length > 0 ? loadTranslations(context, foreignSources, targetLang, clientKey) : [];
}

function toTranslation({ sourceId, lang, text }: Source, rows: TranslationRow[]): Translation {
  const translatedText = rows.find(row => row.sourceId === sourceId)?.text;
  return { sourceId, sourceLang: lang, text: translatedText ?? text, isTranslated: Boolean(translatedText) };
}

export async function getTranslation(
  context: Context,
  viewer: Viewer,
  { sourceId, field, targetLang }: TranslationQuery,
  clientKey: string,
): Promise<Translation> {
  const [source] = await findSources(
    context.database,
    viewer,
    [sourceId],
    field ? [field] : ['body', 'description'],
  );
  if (!source) {
    throw new ApiError('not_found', `sourceId ${sourceId} has no ${field ?? 'text'}`);
  }
  if (!source.isUnlocked) {
    throw new ApiError('pro_required', `sourceId ${sourceId} belongs to a Pro-only place`);
  }
  return toTranslation(source, await translateForeignSources(context, [source], targetLang, clientKey));
}

export async function listTranslations(
  context: Context,
  viewer: Viewer,
  { sourceIds, field, targetLang }: TranslationBatchQuery,
  clientKey: string,
): Promise<{ items: Translation[] }> {
  const listedSources = await findSources(context.database, viewer, sourceIds, [field]);
  const sources = listedSources.filter(source => source.isUnlocked);
  const rows = await translateForeignSources(context, sources, targetLang, clientKey);
  return { items: sources.map(source => toTranslation(source, rows)) };
}
