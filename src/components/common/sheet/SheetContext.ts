import { createContext, type ReactNode } from 'react';

export interface SheetChrome {
  /** Without a title the sheet shows only its handle, and no close button. */
  title?: string;
  subtitle?: string;
  /** Rendered before the close button. */
  headerAction?: ReactNode;
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
  /** Called by the close button, the backdrop, Android's back button and a drag down. */
  onClose: () => void;
}

interface SheetContextValue extends SheetChrome {
  onFooterHeightChange?: (height: number) => void;
}

// The library takes these parts as component types. Context keeps the types stable between renders.
export const SheetContext = createContext<SheetContextValue>({
  onClose: () => {
    throw new Error('SheetContext was used outside SheetPanel');
  },
});
