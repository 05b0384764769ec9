import { navigationRef } from '../navigation/navigationRef';
import type { RootStackParamList } from '../navigation/routes';

type GateRoute =
  | { name: 'SignIn'; params: RootStackParamList['SignIn'] }
  | { name: 'Paywall'; params: RootStackParamList['Paywall'] };

function isOpen({ name }: GateRoute): boolean {
  return navigationRef.getRootState()?.routes.some(route => route.name === name) ?? false;
}

/** Opens `route` and calls `onClose` once it has left the stack. A second tap while it is open is ignored. */
export function openGate(route: GateRoute, onClose?: () => void): void {
  if (isOpen(route)) {
    return;
  }
  navigationRef.navigate(route);
  const unsubscribe = navigationRef.addListener('state', () => {
    if (!isOpen(route)) {
      unsubscribe();
      onClose?.();
    }
  });
}
