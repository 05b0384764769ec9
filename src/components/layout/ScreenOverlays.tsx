import { PortalProvider } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import React, { useCallback, useContext, useReducer, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { BottomBarContext, OverlayStateContext, SheetCountContext } from '../common/overlayContexts';
import { Snackbar } from '../common/Snackbar';

const SNACKBAR_GAP = 8;

interface ScreenOverlaysProps {
  children: ReactNode;
}

/**
 * Wraps each stack screen and hosts its sheets, confirmation and snackbar. A single host at the root
 * would be covered by iOS's native modals, and would keep a sheet above the next screen.
 */
export function ScreenOverlays({ children }: ScreenOverlaysProps): React.JSX.Element {
  const { confirmation, snackbar } = useContext(OverlayStateContext);
  const isFocused = useIsFocused();
  const [sheetCount, changeSheetCount] = useReducer((count: number, change: number) => count + change, 0);
  const [heightByBarId, setHeightByBarId] = useState<Record<string, number>>({});
  const setBarHeight = useCallback(
    (barId: string, height: number) => setHeightByBarId(heights => ({ ...heights, [barId]: height })),
    [],
  );
  const bottomInset = Math.max(useSafeAreaInsets().bottom, SNACKBAR_GAP, ...Object.values(heightByBarId));

  return (
    <View style={styles.screen}>
      <SheetCountContext.Provider value={changeSheetCount}>
        <BottomBarContext.Provider value={setBarHeight}>
          <PortalProvider>
            {/* Android has no modal views, so TalkBack would otherwise reach the screen behind a sheet. */}
            <View
              collapsable={false}
              importantForAccessibility={sheetCount > 0 ? 'no-hide-descendants' : 'auto'}
              style={styles.screen}
            >
              {children}
            </View>
            {isFocused && confirmation && <ConfirmSheet {...confirmation} />}
          </PortalProvider>
        </BottomBarContext.Provider>
      </SheetCountContext.Provider>
      {isFocused && snackbar && (
        <View style={[styles.snackbar, { bottom: bottomInset + SNACKBAR_GAP }]}>
          <Snackbar key={snackbar.expiresAt} {...snackbar} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  snackbar: { position: 'absolute', left: 16, right: 16 },
});
