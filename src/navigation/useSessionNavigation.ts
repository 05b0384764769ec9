import { openGate } from '../auth/openGate';
import { useActionListener } from '../hooks/useActionListener';
import { proRequired, signedOut } from '../store/actions';
import { useAppStore } from '../store/hooks';
import { selectIsPro } from '../store/sessionSlice';
import { confirmEntitlement } from '../store/sessionThunks';
import { navigationRef } from './navigationRef';

/** Navigates in response to session events that no screen caused. */
export function useSessionNavigation(): void {
  const { dispatch, getState } = useAppStore();

  useActionListener(proRequired, async () => {
    // Pro may have lapsed since the user was last fetched.
    if (selectIsPro(getState())) {
      await dispatch(confirmEntitlement());
    }
    const routeName = navigationRef.getCurrentRoute()?.name;
    // SharedPlace explains a locked place itself.
    if (!selectIsPro(getState()) && routeName !== 'SharedPlace') {
      openGate({
        name: 'Paywall',
        params: { trigger: routeName === 'PlaceDetail' ? 'lockedPlace' : 'general' },
      });
    }
  });

  useActionListener(signedOut, ({ payload: { reason } }) => {
    if (reason === 'expired') {
      // The open screens stay, with whatever was typed into them.
      openGate({ name: 'SignIn', params: { reason } });
    } else {
      navigationRef.reset({ routes: [{ name: 'Main' }] });
    }
  });
}
