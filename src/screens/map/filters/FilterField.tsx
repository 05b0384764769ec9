import React, { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';

interface FilterFieldProps {
  title: string;
  value?: string;
  /** The captions under the two ends of a slider. */
  scaleLabels?: [string, string];
  children: ReactNode;
}

export function FilterField({ title, value, scaleLabels, children }: FilterFieldProps): React.JSX.Element {
  return (
    <View style={!scaleLabels && styles.spacedField}>
      <View style={styles.row}>
        <AppText variant="labelLarge">{title}</AppText>
        {value !== undefined && (
          <AppText variant="labelLarge" color="accent">
            {value}
          </AppText>
        )}
      </View>
      {children}
      {scaleLabels && (
        <View aria-hidden style={styles.row}>
          {scaleLabels.map(label => (
            <AppText key={label} variant="caption" color="foregroundSecondary">
              {label}
            </AppText>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  spacedField: { gap: 10 },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
});
