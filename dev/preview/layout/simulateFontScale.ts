import { Dimensions } from 'react-native';
import { getNativeProps } from './getNativeProps';

const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span';

function getTextScale(element: Element, fontScale: number): number {
  const { allowFontScaling = true, maxFontSizeMultiplier = fontScale } = getNativeProps(element);
  return allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
}

/** Applies the system's text size setting, which react-native-web fixes at 1. */
export function simulateFontScale(fontScale: number): void {
  const scaledElements = new WeakSet<Element>();

  function scaleNewTexts(): void {
    // All sizes are read before any is written, because a nested text may inherit its size.
    const texts = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)]
      .filter(element => !scaledElements.has(element))
      .map(element => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight };
      });
    for (const { element, fontSize, lineHeight } of texts) {
      const scale = getTextScale(element, fontScale);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * scale}px`;
      scaledElements.add(element);
    }
  }

  function reportFontScale(): void {
    Dimensions.get('window').fontScale = fontScale;
  }

  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
  new MutationObserver(scaleNewTexts).observe(document.body, { childList: true, subtree: true });
}
