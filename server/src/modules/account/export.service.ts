import type { Context } from '../../context.js';
import type { RateLimit } from '../../http/rateLimiter.js';
import { MINUTE_SECONDS } from '../../utils/duration.js';
import type { Member } from '../auth/viewer.js';
import { getMediaUrl } from '../media/mediaUrls.js';
import { getListedPlacesById } from '../visibility/visibility.service.js';
import type { DataExport } from './account.schemas.js';
import { findExportRows, type ExportRow } from './export.repository.js';
import { EXPORT_SECTIONS } from './exportSections.js';

export const MAX_SECTION_ROW_COUNT = 20_000;
const EXPORTS: RateLimit = { name: 'exports', maxCount: 3, windowSeconds: 15 * MINUTE_SECONDS };

/** Adds `url` to a row with a `mediaId`, and `placeName` to a row whose place `member` may see. */
async function resolveReferences(context: Context, member: Member, rows: ExportRow[]): Promise<ExportRow[]> {
  const placeIds = [...new Set(rows.flatMap(row => row.placeId ?? []))];
  const placesById = await getListedPlacesById(context, member, placeIds);
  return rows.map(row => {
    const place = row.placeId ? placesById.get(row.placeId) : undefined;
    return {
      ...row,
      placeName: place?.locked === false ? place.name : undefined,
      url: row.mediaId ? getMediaUrl(context.config, row.mediaId, 'display') : undefined,
    };
  });
}

export async function exportData(context: Context, member: Member): Promise<DataExport> {
  await context.rateLimiter.consumeLimit(EXPORTS, member.userId);
  const dataExport: DataExport = {
    exportedAt: new Date().toISOString(),
    truncatedSections: [],
    sections: {},
  };
  for (const [key, section] of Object.entries(EXPORT_SECTIONS)) {
    const rows = await findExportRows(context.database, section, member.userId, MAX_SECTION_ROW_COUNT + 1);
    if (rows.length > MAX_SECTION_ROW_COUNT) {
      dataExport.truncatedSections.push(key);
    }
    dataExport.sections[key] = await resolveReferences(context, member, rows.slice(0, MAX_SECTION_ROW_COUNT));
  }
  return dataExport;
}
