import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../../components/common/useSnackbar';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { navigationRef } from '../../../navigation/navigationRef';

/** Returns a function that closes a sheet whose write is queued, and says what happens next. */
export function useCloseAfterSaving(): () => void {
  const { t } = useTranslation('submit');
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const isOnline = useIsOnline();
  return () => {
    navigation.goBack();
    showSnackbar({
      message: t(isOnline ? 'saved.online' : 'saved.offline'),
      // The sheet's own `navigation` is gone when the action is pressed.
      action: { label: t('saved.view'), onPress: () => navigationRef.navigate('MySubmissions') },
    });
  };
}
