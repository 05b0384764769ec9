import React from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles, type Theme } from '../../styles';
import { ChoiceRow, type ChoiceProps } from './ChoiceRow';

interface RadioProps extends ChoiceProps {
  isSelected: boolean;
  onSelect: () => void;
}

export function Radio({ isSelected, onSelect, ...rowProps }: RadioProps): React.JSX.Element {
  const styles = useStyles(createStyles);
  return (
    <ChoiceRow
      labelVariant={isSelected ? 'titleMedium' : 'bodyLarge'}
      {...rowProps}
      role="radio"
      isChecked={isSelected}
      onPress={onSelect}
      mark={<View style={[styles.ring, isSelected && styles.selected]} />}
    />
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    ring: { width: 22, height: 22, borderWidth: 1.5, borderRadius: 11, borderColor: colors.outline },
    selected: { borderWidth: 7, borderColor: colors.accent },
  });
