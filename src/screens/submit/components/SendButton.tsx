import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '../../../components/common/Button';
import { FieldError } from '../../../components/common/FieldError';

interface SendButtonProps extends ButtonProps {
  hasSaveFailed: boolean;
}

export function SendButton({ hasSaveFailed, ...buttonProps }: SendButtonProps): React.JSX.Element {
  const { t } = useTranslation('submit');
  return (
    <View style={styles.column}>
      <FieldError message={hasSaveFailed ? t('saveFailed') : undefined} />
      <Button {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({ column: { flexGrow: 1, flexShrink: 1, gap: 8 } });
