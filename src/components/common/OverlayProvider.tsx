import React, { useEffect, useMemo, useState, type ReactNode } from 'react';
import { motion } from '../../styles';
import {
  OverlayActionsContext,
  OverlayStateContext,
  type OverlayActions,
  type OverlayState,
} from './overlayContexts';

interface OverlayProviderProps {
  children: ReactNode;
}

/** Holds the current snackbar and confirmation. The focused screen's `ScreenOverlays` renders them. */
export function OverlayProvider({ children }: OverlayProviderProps): React.JSX.Element {
  const [snackbar, setSnackbar] = useState<OverlayState['snackbar']>();
  const [confirmation, setConfirmation] = useState<OverlayState['confirmation']>();
  const state = useMemo(() => ({ snackbar, confirmation }), [snackbar, confirmation]);

  const actions = useMemo<OverlayActions>(
    () => ({
      showSnackbar: options =>
        setSnackbar({
          ...options,
          expiresAt: Date.now() + motion.snackbarDuration,
          onDismiss: () => setSnackbar(undefined),
        }),
      requestConfirmation: options =>
        new Promise(resolve => {
          setConfirmation({
            ...options,
            onAnswer: isConfirmed => {
              setConfirmation(undefined);
              resolve(isConfirmed);
            },
          });
        }),
    }),
    [],
  );

  useEffect(() => {
    if (!snackbar) {
      return;
    }
    const timeout = setTimeout(snackbar.onDismiss, motion.snackbarDuration);
    return () => clearTimeout(timeout);
  }, [snackbar]);

  return (
    <OverlayActionsContext.Provider value={actions}>
      <OverlayStateContext.Provider value={state}>{children}</OverlayStateContext.Provider>
    </OverlayActionsContext.Provider>
  );
}
