import { SEED_MEMBERS } from './data/members.js';
import { getSeedId } from './seedIds.js';
import { getSeedMediaId } from './seedImages.js';

interface ApprovedPhoto {
  placeId: string;
  userId: string;
  imageName: string;
  position: number;
  takenYear: number;
  approvedAt: Date;
}

export function getApprovalColumns(submittedBy: string, approvedAt: Date): object {
  return {
    status: 'approved',
    submitted_by: submittedBy,
    reviewed_by: submittedBy === SEED_MEMBERS.ruben.id ? null : SEED_MEMBERS.ruben.id,
    reviewed_at: approvedAt,
    created_at: approvedAt,
    updated_at: approvedAt,
  };
}

export function createApprovedPhotoRow(photo: ApprovedPhoto): object {
  return {
    id: getSeedId(`photo:${photo.placeId}:${photo.position}`),
    place_id: photo.placeId,
    user_id: photo.userId,
    media_id: getSeedMediaId(photo.imageName),
    position: photo.position,
    taken_year: photo.takenYear,
    status: 'approved',
    created_at: photo.approvedAt,
    approved_at: photo.approvedAt,
  };
}
