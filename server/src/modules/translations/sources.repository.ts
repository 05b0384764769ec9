import sql from 'sql-template-tag';
import type { Database } from '../../database/database.js';
import type { Language } from '../../i18n/language.js';
import type { Viewer } from '../auth/viewer.js';
import { isCommentReadable } from '../comments/comments.repository.js';
import { isPlaceListed, isPlaceUnlocked } from '../visibility/visibility.repository.js';
import type { TranslatedField } from './translations.schemas.js';

export interface Source {
  sourceId: string;
  field: TranslatedField;
  contentHash: string;
  text: string;
  lang: Language;
  isUnlocked: boolean;
}

/** Returns the texts whose existence `viewer` may know. */
export function findSources(
  database: Database,
  viewer: Viewer,
  sourceIds: string[],
  fields: TranslatedField[],
): Promise<Source[]> {
  return database.queryRows(sql`
    SELECT source_id, field, text, lang, encode(sha256(convert_to(text, 'UTF8')), 'base64') AS content_hash,
      ${isPlaceUnlocked(viewer)} AS is_unlocked
    FROM (
      SELECT id AS source_id, place_id, 'body' AS field, body AS text, lang FROM comment
      WHERE id = ANY(${sourceIds}) AND ${isCommentReadable(viewer)}
      UNION ALL
      SELECT id, id, 'description', description, description_lang FROM place WHERE id = ANY(${sourceIds})
      UNION ALL
      SELECT id, id, 'history', history, coalesce(history_lang, description_lang) FROM place
      WHERE id = ANY(${sourceIds})
    ) source
    JOIN place ON place.id = source.place_id
    WHERE field = ANY(${fields}) AND text IS NOT NULL AND ${isPlaceListed(viewer)}`);
}
