import { sendApiRequest } from '../api/baseQuery';
import type { PushDevice, PushRegistration } from '../api/generatedApi';
import type { PermissionStatus } from '../services/location';
import { pushRegistered } from './notificationsSlice';
import type { AppThunk } from './types';

/** Shows the system prompt if the permission is undetermined, and sends the device token to the server. */
export function enablePush(): AppThunk<Promise<PermissionStatus>> {
  return async (dispatch, _getState, { services: { push } }) => {
    // The token request fails without a connection to APNs. The next registration repeats it.
    const registration = await push.registerDevice().catch(() => null);
    if (registration?.apnsToken) {
      const body: PushDevice = { apnsToken: registration.apnsToken };
      const { data } = await dispatch(
        sendApiRequest<PushRegistration>({ method: 'PUT', url: '/me/push-device', body }),
      );
      if (data) {
        dispatch(pushRegistered(data));
      }
    }
    return push.getPermission();
  };
}
