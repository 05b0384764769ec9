import React, { type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

export interface FieldProps {
  label?: string;
  /** Text opposite the label, such as a counter or "Optional". */
  note?: string;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The label, hint and error around any form control. */
export function Field({ label, note, hint, error, style, children }: FieldProps): React.JSX.Element {
  return (
    <View style={[styles.field, style]}>
      {label !== undefined && (
        <View style={styles.labelRow}>
          <AppText variant="labelLarge" style={styles.label}>
            {label}
          </AppText>
          {note !== undefined && (
            <AppText variant="caption" color={error ? 'error' : 'foregroundSecondary'}>
              {note}
            </AppText>
          )}
        </View>
      )}
      {children}
      <FieldError message={error} />
      {hint !== undefined && !error && (
        <AppText variant="caption" color="foregroundSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 12 },
  label: { flexGrow: 1 },
});
