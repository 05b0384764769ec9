import React, { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { motion, useStyles, type Theme } from '../../styles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TextLink } from './TextLink';
import { useAnnouncement } from './useAnnouncement';

export interface SnackbarOptions {
  message: string;
  icon?: IconName;
  /** `label` defaults to "Undo". */
  action?: { label?: string; onPress: () => void };
}

interface SnackbarProps extends SnackbarOptions {
  /** In epoch milliseconds. */
  expiresAt: number;
  onDismiss: () => void;
}

export function Snackbar({
  message,
  icon = 'checkmark-circle-outline',
  action,
  expiresAt,
  onDismiss,
}: SnackbarProps): React.JSX.Element {
  const { t } = useTranslation('common');
  const styles = useStyles(createStyles);
  const visibility = useSharedValue(0);
  const remainingRatio = useSharedValue(1);
  const entryStyle = useAnimatedStyle(() => ({
    opacity: visibility.get(),
    transform: [{ translateY: (1 - visibility.get()) * 16 }],
  }));
  const timeoutStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: remainingRatio.get() }] }));
  useAnnouncement(message);

  useEffect(() => {
    const duration = Math.max(0, expiresAt - Date.now());
    visibility.set(withTiming(1, motion.timing));
    remainingRatio.set(duration / motion.snackbarDuration);
    remainingRatio.set(withTiming(0, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never }));
  }, [expiresAt, remainingRatio, visibility]);

  return (
    <Animated.View role="status" style={[styles.snackbar, entryStyle]}>
      <View style={styles.row}>
        <Icon name={icon} color="onForeground" />
        <AppText color="onForeground" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <TextLink
            label={action.label ?? t('actions.undo')}
            color="inverseAccent"
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        )}
      </View>
      {action && <Animated.View style={[styles.timeoutBar, timeoutStyle]} />}
    </Animated.View>
  );
}

const createStyles = ({ colors, radii, spacing, shadows }: Theme) =>
  StyleSheet.create({
    snackbar: {
      ...shadows.shadowHigh,
      overflow: 'hidden',
      borderRadius: radii.radius16,
      backgroundColor: colors.foreground,
    },
    row: {
      minHeight: 52,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.space10,
      paddingHorizontal: spacing.space16,
      paddingVertical: spacing.space10,
    },
    message: { flex: 1, fontWeight: '500' },
    timeoutBar: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: 0,
      height: 3,
      transformOrigin: 'left',
      backgroundColor: colors.inverseAccent,
    },
  });
