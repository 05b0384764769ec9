import {
  api,
  useGetNotificationSettingsQuery,
  useSetNotificationTypeMutation,
  type NotificationSettings,
  type NotificationType,
} from '../../../api/generatedApi';
import type { QueryState } from '../../../components/common/QueryBoundary';
import { useErrorSnackbar } from '../../../components/common/useErrorSnackbar';
import { useAppDispatch } from '../../../store/hooks';

interface SettingsState {
  query: QueryState<NotificationSettings>;
  /** Moves the switch at once, and moves it back if the server does not save the change. */
  setTypeEnabled(type: NotificationType, isEnabled: boolean): void;
}

export function useNotificationSettings(): SettingsState {
  const dispatch = useAppDispatch();
  const showError = useErrorSnackbar();
  const query = useGetNotificationSettingsQuery(undefined, { refetchOnMountOrArgChange: true });
  const [saveType] = useSetNotificationTypeMutation();

  function updateCachedType(type: NotificationType, isEnabled: boolean): void {
    dispatch(
      api.util.updateQueryData('getNotificationSettings', undefined, ({ disabledTypes }) => {
        const otherTypes = disabledTypes.filter(disabledType => disabledType !== type);
        return { disabledTypes: isEnabled ? otherTypes : [...otherTypes, type] };
      }),
    );
  }

  async function setTypeEnabled(type: NotificationType, isEnabled: boolean): Promise<void> {
    updateCachedType(type, isEnabled);
    const { error } = await saveType({ type, notificationTypeSetting: { isEnabled } });
    if (error) {
      updateCachedType(type, !isEnabled);
      showError(error);
    }
  }

  return { query, setTypeEnabled };
}
