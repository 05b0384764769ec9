import { useAppSelector } from '../store/hooks';
import { selectIsPro, selectIsReviewer, selectUser, type SessionUser } from '../store/sessionSlice';

interface Session {
  /** `null` for a visitor. */
  user: SessionUser | null;
  isPro: boolean;
  isReviewer: boolean;
}

export function useSession(): Session {
  return {
    user: useAppSelector(selectUser),
    isPro: useAppSelector(selectIsPro),
    isReviewer: useAppSelector(selectIsReviewer),
  };
}
