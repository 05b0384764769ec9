import React, { type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Footer } from '../../../components/layout/Footer';

export function DetailLayout({
  footer,
  children,
}: {
  footer: ReactNode;
  children: ReactNode;
}): React.JSX.Element {
  return (
    <>
      <ScrollView style={styles.scroll} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <Footer>{footer}</Footer>
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: { gap: 10, paddingHorizontal: 16, paddingTop: 4, paddingBottom: 24 },
});
