import { useCallback } from 'react';
import type { PaywallTrigger } from '../navigation/routes';
import { useAppStore } from '../store/hooks';
import { selectIsPro } from '../store/sessionSlice';
import { openGate } from './openGate';

interface ProGate {
  /** Runs `action` at once for a Pro member. For others it runs if the paywall closes with Pro active. */
  requirePro(trigger: PaywallTrigger, action?: () => void, lockedCount?: number): void;
}

export function useProGate(): ProGate {
  const store = useAppStore();
  const requirePro = useCallback(
    (trigger: PaywallTrigger, action?: () => void, lockedCount?: number) => {
      const isPro = (): boolean => selectIsPro(store.getState());
      if (isPro()) {
        action?.();
      } else {
        openGate({ name: 'Paywall', params: { trigger, lockedCount } }, () => isPro() && action?.());
      }
    },
    [store],
  );
  return { requirePro };
}
