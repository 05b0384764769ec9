import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useDiscardConfirmation } from './useDiscardConfirmation';

/** Asks for confirmation before the screen is removed while `hasUnsavedChanges` is true. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });
}
