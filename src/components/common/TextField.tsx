import React, { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles, type Theme } from '../../styles';
import { BareTextInput, type BareTextInputProps } from './BareTextInput';
import { Field } from './Field';
import { Icon, type IconName } from './Icon';

export interface TextFieldProps extends Omit<BareTextInputProps, 'style'> {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Shows a counter. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  isOptional?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
  isPill?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  characterLimit,
  isOptional,
  icon,
  trailing,
  isPill,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): React.JSX.Element {
  const { t } = useTranslation('common');
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const length = inputProps.value?.length ?? 0;
  const counter =
    characterLimit === undefined ? undefined : t('field.counter', { length, limit: characterLimit });

  return (
    <Field
      label={isLabelHidden ? undefined : label}
      note={isOptional && length === 0 ? t('field.optional') : counter}
      hint={hint}
      error={error}
      style={style}
    >
      <View
        style={[
          styles.frame,
          isPill && styles.pill,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} color="foregroundSecondary" />}
        <BareTextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          // iOS's number pad has no return key. With this hint it gets a toolbar that closes it.
          enterKeyHint={inputProps.multiline ? undefined : 'done'}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {trailing}
      </View>
    </Field>
  );
}

const createStyles = ({ colors, radii, spacing, typography }: Theme) =>
  StyleSheet.create({
    frame: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.space10,
      paddingHorizontal: spacing.space16,
      borderWidth: 1,
      borderRadius: radii.radius16,
      borderColor: colors.outline,
      backgroundColor: colors.cardBackground,
    },
    pill: { borderRadius: radii.radius28 },
    // An inset shadow thickens the edge without moving the text.
    focused: { borderColor: colors.foreground, boxShadow: `inset 0 0 0 1px ${colors.foreground}` },
    invalid: { borderColor: colors.error, boxShadow: `inset 0 0 0 1px ${colors.error}` },
    input: { flex: 1, minHeight: 50, paddingVertical: spacing.space12 },
    multiline: {
      minHeight: 120,
      maxHeight: 240,
      lineHeight: typography.bodyLarge.lineHeight,
      textAlignVertical: 'top',
    },
  });
