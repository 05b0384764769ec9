import type { Language } from '../../i18n/language.js';

export interface Viewer {
  /** `null` for a visitor and on anonymous routes. */
  userId: string | null;
  isReviewer: boolean;
  /** Pro members and reviewers see Pro-only places. */
  hasFullAccess: boolean;
}

export interface Member extends Viewer {
  userId: string;
  sessionId: string;
  language: Language;
  isSuspended: boolean;
  hasAcceptedTerms: boolean;
}

/** Who may call a route, and what its handler learns about them. */
export interface ViewerByAccess {
  /** Anyone; a session token is optional. */
  public: Viewer;
  /** Anyone. The request reveals a position, so the handler learns the tier and never the account. */
  anonymous: Viewer;
  member: Member;
  /** A member who has accepted the terms and is not suspended. */
  contributor: Member;
  reviewer: Member;
}

export type Access = keyof ViewerByAccess;

export const VISITOR: Viewer = { userId: null, isReviewer: false, hasFullAccess: false };
