import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDiscardGuard } from './useDiscardGuard';

/** Guards unsaved changes, and returns a function that closes the screen without asking once they are saved. */
export function useGuardedClose(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const [isSaved, setIsSaved] = useState(false);
  useDiscardGuard(hasUnsavedChanges && !isSaved);
  // Closing after the render lets the guard see `isSaved`.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);
  return () => setIsSaved(true);
}
