import type { Context } from '../../src/context.js';
import { getCountryCode } from '../../src/modules/places/countryCode.js';
import { createApprovedPhotoRow, getApprovalColumns } from './approvedRows.js';
import { FEATURED_PLACES } from './data/featuredPlaces.js';
import type { FeaturedPlace } from './data/featuredPlaceType.js';
import { SEED_MEMBERS } from './data/members.js';
import { insertRows } from './insertRows.js';
import { getPastDate, pickInteger, pickItem } from './seedValues.js';

const TAKEN_YEARS = [2009, 2017, 2026] as const;
const UPLOAD_INDEXES = [0, 1, 2] as const;
const STAGE_ORDERS = [
  [0, 1, 2],
  [0, 2, 1],
  [1, 2, 0],
] as const;

export async function seedFeaturedPlaces(context: Context): Promise<void> {
  const places: FeaturedPlace[] = Object.values(FEATURED_PLACES);
  await insertRows(context, 'place', places.map(createPlaceRow));
  await insertRows(context, 'photo', places.flatMap(createPhotoRows));
  await insertRows(context, 'condition_record', places.flatMap(createConditionRows));
}

/** Each upload has its own range of ages, so that the newest photos show 24 different places. */
function getApprovalDate(place: FeaturedPlace, uploadIndex: number): Date {
  const ageHours = (2 - uploadIndex) * 240 + pickInteger(`${place.id}:${uploadIndex}`, 2, 240);
  return getPastDate(ageHours / 24);
}

function createPlaceRow(place: FeaturedPlace): object {
  return {
    id: place.id,
    name: place.name,
    category_id: place.categoryId,
    condition: place.condition,
    lat: place.lat,
    lng: place.lng,
    country_code: getCountryCode(place),
    description: place.description,
    history: place.history,
    history_lang: 'en',
    year_abandoned: place.yearAbandoned,
    pro_only: place.proOnly,
    ...getApprovalColumns(SEED_MEMBERS[place.photographers[0]].id, getApprovalDate(place, 0)),
  };
}

/** The stages are uploaded in varying orders, so that the newest photos are from different years. */
function createPhotoRows(place: FeaturedPlace): object[] {
  const stageIndexes = pickItem(`${place.id}:stageOrder`, STAGE_ORDERS);
  return UPLOAD_INDEXES.map(uploadIndex => {
    const stageIndex = stageIndexes[uploadIndex];
    return createApprovedPhotoRow({
      placeId: place.id,
      userId: SEED_MEMBERS[place.photographers[uploadIndex]].id,
      imageName: `${place.scene}-${stageIndex + 1}`,
      position: 2 - stageIndex,
      takenYear: TAKEN_YEARS[stageIndex],
      approvedAt: getApprovalDate(place, uploadIndex),
    });
  });
}

function createConditionRows(place: FeaturedPlace): object[] {
  const earlierCondition = place.condition === 'ruined' ? 'decaying' : 'intact';
  return [
    { place_id: place.id, condition: earlierCondition, recorded_at: getApprovalDate(place, 0) },
    { place_id: place.id, condition: place.condition, recorded_at: getApprovalDate(place, 2) },
  ];
}
