import { useWindowDimensions } from 'react-native';
import { clamp } from '../../utils/clamp';

/** How far the content's rounded top edge covers the hero. */
export const HERO_OVERLAP = 28;

const MIN_HERO_HEIGHT = 240;
const MAX_HERO_HEIGHT = 372;
/** The title, the facts, the safety banner and the footer. */
const HEIGHT_BELOW_HERO = 400;

/** The hero shrinks on a short screen, so that the safety banner is visible without scrolling. */
export function useHeroHeight(): number {
  return clamp(useWindowDimensions().height - HEIGHT_BELOW_HERO, MIN_HERO_HEIGHT, MAX_HERO_HEIGHT);
}
