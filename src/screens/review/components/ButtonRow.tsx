import React from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '../../../components/common/Button';

export function ButtonRow({ buttons }: { buttons: ButtonProps[] }): React.JSX.Element {
  return (
    <View style={styles.row}>
      {buttons.map(button => (
        <Button key={button.label} {...button} style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, minWidth: '45%' },
});
