import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WINDOW_WIDTH = 260;

/** Whether the system's text size leaves no room for texts side by side. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WINDOW_WIDTH;
}
