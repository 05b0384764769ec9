import { BottomSheetFooter, type BottomSheetFooterProps } from '@gorhom/bottom-sheet';
import React, { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { Footer } from '../../layout/Footer';
import { SheetContext } from './SheetContext';

export function SheetFooter(props: BottomSheetFooterProps): React.JSX.Element {
  const { footer } = useContext(SheetContext);
  return (
    <BottomSheetFooter {...props}>
      <Footer style={styles.footer}>{footer}</Footer>
    </BottomSheetFooter>
  );
}

const styles = StyleSheet.create({ footer: { paddingHorizontal: 20, borderTopWidth: 0 } });
