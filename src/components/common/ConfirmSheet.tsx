import React, { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Sheet } from './Sheet';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The icon of the confirm button. */
  icon?: IconName;
  isDestructive?: boolean;
  /** Shown above the title, such as a thumbnail of the affected item. */
  illustration?: ReactNode;
}

interface ConfirmSheetProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  icon,
  isDestructive,
  illustration,
  onAnswer,
}: ConfirmSheetProps): React.JSX.Element {
  const { t } = useTranslation('common');
  return (
    <Sheet onClose={() => onAnswer(false)}>
      {illustration ? <View style={styles.illustration}>{illustration}</View> : null}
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
      <View>
        <Button
          label={confirmLabel}
          icon={icon}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={() => onAnswer(true)}
        />
        <Button label={cancelLabel ?? t('actions.cancel')} variant="text" onPress={() => onAnswer(false)} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center' },
  text: { gap: 8, paddingBottom: 4 },
});
