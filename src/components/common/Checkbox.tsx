import React from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles, type Theme } from '../../styles';
import { ChoiceRow, type ChoiceProps } from './ChoiceRow';
import { Icon } from './Icon';

interface CheckboxProps extends ChoiceProps {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({
  isChecked,
  onChange,
  markPosition = 'start',
  ...rowProps
}: CheckboxProps): React.JSX.Element {
  const styles = useStyles(createStyles);
  const mark = (
    <View style={[styles.box, isChecked && styles.checked]}>
      {isChecked && <Icon name="checkmark" size={18} color="onAccent" />}
    </View>
  );
  return (
    <ChoiceRow
      {...rowProps}
      role="checkbox"
      isChecked={isChecked}
      onPress={() => onChange(!isChecked)}
      mark={mark}
      markPosition={markPosition}
    />
  );
}

const createStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    box: {
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1.5,
      borderRadius: radii.radius8,
      borderColor: colors.outline,
    },
    checked: { borderColor: colors.accent, backgroundColor: colors.accent },
  });
