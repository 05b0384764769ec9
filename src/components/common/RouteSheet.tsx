import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { SheetPanel, type SheetContentProps } from './sheet/SheetPanel';

interface RouteSheetProps extends Omit<SheetContentProps, 'onClose'> {
  /** Defaults to `navigation.goBack`. */
  onClose?: () => void;
}

/** The root of a route that `getPresentationOptions` presents as an overlay. */
export function RouteSheet({ onClose, ...contentProps }: RouteSheetProps): React.JSX.Element {
  const navigation = useNavigation();
  const closeRoute = onClose ?? navigation.goBack;
  return <SheetPanel {...contentProps} isOpen onClose={closeRoute} onHidden={closeRoute} />;
}
