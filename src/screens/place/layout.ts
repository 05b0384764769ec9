export const HERO_HEIGHT = 372;
/** How far the content's rounded top edge covers the hero. */
export const HERO_OVERLAP = 28;
export const HEADER_HEIGHT = 56;
