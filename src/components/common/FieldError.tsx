import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

interface FieldErrorProps {
  message: string | undefined;
}

export function FieldError({ message }: FieldErrorProps): React.JSX.Element | null {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View role="alert" style={styles.row}>
      <Icon name="alert-circle" size={18} color="error" />
      <AppText variant="labelLarge" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 6 }, message: { flexShrink: 1 } });
