import type { AppThunk } from '../store/types';
import { sendApiRequest } from './baseQuery';
import type { Notification } from './generatedApi';

/** Resolves with `undefined` if the request fails or the notification is hidden from the member. */
export function fetchNotification(notificationId: string): AppThunk<Promise<Notification | undefined>> {
  return async dispatch => {
    const url = `/notifications/${encodeURIComponent(notificationId)}`;
    return (await dispatch(sendApiRequest<Notification>({ url }))).data;
  };
}
