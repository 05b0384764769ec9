import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WINDOW_HEIGHT = 740;

/** In a short window, an illustration would push the text and buttons of a step out of view. */
export function useHasIllustration(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale >= MIN_SCALED_WINDOW_HEIGHT;
}
