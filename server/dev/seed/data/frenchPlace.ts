import { FEATURED_PLACES } from './featuredPlaces.js';

const { id, description, history } = FEATURED_PLACES.belisande;

/** The seed stores this place's texts in French. Its English ones serve as their translations. */
export const FRENCH_PLACE = {
  id,
  description: {
    en: description,
    fr: 'Six cents fauteuils rouges font face à un cadre de scène doré, et un arbre occupe désormais le milieu du plateau. Les archives municipales photographient la salle à quelques années d’intervalle.',
  },
  history: {
    en: history,
    fr: 'Un hôtel thermal fit bâtir le théâtre en 1896 pour ses clients désœuvrés après le dîner. Devenu cinéma en 1934, il ferma en 1971, au milieu d’une semaine de projections. La cage de scène a perdu son toit en 2018.',
  },
};
