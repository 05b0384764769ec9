import React, { type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SectionHeader } from '../../../components/common/SectionHeader';

export function DetailSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): React.JSX.Element {
  return (
    <>
      <SectionHeader variant="overline" title={title} style={styles.header} />
      {children}
    </>
  );
}

const styles = StyleSheet.create({ header: { marginTop: 8, paddingHorizontal: 4 } });
