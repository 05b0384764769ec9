import type { Insets } from 'react-native';

/** Props that a phone honours and react-native-web does not write to the DOM. */
export interface NativeProps {
  adjustsFontSizeToFit?: boolean;
  allowFontScaling?: boolean;
  hitSlop?: number | Insets;
  maxFontSizeMultiplier?: number;
  numberOfLines?: number;
}

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: NativeProps | null;
}

/** Reads them from the components that rendered `element`, up to its parent element. */
export function getNativeProps(element: Element): NativeProps {
  const [, elementFiber] = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$')) ?? [];
  let props: NativeProps = {};
  let fiber: Fiber | null = elementFiber?.return ?? null;
  while (fiber && typeof fiber.type !== 'string') {
    props = { ...fiber.memoizedProps, ...props };
    fiber = fiber.return;
  }
  return props;
}
