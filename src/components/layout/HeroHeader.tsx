import { useNavigation } from '@react-navigation/native';
import React, { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { motion, useStyles, type Theme } from '../../styles';

export const HEADER_HEIGHT = 56;

interface HeroHeaderProps {
  title?: string;
  /** The hero has scrolled away, so the header shows its own background and `title`. */
  isOpaque?: boolean;
  children?: ReactNode;
}

/** Floats over the photo at the top of a screen. */
export function HeroHeader({ title, isOpaque = false, children }: HeroHeaderProps): React.JSX.Element {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: withTiming(isOpaque ? 1 : 0, motion.timing) }));

  return (
    <View style={[styles.header, { height: insets.top + HEADER_HEIGHT, paddingTop: insets.top }]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, fadeStyle]} />
      <IconButton
        icon="chevron-back"
        label={t('actions.back')}
        variant={isOpaque ? 'plain' : 'overlay'}
        onPress={navigation.goBack}
      />
      <View aria-hidden style={styles.title}>
        {isOpaque && (
          <AppText variant="titleMedium" isCentered numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    header: {
      position: 'absolute',
      top: 0,
      left: 0,
      right: 0,
      zIndex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.space8,
      paddingHorizontal: spacing.space16,
    },
    background: {
      borderBottomWidth: 1,
      borderBottomColor: colors.separator,
      backgroundColor: colors.cardBackground,
    },
    title: { flex: 1 },
  });
