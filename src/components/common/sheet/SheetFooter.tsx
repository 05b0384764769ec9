import { BottomSheetFooter, type BottomSheetFooterProps } from '@gorhom/bottom-sheet';
import React, { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { Footer } from '../../layout/Footer';
import { SheetContext } from './SheetContext';

export function SheetFooter(props: BottomSheetFooterProps): React.JSX.Element {
  const { footer, onFooterHeightChange } = useContext(SheetContext);
  return (
    <BottomSheetFooter {...props}>
      <View onLayout={event => onFooterHeightChange?.(event.nativeEvent.layout.height)}>
        <Footer style={styles.footer}>{footer}</Footer>
      </View>
    </BottomSheetFooter>
  );
}

const styles = StyleSheet.create({ footer: { paddingHorizontal: 20, borderTopWidth: 0 } });
