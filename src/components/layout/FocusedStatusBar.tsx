import { useIsFocused } from '@react-navigation/native';
import React from 'react';
import { StatusBar, type StatusBarProps } from 'react-native';

/** Unfocused screens stay mounted, and the last mounted `StatusBar` would otherwise win. */
export function FocusedStatusBar(props: StatusBarProps): React.JSX.Element | null {
  return useIsFocused() ? <StatusBar animated {...props} /> : null;
}
