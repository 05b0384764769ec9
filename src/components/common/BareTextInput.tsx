import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import React, { type ComponentType, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useStyles, useTheme, type Theme } from '../../styles';

export interface BareTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed input without a frame. In a sheet it uses the variant that lifts the sheet above the keyboard. */
export function BareTextInput({ style, ...inputProps }: BareTextInputProps): React.JSX.Element {
  const { colors, scheme } = useTheme();
  const styles = useStyles(createStyles);
  const isInSheet = useBottomSheetInternal(true) !== null;
  const Input: ComponentType<TextInputProps> = isInSheet ? BottomSheetTextInput : TextInput;
  return (
    <Input
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.foregroundSecondary}
      selectionColor={colors.accent}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const createStyles = ({ colors, typography }: Theme) =>
  StyleSheet.create({
    // A lineHeight misaligns single-line inputs on iOS.
    input: {
      minWidth: 0,
      padding: 0,
      fontSize: typography.bodyLarge.fontSize,
      color: colors.foreground,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  });
