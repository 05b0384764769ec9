import { MIN_TOUCH_SIZE } from '../../../src/styles/metrics';
import { getNativeProps } from './getNativeProps';

export interface LayoutProblem {
  type: 'clippedText' | 'truncatedText' | 'brokenWord' | 'unnamedControl' | 'smallControl';
  detail: string;
}

const CONTROL_SELECTOR =
  'input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=slider]';
const IGNORED_SELECTOR = '[aria-hidden=true], .leaflet-container';
const TOLERANCE_POINTS = 1.5;
const AXES = [
  { overflow: 'overflowX', start: 'left', end: 'right' },
  { overflow: 'overflowY', start: 'top', end: 'bottom' },
] as const;

function findVisibleElements(selector: string): HTMLElement[] {
  return [...document.querySelectorAll<HTMLElement>(selector)].filter(
    element =>
      !element.closest(IGNORED_SELECTOR) &&
      element.checkVisibility({ visibilityProperty: true, opacityProperty: true }),
  );
}

/** Whether `text` extends beyond its own background or a clipping ancestor, without being able to scroll. */
function isClipped(text: HTMLElement): boolean {
  const textRect = text.getBoundingClientRect();
  return AXES.some(({ overflow, start, end }) => {
    let isBackgroundFound = false;
    for (let ancestor = text.parentElement; ancestor; ancestor = ancestor.parentElement) {
      const style = getComputedStyle(ancestor);
      if (['auto', 'scroll'].includes(style[overflow])) {
        return false;
      }
      const rect = ancestor.getBoundingClientRect();
      const hasBackground = style.backgroundColor !== 'rgba(0, 0, 0, 0)';
      const hasEdge = style[overflow] !== 'visible' || (hasBackground && !isBackgroundFound);
      isBackgroundFound ||= hasBackground;
      const excess = Math.max(rect[start] - textRect[start], textRect[end] - rect[end]);
      if (hasEdge && excess > TOLERANCE_POINTS) {
        return true;
      }
    }
    return false;
  });
}

function isTruncated(text: HTMLElement): boolean {
  const { numberOfLines, adjustsFontSizeToFit } = getNativeProps(text);
  const hiddenHeight = text.scrollHeight - text.clientHeight;
  const exceedsBox =
    text.scrollWidth > text.clientWidth || hiddenHeight > parseFloat(getComputedStyle(text).fontSize) / 2;
  return numberOfLines !== undefined && !adjustsFontSizeToFit && exceedsBox;
}

function findBrokenWords(text: HTMLElement): string[] {
  return [...text.childNodes]
    .filter(node => node instanceof Text)
    .flatMap(node =>
      [...node.data.matchAll(/[\p{L}\p{N}]+/gu)].flatMap(({ 0: word, index }) => {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lineTops = new Set([...range.getClientRects()].filter(r => r.width > 0).map(r => r.top));
        return lineTops.size > 1 ? [word] : [];
      }),
    );
}

function findTextProblems(text: HTMLElement): LayoutProblem[] {
  const detail = text.textContent.slice(0, 60);
  if (isClipped(text)) {
    return [{ type: 'clippedText', detail }];
  }
  if (isTruncated(text)) {
    return [{ type: 'truncatedText', detail }];
  }
  return findBrokenWords(text).map(word => ({ type: 'brokenWord', detail: word }));
}

function getTargetSize(control: HTMLElement): number {
  const { hitSlop = 0 } = getNativeProps(control);
  const insets =
    typeof hitSlop === 'number' ? { top: hitSlop, bottom: hitSlop, left: hitSlop, right: hitSlop } : hitSlop;
  const { top = 0, bottom = 0, left = 0, right = 0 } = insets;
  return Math.min(control.offsetWidth + left + right, control.offsetHeight + top + bottom);
}

function findControlProblems(control: HTMLElement): LayoutProblem[] {
  // An icon is a character of the private use area.
  const name = (control.ariaLabel ?? control.textContent).replace(/\p{Co}/gu, '').trim();
  const size = getTargetSize(control);
  if (!name) {
    return [{ type: 'unnamedControl', detail: control.role ?? control.tagName }];
  }
  return size < MIN_TOUCH_SIZE ? [{ type: 'smallControl', detail: `${name.slice(0, 60)}: ${size}` }] : [];
}

/** Inspects the focused screen and its sheets, including the content that is scrolled out of view. */
export function findLayoutProblems(): LayoutProblem[] {
  return [
    ...findVisibleElements('[dir=auto]:not(input, textarea)').flatMap(findTextProblems),
    ...findVisibleElements(CONTROL_SELECTOR).flatMap(findControlProblems),
  ];
}
