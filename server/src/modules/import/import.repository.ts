import sql from 'sql-template-tag';
import type { Database } from '../../database/database.js';
import type { PlaceStatus } from '../places/places.schemas.js';
import type { ImportedPlace, ImportOptions } from './import.schemas.js';

/** Serialises the batches of concurrent imports until the commit. */
export async function lockImports(database: Database): Promise<void> {
  await database.queryRows(sql`SELECT pg_advisory_xact_lock(hashtext('import-places'))`);
}

export async function findImportStatuses(
  database: Database,
  importKeys: string[],
): Promise<Map<string, PlaceStatus>> {
  // OFFSET 0 keeps one index lookup per key while the statistics lag behind the growing table.
  const rows = await database.queryRows<{ importKey: string; status: PlaceStatus }>(sql`
    SELECT import_key, status FROM unnest(${importKeys}::text[]) AS batch_key,
      LATERAL (SELECT import_key, status FROM place WHERE import_key = batch_key OFFSET 0) AS place`);
  return new Map(rows.map(row => [row.importKey, row.status]));
}

export async function insertImportedPlaces(
  database: Database,
  places: ImportedPlace[],
  options: ImportOptions,
): Promise<void> {
  await database.queryRows(sql`
    INSERT INTO place (
      import_key, name, lat, lng, country_code, category_id, condition, description, description_lang,
      history, history_lang, year_abandoned, source_credit, pro_only, status, reviewed_at)
    SELECT *, ${options.sourceCredit}, ${options.isProOnly},
      ${options.shouldApprove ? 'approved' : 'pending'}, CASE WHEN ${options.shouldApprove} THEN now() END
    FROM json_to_recordset(${JSON.stringify(places)}) AS (
      "importKey" text, name text, lat float8, lng float8, "countryCode" text, "categoryId" text, condition text,
      description text, "descriptionLang" text, history text, "historyLang" text, "yearAbandoned" integer)`);
}

export async function approveImportedPlaces(database: Database, importKeys: string[]): Promise<void> {
  await database.queryRows(sql`
    UPDATE place SET status = 'approved', reviewed_at = now(), updated_at = now(), version = version + 1
    WHERE import_key = ANY(${importKeys}) AND status = 'pending'`);
}
