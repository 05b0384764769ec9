import { useContext, useEffect, useId } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { BottomBarContext } from '../common/overlayContexts';

/** Returns the `onLayout` of a view at the bottom edge of the screen that a snackbar must not cover. */
export function useBottomBarLayout(): (event: LayoutChangeEvent) => void {
  const setBarHeight = useContext(BottomBarContext);
  const barId = useId();
  useEffect(() => () => setBarHeight?.(barId, 0), [barId, setBarHeight]);
  return event => setBarHeight?.(barId, event.nativeEvent.layout.height);
}
