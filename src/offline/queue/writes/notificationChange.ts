import type { NotificationRange } from '../../../api/generatedApi';
import { notificationChangeSent } from '../../../store/notificationsSlice';
import type { NotificationChange } from '../../../utils/notificationChanges';
import type { WriteContext } from './writeContext';

export interface NotificationChangeWrite {
  type: 'notificationChange';
  change: NotificationChange;
}

export async function sendNotificationChange(
  { change }: NotificationChangeWrite,
  { dispatch, sendRequest }: WriteContext,
): Promise<void> {
  if ('id' in change) {
    await sendRequest({ method: 'POST', url: `/notifications/${change.id}/${change.action}` });
  } else {
    const body: NotificationRange = { until: change.until };
    await sendRequest({ method: 'POST', url: `/notifications/${change.action}`, body });
  }
  dispatch(notificationChangeSent(change));
}
