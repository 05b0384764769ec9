import React, { type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme, type ColorName } from '../../styles';
import { FocusedStatusBar } from './FocusedStatusBar';

export interface ScreenProps {
  children: ReactNode;
  background?: ColorName;
  /** The edges that are padded by the safe area. A tab bar or a `Footer` pads the bottom itself. */
  edges?: readonly ('top' | 'bottom')[];
  /** Defaults to the scheme's style. Pass `light-content` over a photo. */
  statusBarStyle?: 'light-content' | 'dark-content';
  style?: StyleProp<ViewStyle>;
}

export function Screen({
  children,
  background = 'screenBackground',
  edges = ['top'],
  statusBarStyle,
  style,
}: ScreenProps): React.JSX.Element {
  const { colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingTop = edges.includes('top') ? insets.top : 0;
  const paddingBottom = edges.includes('bottom') ? insets.bottom : 0;
  return (
    <View style={[styles.screen, { paddingTop, paddingBottom, backgroundColor: colors[background] }, style]}>
      <FocusedStatusBar barStyle={statusBarStyle ?? (scheme === 'dark' ? 'light-content' : 'dark-content')} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
