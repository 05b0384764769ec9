import { useState } from 'react';
import { useSnackbar } from '../../../components/common/useSnackbar';
import { useServices } from '../../../services/ServicesContext';

export interface DecisionRequest {
  isSending: boolean;
  error: unknown;
  /** `request` is the result of an RTK Query mutation trigger. */
  trackDecision: (request: Promise<{ error?: unknown }>, successMessage: string) => Promise<void>;
}

/** Tracks whichever of several mutations the reviewer chooses, and calls `onDecided` when it succeeds. */
export function useDecisionRequest(onDecided?: () => void): DecisionRequest {
  const { haptics } = useServices();
  const showSnackbar = useSnackbar();
  const [isSending, setIsSending] = useState(false);
  const [error, setError] = useState<unknown>();

  return {
    isSending,
    error,
    async trackDecision(request, successMessage) {
      setError(undefined);
      setIsSending(true);
      const result = await request;
      setIsSending(false);
      setError(result.error);
      haptics.triggerHaptic(result.error ? 'notificationError' : 'notificationSuccess');
      if (!result.error) {
        showSnackbar({ message: successMessage });
        onDecided?.();
      }
    },
  };
}
