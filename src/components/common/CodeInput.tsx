import React, { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useServices } from '../../services/ServicesContext';
import { useStyles, type Theme } from '../../styles';
import { AppText } from './AppText';
import { BareTextInput } from './BareTextInput';
import { Field } from './Field';
import { normalizeCode, type CodeAlphabet } from './normalizeCode';

const SHAKE_OFFSET = 6;
const SHAKE_STEP = { duration: 50 };

interface CodeInputProps {
  /** The accessibility label. */
  label: string;
  value: string;
  onChange: (code: string) => void;
  /** Called when an edit fills the last cell. */
  onComplete?: (code: string) => void;
  length?: number;
  alphabet?: CodeAlphabet;
  error?: string;
  autoFocus?: boolean;
}

/** One transparent input covers the cells, so paste, autofill and screen readers work as in any field. */
export function CodeInput({
  label,
  value,
  onChange,
  onComplete,
  length = 6,
  alphabet = 'digits',
  error,
  autoFocus,
}: CodeInputProps): React.JSX.Element {
  const { haptics } = useServices();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const activeIndex = isFocused ? Math.min(value.length, length - 1) : -1;

  useEffect(() => {
    if (error) {
      haptics.triggerHaptic('notificationError');
      const shake = withSequence(withTiming(-SHAKE_OFFSET, SHAKE_STEP), withTiming(SHAKE_OFFSET, SHAKE_STEP));
      offset.set(withSequence(withRepeat(shake, 3), withTiming(0, SHAKE_STEP)));
    }
  }, [error, haptics, offset]);

  function handleChangeText(text: string): void {
    // A refused code fills every cell, so text that is typed or pasted after it starts a new code.
    const isAppendedToRefusedCode = Boolean(error) && value.length === length && text.startsWith(value);
    const code = normalizeCode(isAppendedToRefusedCode ? text.slice(length) : text, alphabet, length);
    onChange(code);
    if (code.length === length && code !== value) {
      onComplete?.(code);
    }
  }

  return (
    <Field error={error}>
      <Animated.View style={[styles.cells, shakeStyle]}>
        {Array.from({ length }, (_, index) => (
          <View
            key={index}
            aria-hidden
            style={[styles.cell, index === activeIndex && styles.active, Boolean(error) && styles.invalid]}
          >
            {index === activeIndex && index === value.length ? (
              <View style={styles.caret} />
            ) : (
              <AppText variant="headlineMedium" maxFontSizeMultiplier={1.4}>
                {value[index]}
              </AppText>
            )}
          </View>
        ))}
        <BareTextInput
          aria-label={label}
          autoCapitalize="characters"
          autoComplete={alphabet === 'digits' ? 'one-time-code' : 'off'}
          autoCorrect={false}
          autoFocus={autoFocus}
          caretHidden
          inputMode={alphabet === 'digits' ? 'numeric' : 'text'}
          onBlur={() => setIsFocused(false)}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          style={[StyleSheet.absoluteFill, styles.input]}
          value={value}
        />
      </Animated.View>
    </Field>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    cells: { flexDirection: 'row', gap: spacing.space8 },
    cell: {
      flex: 1,
      minHeight: 60,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderRadius: radii.radius16,
      borderColor: colors.outline,
      backgroundColor: colors.cardBackground,
    },
    active: { borderWidth: 2, borderColor: colors.foreground },
    caret: { width: 2, height: 26, borderRadius: 1, backgroundColor: colors.accent },
    invalid: { borderWidth: 2, borderColor: colors.error },
    // iOS sends no touches to a view whose opacity is 0.01 or less.
    input: { opacity: 0.02, color: colors.transparent },
  });
