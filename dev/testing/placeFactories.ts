import { randomUUID } from 'node:crypto';
import type { Photo, Place } from '../../src/api/generatedApi';

const CREATED_AT = '2024-03-05T12:00:00.000Z';

export function createPhoto(overrides: Partial<Photo> = {}): Photo {
  const mediaId = randomUUID();
  return {
    id: randomUUID(),
    mediaId,
    url: `https://vestige.test/media/${mediaId}/display`,
    thumbnailUrl: `https://vestige.test/media/${mediaId}/thumbnail`,
    width: 1600,
    height: 1200,
    blurhash: 'L00000fQfQfQfQfQfQfQfQfQfQfQ',
    takenYear: 2020,
    status: 'approved',
    author: { id: randomUUID(), displayName: 'Test Author', avatarUrl: null },
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function createPlace(overrides: Partial<Place> = {}): Place {
  return {
    id: randomUUID(),
    locked: false,
    name: 'Old Brickworks',
    categoryId: 'industrial',
    condition: 'decaying',
    lat: 53.04,
    lng: 13.31,
    countryCode: 'DE',
    yearAbandoned: 1991,
    proOnly: false,
    status: 'approved',
    ratingAvg: null,
    ratingCount: 0,
    commentCount: 0,
    photoCount: 0,
    firstPhotoYear: null,
    lastPhotoYear: null,
    cover: null,
    description: 'A ring kiln and two drying sheds, visible from the towpath.',
    descriptionLang: 'en',
    history: null,
    historyLang: null,
    sourceCredit: null,
    version: 1,
    submittedBy: null,
    author: null,
    rejectReason: null,
    rejectNote: null,
    photos: [],
    conditionHistory: [{ condition: 'decaying', recordedAt: CREATED_AT }],
    ownStars: null,
    isSaved: false,
    isVisited: false,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}
