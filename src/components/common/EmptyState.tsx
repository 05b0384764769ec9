import React, { type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { tones, useTheme, type Tone } from '../../styles';
import { AppText } from './AppText';
import { ArchIllustration } from './ArchIllustration';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  action,
  secondaryAction,
  style,
  children,
}: EmptyStateProps): React.JSX.Element {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, style]}
    >
      <ArchIllustration icon={icon} color={colors[foreground]} containerColor={colors[background]} />
      <View style={styles.text}>
        <AppText role="heading" variant="headlineMedium" isCentered>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="bodyLarge" color="foregroundSecondary" isCentered>
            {message}
          </AppText>
        )}
      </View>
      {children}
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="text" {...secondaryAction} />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 22, padding: 24 },
  text: { maxWidth: 300, gap: 8 },
  actions: { minWidth: 160 },
});
