import type { Comment, Media, Notification, Place, Tour, User } from '../../src/api/generatedApi';

/** The data of the in-memory API. Tests read and write it directly. */
export interface ApiState {
  /** The signed-in users by session token. */
  sessions: Map<string, User>;
  /** The unused sign-in codes by e-mail address. */
  signInCodes: Map<string, string>;
  media: Map<string, Media>;
  /** By recipient id, newest first. */
  notifications: Map<string, Notification[]>;
  places: Map<string, Place>;
  /** Stars by place id and then by user id. */
  ratings: Map<string, Map<string, number>>;
  comments: Map<string, Comment>;
  /** Translated texts by `<targetLang>/<original>`. Any other text fails to translate. */
  translations: Map<string, string>;
  /** By invite code. */
  tours: Map<string, Tour>;
}

export function createApiState(): ApiState {
  return {
    sessions: new Map(),
    signInCodes: new Map(),
    media: new Map(),
    notifications: new Map(),
    places: new Map(),
    ratings: new Map(),
    comments: new Map(),
    translations: new Map(),
    tours: new Map(),
  };
}
