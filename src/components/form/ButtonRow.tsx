import React from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '../common/Button';

interface ButtonRowProps {
  /** `false` stands for a button that does not apply. The default variant is `tonal`. */
  buttons: (ButtonProps | false)[];
  size?: ButtonProps['size'];
  isDisabled?: boolean;
}

/** The buttons share a row equally, and wrap when a label needs more. */
export function ButtonRow({
  buttons,
  size = 'large',
  isDisabled = false,
}: ButtonRowProps): React.JSX.Element | null {
  const shownButtons = buttons.filter(button => button !== false);
  if (shownButtons.length === 0) {
    return null;
  }
  const columnCount = Math.min(shownButtons.length, size === 'small' ? 3 : 2);
  const minWidth: DimensionValue = `${90 / columnCount}%`;
  return (
    <View style={styles.row}>
      {shownButtons.map(button => (
        <Button
          key={button.label}
          variant="tonal"
          {...button}
          size={size}
          isDisabled={isDisabled || button.isDisabled}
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
