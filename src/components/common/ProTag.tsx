import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles, useTheme, type Theme } from '../../styles';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface ProTagProps {
  isLocked?: boolean;
  /** Uses the brass fill, which stays visible on navy and on photos. */
  isOnDark?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ProTag({ isLocked, isOnDark, style }: ProTagProps): React.JSX.Element {
  const { t } = useTranslation('common');
  const { scheme } = useTheme();
  const styles = useStyles(createStyles);
  const hasBrassFill = isOnDark || scheme === 'dark';
  const color = hasBrassFill ? 'onProAccent' : 'proAccent';
  return (
    <View style={[styles.tag, hasBrassFill && styles.brass, style]}>
      {isLocked && <Icon name="lock-closed" size={10} color={color} />}
      <AppText variant="overline" color={color} maxFontSizeMultiplier={1.4}>
        {t('pro')}
      </AppText>
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    tag: {
      minHeight: 20,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.space4,
      paddingHorizontal: spacing.space8,
      borderRadius: radii.radiusFull,
      backgroundColor: colors.proBackground,
    },
    brass: { backgroundColor: colors.proAccent },
  });
