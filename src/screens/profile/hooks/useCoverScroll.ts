import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** The offset at which the profile card reaches the header. */
const COLLAPSE_OFFSET = 48;

interface CoverScroll {
  isCollapsed: boolean;
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

export function useCoverScroll(): CoverScroll {
  const [isCollapsed, setIsCollapsed] = useState(false);
  return {
    isCollapsed,
    onScroll: event => setIsCollapsed(event.nativeEvent.contentOffset.y > COLLAPSE_OFFSET),
  };
}
