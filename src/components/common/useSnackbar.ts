import { useOverlayActions, type OverlayActions } from './overlayContexts';

/** Returns a function that shows a snackbar, replacing the current one. */
export function useSnackbar(): OverlayActions['showSnackbar'] {
  return useOverlayActions().showSnackbar;
}
