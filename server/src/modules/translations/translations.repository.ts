import sql, { join, type Sql } from 'sql-template-tag';
import type { Database } from '../../database/database.js';
import type { Language } from '../../i18n/language.js';
import type { Source } from './sources.repository.js';

export interface TranslationRow {
  sourceId: string;
  text: string | null;
  /** A request is calling the translator. */
  isPending: boolean;
}

function selectKeys(sources: Source[], targetLang: Language): Sql {
  const keys = sources.map(
    ({ sourceId, field, contentHash }) => sql`(${sourceId}::uuid, ${field}, ${contentHash}, ${targetLang})`,
  );
  return sql`VALUES ${join(keys)}`;
}

function hasKey(sources: Source[], targetLang: Language): Sql {
  return sql`(source_id, field, content_hash, target_lang) IN (${selectKeys(sources, targetLang)})`;
}

function getLeaseEnd(durationMs: number): Sql {
  return sql`now() + ${durationMs} * interval '1 millisecond'`;
}

export function findTranslations(
  database: Database,
  sources: Source[],
  targetLang: Language,
): Promise<TranslationRow[]> {
  return database.queryRows(sql`
    SELECT source_id, text, status = 'pending' AND lease_expires_at > now() AS is_pending
    FROM translation WHERE ${hasKey(sources, targetLang)}`);
}

/** Returns the sources that the caller must translate: those with no translation and no running lease. */
export async function acquireLeases(
  database: Database,
  sources: Source[],
  targetLang: Language,
  leaseMs: number,
): Promise<Source[]> {
  // The order prevents a deadlock between overlapping batches.
  const rows = await database.queryRows<{ sourceId: string }>(sql`
    INSERT INTO translation (source_id, field, content_hash, target_lang, lease_expires_at)
    SELECT *, ${getLeaseEnd(leaseMs)} FROM (${selectKeys(sources, targetLang)}) key ORDER BY 1
    ON CONFLICT (source_id, field, content_hash, target_lang) DO UPDATE
    SET status = 'pending', lease_expires_at = excluded.lease_expires_at
    WHERE translation.status <> 'translated' AND translation.lease_expires_at <= now()
    RETURNING source_id`);
  return sources.filter(source => rows.some(row => row.sourceId === source.sourceId));
}

export async function saveTranslation(
  database: Database,
  source: Source,
  targetLang: Language,
  text: string,
): Promise<void> {
  await database.queryRows(
    sql`UPDATE translation SET status = 'translated', text = ${text} WHERE ${hasKey([source], targetLang)}`,
  );
}

export async function saveFailure(
  database: Database,
  source: Source,
  targetLang: Language,
  retryDelayMs: number,
): Promise<void> {
  await database.queryRows(sql`
    UPDATE translation SET status = 'failed', lease_expires_at = ${getLeaseEnd(retryDelayMs)}
    WHERE ${hasKey([source], targetLang)} AND status = 'pending'`);
}

export async function deleteTranslations(database: Database, sourceIds: string[]): Promise<void> {
  await database.queryRows(sql`DELETE FROM translation WHERE source_id = ANY(${sourceIds})`);
}
