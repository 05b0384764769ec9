import React from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { tones, useStyles, useTheme, type Theme, type Tone } from '../../styles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Tag({ label, tone = 'neutral', icon, style }: TagProps): React.JSX.Element {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <AppText variant="labelSmall" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    tag: {
      minHeight: 24,
      flexShrink: 1,
      alignSelf: 'flex-start',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.space4,
      paddingHorizontal: spacing.space10,
      paddingVertical: spacing.space2,
      borderRadius: radii.radiusFull,
    },
    label: { flexShrink: 1 },
  });
