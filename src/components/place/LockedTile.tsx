import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles, type Theme } from '../../styles';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';
import { LockedCover } from './LockedCover';

interface LockedTileProps {
  blurhash?: string | null;
  onPress: () => void;
  /** Sets the height. */
  style?: StyleProp<ViewStyle>;
}

export function LockedTile({ blurhash, onPress, style }: LockedTileProps): React.JSX.Element {
  const { t } = useTranslation('place');
  const styles = useStyles(createStyles);
  return (
    <PressableScale onPress={() => onPress()} style={style}>
      <LockedCover blurhash={blurhash} style={styles.cover}>
        <View style={styles.lock}>
          <Icon name="lock-closed" size={18} color="onProAccent" />
        </View>
        <AppText variant="labelLarge" color="onPro" isCentered maxFontSizeMultiplier={1.4}>
          {t('locked.title')}
        </AppText>
        <AppText variant="caption" color="onPro" isCentered maxFontSizeMultiplier={1.4}>
          {t('locked.hint')}
        </AppText>
      </LockedCover>
    </PressableScale>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    cover: { flexGrow: 1, minHeight: 150, borderRadius: radii.radius20 },
    lock: {
      width: 40,
      height: 40,
      alignItems: 'center',
      justifyContent: 'center',
      marginBottom: spacing.space8,
      borderRadius: 20,
      backgroundColor: colors.proAccent,
    },
  });
