import React, { type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles, type Theme } from '../../styles';
import { Icon } from '../common/Icon';
import { Photo } from '../common/Photo';

interface LockedCoverProps {
  blurhash?: string | null;
  style?: StyleProp<ViewStyle>;
  /** Defaults to a lock glyph. */
  children?: ReactNode;
}

export function LockedCover({ blurhash, style, children }: LockedCoverProps): React.JSX.Element {
  const styles = useStyles(createStyles);
  return (
    <Photo blurhash={blurhash} style={[styles.frame, style]}>
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        {children ?? <Icon name="lock-closed" size={18} color="proAccent" />}
      </View>
    </Photo>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    frame: { backgroundColor: colors.proBackground },
    overlay: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.lockedOverlay },
  });
