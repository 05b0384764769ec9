import { Portal } from '@gorhom/portal';
import React, { useContext, useEffect, useId, useState } from 'react';
import { Keyboard } from 'react-native';
import { ThemeProvider, useTheme } from '../../styles';
import { SheetCountContext } from './overlayContexts';
import { SheetPanel, type SheetContentProps } from './sheet/SheetPanel';
import { useBackButton } from './useBackButton';

interface SheetProps extends SheetContentProps {
  /** Setting it to `false` slides the sheet out; unmounting removes it at once. */
  isOpen?: boolean;
}

/**
 * A sheet over the current screen and its tab bar. Its children render in `ScreenOverlays` one commit
 * later, so keep context providers and the state of text inputs inside them.
 */
export function Sheet({ isOpen = true, ...contentProps }: SheetProps): React.JSX.Element | null {
  const [isMounted, setIsMounted] = useState(isOpen);
  // The portal host renders its children without keys, so one sheet would inherit another's state.
  const panelKey = useId();
  const { scheme } = useTheme();
  const changeSheetCount = useContext(SheetCountContext);
  useBackButton(isOpen, contentProps.onClose);

  useEffect(() => {
    if (!isOpen) {
      return;
    }
    // The keyboard of a field behind the sheet would cover it.
    Keyboard.dismiss();
    changeSheetCount?.(1);
    return () => changeSheetCount?.(-1);
  }, [isOpen, changeSheetCount]);

  if (isOpen && !isMounted) {
    setIsMounted(true);
  }
  if (!isMounted) {
    return null;
  }

  function handleHidden(): void {
    setIsMounted(false);
    if (isOpen) {
      contentProps.onClose();
    }
  }

  return (
    <Portal>
      <ThemeProvider key={panelKey} scheme={scheme}>
        <SheetPanel {...contentProps} isOpen={isOpen} onHidden={handleHidden} />
      </ThemeProvider>
    </Portal>
  );
}
