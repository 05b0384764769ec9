import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import React, { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { motion, useStyles, useTheme, type Theme } from '../../../styles';
import { SheetBackdrop } from './SheetBackdrop';
import { SheetContext, type SheetChrome } from './SheetContext';
import { SheetFooter } from './SheetFooter';
import { SheetHeader } from './SheetHeader';

export interface SheetContentProps extends SheetChrome {
  /** Pass `false` while `onClose` may refuse, such as with unsaved text. */
  canDragToClose?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

interface SheetPanelProps extends SheetContentProps {
  isOpen: boolean;
  /** Called when the sheet has left the screen. */
  onHidden: () => void;
}

/** A sheet that is as high as its content, and scrolls when that exceeds the screen. */
export function SheetPanel({
  isOpen,
  onHidden,
  canDragToClose = true,
  contentStyle,
  children,
  ...chrome
}: SheetPanelProps): React.JSX.Element {
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const hasFooter = Boolean(chrome.footer);
  // The library's enableFooterMarginAdjustment can miss a footer that is measured before the content.
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomPadding = hasFooter ? footerHeight + spacing.space8 : Math.max(insets.bottom, spacing.space16);

  useEffect(() => {
    if (isOpen) {
      sheetRef.current?.snapToIndex(0);
    } else {
      sheetRef.current?.forceClose();
    }
  }, [isOpen]);

  return (
    <SheetContext.Provider value={{ ...chrome, onFooterHeightChange: setFooterHeight }}>
      <View
        role="dialog"
        aria-modal={isOpen}
        aria-hidden={!isOpen}
        aria-label={chrome.title}
        onAccessibilityEscape={chrome.onClose}
        style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
      >
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityLabel={null}
          accessibilityRole={null}
          animationConfigs={motion.timing}
          backdropComponent={SheetBackdrop}
          backgroundComponent={null}
          enableBlurKeyboardOnGesture
          enableOverDrag={false}
          enablePanDownToClose={canDragToClose}
          footerComponent={hasFooter ? SheetFooter : undefined}
          handleComponent={SheetHeader}
          keyboardBlurBehavior="restore"
          onClose={onHidden}
          overDragResistanceFactor={0}
          style={styles.sheet}
          topInset={insets.top + spacing.space8}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: bottomPadding }, contentStyle]}>{children}</View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </SheetContext.Provider>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    closing: { pointerEvents: 'none' },
    sheet: {
      borderTopLeftRadius: radii.radius32,
      borderTopRightRadius: radii.radius32,
      backgroundColor: colors.cardBackground,
    },
    content: { gap: spacing.space16, paddingHorizontal: spacing.space20, paddingTop: spacing.space8 },
  });
