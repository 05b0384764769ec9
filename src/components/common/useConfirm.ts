import { useOverlayActions, type OverlayActions } from './overlayContexts';

/** Returns a function that opens a confirmation sheet and resolves with the user's answer. */
export function useConfirm(): OverlayActions['requestConfirmation'] {
  return useOverlayActions().requestConfirmation;
}
