import React, { type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../styles';
import { Footer } from './Footer';
import { Screen } from './Screen';

interface FormScreenProps {
  header?: ReactNode;
  footer?: ReactNode;
  background?: ColorName;
  scrollRef?: Ref<ScrollView>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A scrolling form whose footer stays above the keyboard. */
export function FormScreen({
  header,
  footer,
  background = 'cardBackground',
  scrollRef,
  contentStyle,
  children,
}: FormScreenProps): React.JSX.Element {
  return (
    <Screen background={background} edges={footer ? ['top'] : ['top', 'bottom']}>
      {header}
      {/* Edge-to-edge Android does not resize the window, so both platforms need the padding. */}
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, contentStyle]}
        >
          {children}
        </ScrollView>
        {footer ? <Footer>{footer}</Footer> : null}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { flexGrow: 1, gap: 16, paddingHorizontal: 20, paddingTop: 12, paddingBottom: 24 },
});
