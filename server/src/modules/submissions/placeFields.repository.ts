import sql from 'sql-template-tag';
import { createAssignments } from '../../database/assignments.js';
import { queryOneRow, type Database } from '../../database/database.js';
import type { Language } from '../../i18n/language.js';
import type { PlaceChanges, PlaceInput } from './submissions.schemas.js';

export interface DerivedColumns {
  countryCode?: string | null;
  descriptionLang?: Language;
  historyLang?: Language | null;
}

export interface PlaceState {
  version: number;
  lat: number;
  lng: number;
}

export function getPlaceState(database: Database, placeId: string): Promise<PlaceState> {
  return queryOneRow(database, sql`SELECT version, lat, lng FROM place WHERE id = ${placeId}`);
}

export function insertPlace(
  database: Database,
  userId: string,
  place: Omit<PlaceInput, 'photos'> & DerivedColumns,
): Promise<{ id: string }> {
  return queryOneRow(
    database,
    sql`
      INSERT INTO place (submitted_by, name, category_id, condition, lat, lng, country_code,
        description, description_lang, history, history_lang, year_abandoned)
      VALUES (${userId}, ${place.name}, ${place.categoryId}, ${place.condition}, ${place.lat}, ${place.lng},
        ${place.countryCode}, ${place.description}, ${place.descriptionLang}, ${place.history},
        ${place.historyLang}, ${place.yearAbandoned})
      RETURNING id`,
  );
}

/** Also increments `version`. */
export async function updatePlaceFields(
  database: Database,
  placeId: string,
  columns: PlaceChanges & DerivedColumns & { proOnly?: boolean },
): Promise<void> {
  await database.queryRows(sql`
    UPDATE place SET ${createAssignments({ ...columns, updatedAt: new Date() })}, version = version + 1
    WHERE id = ${placeId}`);
}
