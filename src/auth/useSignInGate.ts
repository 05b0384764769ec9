import { useCallback } from 'react';
import type { SignInReason } from '../navigation/routes';
import { useAppStore } from '../store/hooks';
import { selectIsSignedIn } from '../store/sessionSlice';
import { openGate } from './openGate';

interface SignInGate {
  /** Runs `action` at once for a member. For a visitor it runs after sign-in, or never if they cancel. */
  requireSignIn(reason: SignInReason, action?: () => void): void;
}

export function useSignInGate(): SignInGate {
  const store = useAppStore();
  const requireSignIn = useCallback(
    (reason: SignInReason, action?: () => void) => {
      const isSignedIn = (): boolean => selectIsSignedIn(store.getState());
      if (isSignedIn()) {
        action?.();
      } else {
        openGate({ name: 'SignIn', params: { reason } }, () => isSignedIn() && action?.());
      }
    },
    [store],
  );
  return { requireSignIn };
}
