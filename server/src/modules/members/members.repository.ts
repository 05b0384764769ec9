import sql from 'sql-template-tag';
import { queryOneRow, type Database } from '../../database/database.js';
import { selectNewestFirst, type TimeRange } from '../../database/keyset.js';
import type { Viewer } from '../auth/viewer.js';
import { selectMediaJson } from '../media/mediaReference.repository.js';
import type { MediaRow } from '../media/mediaUrls.js';
import { isAuthorUnblocked, isPlaceUnlocked } from '../visibility/visibility.repository.js';
import type { MemberPhoto, MemberProfile } from './members.schemas.js';

interface MemberPhotoRow extends Pick<MemberPhoto, 'id' | 'placeId' | 'placeName' | 'takenYear'> {
  media: MediaRow;
  approvedAt: string;
}

export function countContributions(
  database: Database,
  userId: string,
): Promise<Pick<MemberProfile, 'placeCount' | 'photoCount'>> {
  return queryOneRow(
    database,
    sql`
      SELECT (SELECT count(*) FROM place WHERE submitted_by = ${userId} AND status = 'approved') AS place_count,
        (SELECT count(*) FROM photo WHERE user_id = ${userId} AND status = 'approved') AS photo_count`,
  );
}

export function findMemberPlaces(
  database: Database,
  viewer: Viewer,
  userId: string,
  range: TimeRange,
): Promise<{ id: string; createdAt: string }[]> {
  return database.queryRows(sql`
    SELECT id, created_at FROM place
    WHERE submitted_by = ${userId} AND status = 'approved' AND ${isAuthorUnblocked(viewer, sql`${userId}`)}
      ${selectNewestFirst(range)}`);
}

export function findMemberPhotos(
  database: Database,
  viewer: Viewer,
  userId: string,
  range: TimeRange,
): Promise<MemberPhotoRow[]> {
  return database.queryRows(sql`
    SELECT photo.id, place_id, place.name AS place_name, taken_year, approved_at,
      ${selectMediaJson(sql`photo.media_id`)} AS media
    FROM photo JOIN place ON place.id = place_id
    WHERE photo.user_id = ${userId} AND photo.status = 'approved' AND place.status = 'approved'
      AND ${isPlaceUnlocked(viewer)} AND ${isAuthorUnblocked(viewer, sql`${userId}`)}
      ${selectNewestFirst(range, sql`approved_at`, sql`photo.id`)}`);
}
