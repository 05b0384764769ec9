import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Notification } from '../api/generatedApi';
import { useSnackbar } from '../components/common/useSnackbar';
import type { RootStackParamList } from '../navigation/routes';
import { useQueue } from '../offline/queue/useQueue';
import { useServices } from '../services/ServicesContext';

type Navigation = Pick<NavigationProp<RootStackParamList>, 'navigate'>;

function openTarget(
  { navigate }: Navigation,
  { type, targetId, place, submissionType, badgeId }: Notification,
): void {
  if (type === 'tourJoin') {
    navigate('TourDetail', { tourId: targetId });
  } else if (type === 'badge') {
    navigate('Achievements', { badgeId });
  } else if (type === 'rejected' && submissionType !== 'place') {
    navigate('MySubmissions', { submissionId: targetId });
  } else if (type === 'reply' && place && !place.locked) {
    navigate('Comments', { placeId: place.id, commentId: targetId });
  } else if (place) {
    navigate('PlaceDetail', { placeId: place.id });
  }
}

/** Returns a stable function that marks a notification as read and opens its target. */
export function useOpenNotification(): (notification: Notification) => void {
  const { t } = useTranslation('notifications');
  const { crashReporter } = useServices();
  const { enqueueWrite } = useQueue();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();

  return useCallback(
    notification => {
      if (!notification.isRead) {
        const change = { action: 'read', id: notification.id } as const;
        enqueueWrite({ type: 'notificationChange', change }).catch(crashReporter.reportError);
      }
      if (notification.isTargetGone) {
        showSnackbar({ message: t('targetGone'), icon: 'information-circle-outline' });
      } else {
        openTarget(navigation, notification);
      }
    },
    [crashReporter, enqueueWrite, navigation, showSnackbar, t],
  );
}
