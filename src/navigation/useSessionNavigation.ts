import { openGate } from '../auth/openGate';
import { useActionListener } from '../hooks/useActionListener';
import { proRequired, signedOut } from '../store/actions';
import { navigationRef } from './navigationRef';

/** Navigates in response to session events that no screen caused. */
export function useSessionNavigation(): void {
  useActionListener(proRequired, () => {
    // SharedPlace explains a locked place itself.
    if (navigationRef.getCurrentRoute()?.name !== 'SharedPlace') {
      openGate({ name: 'Paywall', params: { trigger: 'general' } });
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
