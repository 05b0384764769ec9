import { useNavigation } from '@react-navigation/native';
import React, { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../styles';
import { AppText } from '../common/AppText';
import { IconButton, type IconButtonVariant } from '../common/IconButton';
import { ScreenTitle } from './ScreenTitle';

interface StackHeaderProps {
  /** A centred title in the bar. */
  title?: string;
  subtitle?: string;
  /** A headline below the bar. */
  largeTitle?: string;
  overline?: string;
  backIcon?: 'back' | 'close';
  buttonVariant?: IconButtonVariant;
  /** Defaults to `navigation.goBack`. */
  onBack?: () => void;
  trailing?: ReactNode;
}

export function StackHeader({
  title,
  subtitle,
  largeTitle,
  overline,
  backIcon = 'back',
  buttonVariant = 'card',
  onBack,
  trailing,
}: StackHeaderProps): React.JSX.Element {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  return (
    <View>
      <View style={styles.bar}>
        <IconButton
          icon={backIcon === 'back' ? 'chevron-back' : 'close'}
          label={t(`actions.${backIcon}`)}
          variant={buttonVariant}
          onPress={onBack ?? navigation.goBack}
        />
        <View style={styles.titles}>
          {title !== undefined && (
            <AppText
              role="heading"
              variant="titleMedium"
              isCentered
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </AppText>
          )}
          {subtitle !== undefined && (
            <AppText
              variant="caption"
              color="foregroundSecondary"
              isCentered
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        <View style={styles.trailing}>{trailing}</View>
      </View>
      {largeTitle !== undefined && (
        <ScreenTitle title={largeTitle} overline={overline} style={styles.largeTitle} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 16 },
  titles: { flex: 1 },
  trailing: {
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
  },
  largeTitle: { gap: 2, paddingHorizontal: 20, paddingTop: 6, paddingBottom: 12 },
});
