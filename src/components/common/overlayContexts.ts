import { createContext, useContext } from 'react';
import type { ConfirmOptions } from './ConfirmSheet';
import type { SnackbarOptions } from './Snackbar';

export interface OverlayState {
  confirmation?: ConfirmOptions & { onAnswer: (isConfirmed: boolean) => void };
  snackbar?: SnackbarOptions & { expiresAt: number; onDismiss: () => void };
}

export interface OverlayActions {
  requestConfirmation: (options: ConfirmOptions) => Promise<boolean>;
  showSnackbar: (options: SnackbarOptions) => void;
}

export const OverlayStateContext = createContext<OverlayState>({});
export const OverlayActionsContext = createContext<OverlayActions | null>(null);

/** Adds to the number of sheets that are open over the current screen. */
export const SheetCountContext = createContext<((change: 1 | -1) => void) | null>(null);

/** Records the height of a tab bar or footer of the current screen, which the snackbar stays above. */
export const BottomBarContext = createContext<((barId: string, height: number) => void) | null>(null);

export function useOverlayActions(): OverlayActions {
  const actions = useContext(OverlayActionsContext);
  if (!actions) {
    throw new Error('useOverlayActions was called outside OverlayProvider');
  }
  return actions;
}
