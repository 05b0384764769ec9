import { CommonActions } from '@react-navigation/native';
import { navigationRef } from '../navigation/navigationRef';
import type { RootStackParamList } from '../navigation/routes';

type GateRoute =
  | { name: 'SignIn'; params: RootStackParamList['SignIn'] }
  | { name: 'Paywall'; params: RootStackParamList['Paywall'] };

const actionsByGate = new Map<GateRoute['name'], (() => void) | undefined>();

function isOpen({ name }: GateRoute): boolean {
  return navigationRef.getRootState()?.routes.some(route => route.name === name) ?? false;
}

/** Opens `route` and calls `onClose` once it has left the stack. A second tap while it is open is ignored. */
export function openGate(route: GateRoute, onClose?: () => void): void {
  if (isOpen(route)) {
    return;
  }
  actionsByGate.set(route.name, onClose);
  navigationRef.dispatch(CommonActions.navigate(route.name, route.params));
  const unsubscribe = navigationRef.addListener('state', () => {
    if (!isOpen(route)) {
      unsubscribe();
      actionsByGate.get(route.name)?.();
    }
  });
}

/** Lets the open gate close without resuming the action that opened it. */
export function discardGateAction(name: GateRoute['name']): void {
  actionsByGate.delete(name);
}
