import { getSeedId } from '../seedIds.js';
import type { FeaturedPlace } from './featuredPlaceType.js';

/** Within 25 km of the preview's simulated position, 52.39, 13.06. */
export const NEARBY_PLACES = {
  halvorn: {
    id: getSeedId('place:halvorn'),
    name: 'Halvorn Power Plant',
    categoryId: 'industrial',
    scene: 'industrial-cooling-towers',
    condition: 'decaying',
    lat: 52.3668,
    lng: 13.0879,
    yearAbandoned: 1987,
    proOnly: false,
    targetRating: 4.7,
    photographers: ['pavel', 'jonas', 'ines'],
    description:
      'Three cooling towers stand over a flooded ash pond, and the tallest has lost its crown. On a still morning the lake path gives the whole skyline twice.',
    history:
      'Opened in 1956, the plant lit half the valley and employed 900 people at its peak. The last turbine stopped in March 1987. Plans for a paper mill and later a film studio came to nothing, and birch took the coal yard. Frost brought down the rim of the north tower in the winter of 2024.',
  },
  velmoor: {
    id: getSeedId('place:velmoor'),
    name: 'Velmoor Junction',
    categoryId: 'transport',
    scene: 'transport-station-hall',
    condition: 'decaying',
    lat: 52.3755,
    lng: 12.9795,
    yearAbandoned: 1994,
    proOnly: false,
    targetRating: 4.6,
    photographers: ['jonas', 'tomek', 'mara'],
    description:
      'An iron and glass train shed with a red railcar still waiting at platform two. The open end of the hall faces the public footbridge, and the clock has read ten past four for thirty years.',
    history:
      'Four lines met here from 1891, and the refreshment room served until midnight. A bypass took the expresses in 1978 and the last local train left in May 1994. The railcar failed that same evening and was never collected.',
  },
  stOrla: {
    id: getSeedId('place:stOrla'),
    name: 'St. Orla Sanatorium',
    categoryId: 'medical',
    scene: 'medical-sanatorium-facade',
    condition: 'decaying',
    lat: 52.4432,
    lng: 13.1478,
    yearAbandoned: 1974,
    proOnly: false,
    targetRating: 4.9,
    photographers: ['elise', 'aiko', 'tomek'],
    description:
      'Two tiers of south-facing arcades spread from a clock tower whose copper dome is now gone. The full front, with its dry fountain, can be seen from the avenue.',
    history:
      'A miners’ insurance fund built St. Orla in 1902 so that tuberculosis patients could lie in the pine air for six hours a day. Antibiotics emptied its 340 beds. It served as a convalescent home until 1974, and a storm took the dome in 2021.',
  },
  norrick: {
    id: getSeedId('place:norrick'),
    name: 'Norrick Viaduct',
    categoryId: 'transport',
    scene: 'transport-viaduct',
    condition: 'ruined',
    lat: 52.3135,
    lng: 13.0122,
    yearAbandoned: 1968,
    proOnly: false,
    targetRating: 4.7,
    photographers: ['tomek', 'pavel', 'nadia'],
    description:
      'Eleven sandstone arches carry a strip of young woodland across the valley. The river trail passes beneath the tallest, where swifts nest in the drainage holes.',
    history:
      'Six hundred masons finished the viaduct in 1874, a year ahead of the railway it was meant for. It carried timber and day trippers until the branch closed in 1968. Heritage trains crossed on summer Sundays until a survey found that the fifth pier was leaning.',
  },
  brackwater: {
    id: getSeedId('place:brackwater'),
    name: 'Brackwater Colliery',
    categoryId: 'industrial',
    scene: 'industrial-mine-headframe',
    condition: 'ruined',
    lat: 52.3168,
    lng: 13.1692,
    yearAbandoned: 1964,
    proOnly: false,
    targetRating: 4.3,
    photographers: ['pavel', 'mara', 'jonas'],
    description:
      'The red headframe and its brick winding house rise alone from a meadow. Both sheave wheels are still in place and are clearly visible from the public footpath.',
    history:
      'The shaft was sunk in 1888 and reached 410 metres. Water broke into the lower seam one Sunday in 1964, when nobody was below, and the pumps never caught up. Former miners repainted the headframe every five years until 2008.',
  },
  aldenmere: {
    id: getSeedId('place:aldenmere'),
    name: 'Aldenmere Belfry',
    categoryId: 'religious',
    scene: 'religious-flooded-bell-tower',
    condition: 'ruined',
    lat: 52.3508,
    lng: 12.8641,
    yearAbandoned: 1953,
    proOnly: false,
    targetRating: 4.8,
    photographers: ['ines', 'elise', 'aiko'],
    description:
      'A white bell tower stands in open water, all that shows of a drowned village. In dry autumns the roofline of the nave surfaces beside it.',
    history:
      'Aldenmere’s 212 residents moved uphill in 1953 to make way for the reservoir. Their houses were pulled down, but the tower was kept as a mark for boats. The bells now hang in the new village and are rung each year on the day the valley was flooded.',
  },
  lunaris: {
    id: getSeedId('place:lunaris'),
    name: 'Lunaris Fun Park',
    categoryId: 'leisure',
    scene: 'leisure-ferris-wheel',
    condition: 'decaying',
    lat: 52.5321,
    lng: 13.1524,
    yearAbandoned: 2002,
    proOnly: true,
    targetRating: 4.8,
    photographers: ['aiko', 'nadia', 'lucia'],
    description:
      'A wheel of yellow gondolas rises above the spruce trees and still turns a little in a west wind. The canal towpath has the clearest view.',
    history:
      'Lunaris opened in 1969 with a space theme and drew a million visitors in its best summer. New owners borrowed heavily for a roller coaster that never passed inspection. The gates closed in 2002, and every ride but the wheel was sold.',
  },
  marrowby: {
    id: getSeedId('place:marrowby'),
    name: 'Marrowby Castle',
    categoryId: 'residential',
    scene: 'residential-castle',
    condition: 'ruined',
    lat: 52.2235,
    lng: 12.8857,
    yearAbandoned: 1946,
    proOnly: false,
    targetRating: 4.4,
    photographers: ['jonas', 'ines', 'pavel'],
    description:
      'A lakeside castle of round towers and slate spires, roofless since a fire. The ferry landing across the water looks straight at its great hall.',
    history:
      'It looks medieval, but a sugar merchant built Marrowby in 1868 from drawings in a novel. The family left in 1946 and their heirs have disputed it ever since. Lightning set the roof alight in 2019, and both spires fell that night.',
  },
} satisfies Record<string, FeaturedPlace>;
