import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WINDOW_WIDTH = 360;

/** Whether a small phone or the system's text size leaves no room for optional icons and labels in a bar. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WINDOW_WIDTH;
}
