import { useAppSelector } from '../store/hooks';
import {
  selectHasFullAccess,
  selectIsPro,
  selectIsReviewer,
  selectUser,
  type SessionUser,
} from '../store/sessionSlice';

interface Session {
  /** `null` for a visitor. */
  user: SessionUser | null;
  isPro: boolean;
  isReviewer: boolean;
  /** Pro or a reviewer. */
  hasFullAccess: boolean;
}

export function useSession(): Session {
  return {
    user: useAppSelector(selectUser),
    isPro: useAppSelector(selectIsPro),
    isReviewer: useAppSelector(selectIsReviewer),
    hasFullAccess: useAppSelector(selectHasFullAccess),
  };
}
