import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { SystemBanner } from './SystemBanner';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

/** Supplies a phone's safe areas, which `SafeAreaProvider` measures as zero in a browser. */
export function DeviceScreen({ children }: { children: ReactNode }): React.JSX.Element {
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
      <svg className="status-bar" viewBox="0 0 390 47" aria-hidden>
        <path d="M292 32v-4h3v4zm5 0v-6h3v6zm5 0v-9h3v9zm5 0V21h3v11z" />
        <path d="M326 32l-8-8a11.5 11.5 0 0 1 16 0z" />
        <rect x="341" y="21" width="23" height="11" rx="3.5" />
      </svg>
      <div className="clock" aria-hidden />
      <div className="home-indicator" aria-hidden />
      <SystemBanner />
    </SafeAreaFrameContext>
  );
}
