import { useErrorMessage } from './useErrorMessage';
import { useSnackbar } from './useSnackbar';

/** Returns a function that shows any rejection in a snackbar. */
export function useErrorSnackbar(): (error: unknown) => void {
  const showSnackbar = useSnackbar();
  const getErrorMessage = useErrorMessage();
  return error => showSnackbar({ message: getErrorMessage(error), icon: 'alert-circle-outline' });
}
