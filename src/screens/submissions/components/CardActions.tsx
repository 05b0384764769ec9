import React from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '../../../components/common/Button';

interface CardActionsProps {
  /** `false` stands for an action that does not apply. */
  actions: (ButtonProps | false)[];
}

export function CardActions({ actions }: CardActionsProps): React.JSX.Element | null {
  const buttons = actions.filter(action => action !== false);
  if (buttons.length === 0) {
    return null;
  }
  // The buttons share the row equally, and wrap when a label needs more.
  const minWidth: DimensionValue = `${90 / buttons.length}%`;
  return (
    <View style={styles.row}>
      {buttons.map(button => (
        <Button
          key={button.label}
          variant="tonal"
          size="small"
          {...button}
          style={[styles.button, { minWidth }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
});
