import { randomUUID } from 'node:crypto';
import type { User } from '../../src/api/generatedApi';
import type { Session } from '../presetApp';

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
