import { getSeedId } from '../seedIds.js';
import type { SeedMemberKey } from './members.js';

export interface SeedSubmission {
  id: string;
  name: string;
  categoryId: string;
  lat: number;
  lng: number;
  yearAbandoned: number;
  description: string;
  submitter: SeedMemberKey;
  ageDays: number;
  imageNames: string[];
  rejection?: { reason: string; note: string };
}

export const SEED_SUBMISSIONS = {
  // 80 m from Halvorn Power Plant, so that it shows the duplicate warning.
  halvornPumpHouse: {
    id: getSeedId('place:halvornPumpHouse'),
    name: 'Halvorn Pump House',
    categoryId: 'industrial',
    lat: 52.36752,
    lng: 13.0879,
    yearAbandoned: 1987,
    description:
      'The hall that pumped cooling water from the lake. Its green machines are clearly visible from the public footpath.',
    submitter: 'pavel',
    ageDays: 4.2,
    imageNames: ['industrial-turbine-hall-2', 'industrial-turbine-hall-3'],
  },
  skarvoy: {
    id: getSeedId('place:skarvoy'),
    name: 'Skarvoy Light',
    categoryId: 'civic',
    lat: 55.3841,
    lng: 14.0562,
    yearAbandoned: 1976,
    description:
      'A striped lighthouse on the last rock of the point, dark since the shipping lane moved south. The coast path has a good view.',
    submitter: 'mara',
    ageDays: 2.1,
    imageNames: ['civic-lighthouse-2', 'civic-lighthouse-3'],
  },
  // Contains entry instructions, so that it shows the highlighted phrases.
  eschenau: {
    id: getSeedId('place:eschenau'),
    name: 'Eschenau Signal Station',
    categoryId: 'military',
    lat: 52.1412,
    lng: 12.6127,
    yearAbandoned: 1991,
    description:
      'Two radomes and a barracks block on the hill above the village. There is a hole in the fence behind the garages, and you can climb in through a window.',
    submitter: 'tomek',
    ageDays: 0.4,
    imageNames: ['military-radar-domes-2'],
  },
  hoshimi: {
    id: getSeedId('place:hoshimi'),
    name: 'Hoshimi Playland',
    categoryId: 'leisure',
    lat: 36.3712,
    lng: 138.9214,
    yearAbandoned: 1999,
    description:
      'The wheel of a hillside fun park, now surrounded by cedars. The station platform faces it directly.',
    submitter: 'aiko',
    ageDays: 0.1,
    imageNames: ['leisure-ferris-wheel-2'],
  },
  rosenhag: {
    id: getSeedId('place:rosenhag'),
    name: 'Rosenhag Manor',
    categoryId: 'residential',
    lat: 53.3124,
    lng: 12.7341,
    yearAbandoned: 1952,
    description:
      'A turreted manor on the lake shore, empty since the estate was divided. The cellar door on the north side is unlocked.',
    submitter: 'mara',
    ageDays: 7,
    imageNames: ['residential-castle-2'],
    rejection: {
      reason: 'entry_instructions',
      note: 'The photos are lovely. Only the last sentence has to go.',
    },
  },
} satisfies Record<string, SeedSubmission>;
