import React, { type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { tones, useStyles, useTheme, type Theme, type Tone } from '../../styles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TextLink } from './TextLink';
import { useAnnouncement } from './useAnnouncement';

type BannerTone = Exclude<Tone, 'overlay'>;

const TONE_ICONS: Record<BannerTone, IconName> = {
  neutral: 'information-circle-outline',
  accent: 'sparkles-outline',
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
};

interface BannerProps {
  tone: BannerTone;
  title?: string;
  message?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Banner({
  tone,
  title,
  message,
  icon = TONE_ICONS[tone],
  action,
  style,
  children,
}: BannerProps): React.JSX.Element {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { foreground, background } = tones[tone];
  useAnnouncement(tone === 'error' ? [title, message].filter(Boolean).join('\n') : undefined);

  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon} color={foreground} />
      <View style={styles.text}>
        {title !== undefined && (
          <AppText color={foreground} style={styles.title}>
            {title}
          </AppText>
        )}
        {message !== undefined && <AppText>{message}</AppText>}
        {children}
        {action && (
          <TextLink {...action} color={tone === 'neutral' ? 'accent' : foreground} style={styles.action} />
        )}
      </View>
    </View>
  );
}

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      gap: spacing.space10,
      padding: spacing.space12,
      borderRadius: radii.radius16,
    },
    text: { flex: 1, gap: spacing.space2 },
    title: { fontWeight: '700' },
    action: { alignSelf: 'flex-start', marginTop: spacing.space6 },
  });
