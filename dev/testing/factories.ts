import { randomUUID } from 'node:crypto';
import type { Photo, Place, Tour, User } from '../../src/api/generatedApi';
import type { Session } from '../presetApp';
import { createPlaceSummary } from './mapFixtures';

export function createUser(overrides: Partial<User> = {}): User {
  return {
    id: randomUUID(),
    email: 'member@vestige.test',
    displayName: 'Test Member',
    avatarUrl: null,
    language: 'en',
    role: 'member',
    xp: 0,
    level: 1,
    levelStartXp: 0,
    nextLevelXp: 100,
    isPro: false,
    proUntil: null,
    inviteCode: 'AB12CD34',
    blockedUserIds: [],
    termsAccepted: true,
    isSuspended: false,
    createdAt: '2024-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export function createSession(overrides: Partial<User> = {}): Session {
  return { token: randomUUID(), user: createUser(overrides) };
}

export function createProSession(overrides: Partial<User> = {}): Session {
  const entitlement = {
    isPro: true,
    proUntil: '2999-01-01T00:00:00.000Z',
    anonymousProToken: 'anonymous-pro',
  };
  return createSession({ ...entitlement, ...overrides });
}

export function createPlace(overrides: Partial<Place> = {}): Place {
  return {
    ...createPlaceSummary({ name: 'Brackwater Colliery', yearAbandoned: null }),
    description: 'A coal mine that closed after the flood of 1964.',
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
    conditionHistory: [],
    ownStars: null,
    isSaved: false,
    isVisited: false,
    createdAt: '2024-01-01T00:00:00.000Z',
    updatedAt: '2024-01-01T00:00:00.000Z',
    ...overrides,
  };
}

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
    createdAt: '2024-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export function createTour(owner: User, overrides: Partial<Tour> = {}): Tour {
  return {
    id: randomUUID(),
    ownerId: owner.id,
    title: 'Iron and Steam',
    theme: 'Railways',
    inviteCode: 'AB12CD',
    places: [],
    members: [owner],
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
