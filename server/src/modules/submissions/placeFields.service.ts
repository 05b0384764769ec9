import type { Database } from '../../database/database.js';
import { createFieldError } from '../../http/apiError.js';
import { detectLanguage } from '../../i18n/detectLanguage.js';
import type { Language } from '../../i18n/language.js';
import { getCountryCode } from '../places/countryCode.js';
import {
  getPlaceState,
  updatePlaceFields,
  type DerivedColumns,
  type PlaceState,
} from './placeFields.repository.js';
import type { PlaceChanges } from './submissions.schemas.js';

export interface PlaceChangeRequest {
  placeId: string;
  version: number;
  changes: PlaceChanges & { proOnly?: boolean };
  authorLanguage: Language;
}

/** Returns `fields` with the country and the languages that follow from them. An empty history is null. */
export function addDerivedColumns<Fields extends PlaceChanges & { lat: number; lng: number }>(
  fields: Fields,
  authorLanguage: Language,
): Fields & DerivedColumns {
  const { description, history } = fields;
  return {
    ...fields,
    countryCode: getCountryCode(fields),
    ...(description && { descriptionLang: detectLanguage(description, authorLanguage) }),
    ...(history && { historyLang: detectLanguage(history, authorLanguage) }),
    ...((history === '' || history === null) && { history: null, historyLang: null }),
  };
}

export async function requirePlaceVersion(
  database: Database,
  placeId: string,
  version: number,
): Promise<PlaceState> {
  const state = await getPlaceState(database, placeId);
  if (state.version !== version) {
    throw createFieldError('version', `is ${version}, expected ${state.version}`, 'conflict');
  }
  return state;
}

/** The caller holds the lock on the place. Returns its state before the change. */
export async function changePlaceFields(
  database: Database,
  request: PlaceChangeRequest,
): Promise<PlaceState> {
  const { placeId, version, changes, authorLanguage } = request;
  const state = await requirePlaceVersion(database, placeId, version);
  const fields = { ...changes, lat: changes.lat ?? state.lat, lng: changes.lng ?? state.lng };
  await updatePlaceFields(database, placeId, addDerivedColumns(fields, authorLanguage));
  return state;
}
