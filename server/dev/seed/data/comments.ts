import type { Language } from '../../../src/i18n/language.js';
import type { FeaturedPlaceKey } from './featuredPlaces.js';
import type { SeedMemberKey } from './members.js';

export interface SeedComment {
  author: SeedMemberKey;
  ageHours: number;
  /** The version in the author's language is the comment. The translator stand-in returns the others. */
  texts: Partial<Record<Language, string>>;
}

export interface SeedThread extends SeedComment {
  place: FeaturedPlaceKey;
  isQuestion?: boolean;
  replies?: SeedComment[];
}

export const SEED_THREADS = {
  nightShift: {
    place: 'halvorn',
    author: 'jonas',
    ageHours: 2,
    texts: {
      de: 'Mein Großvater hat hier bis zur allerletzten Woche in der Nachtschicht gearbeitet.',
      en: 'My grandfather worked the night shift here until the very last week.',
      fr: 'Mon grand-père a travaillé ici de nuit jusqu’à la toute dernière semaine.',
    },
    replies: [
      {
        author: 'ines',
        ageHours: 1.2,
        texts: {
          pt: 'Será que ele saberia para que servia o pequeno anexo de tijolo?',
          en: 'Would he know what the small brick annex was used for?',
          de: 'Weiß er vielleicht, wofür der kleine Backsteinanbau genutzt wurde?',
        },
      },
      {
        author: 'jonas',
        ageHours: 0.7,
        texts: { de: 'Das Lohnbüro. Ich suche mal ein Foto.', en: 'The pay office. I’ll look for a photo.' },
      },
    ],
  },
  // It has no translation, so that the failure note can be seen.
  towerCollapse: {
    place: 'halvorn',
    author: 'tomek',
    ageHours: 26,
    texts: { pl: 'Szczyt chłodni runął zeszłej zimy.' },
  },
  eveningLight: {
    place: 'halvorn',
    author: 'aiko',
    ageHours: 75,
    texts: {
      ja: '10月は湖沿いの道から見る夕方の光がきれいです。',
      en: 'The evening light from the lake path is beautiful in October.',
      de: 'Das Abendlicht vom Seeweg aus ist im Oktober wunderschön.',
    },
    replies: [
      {
        author: 'sanne',
        ageHours: 70,
        texts: {
          nl: 'Is het pad ook geschikt voor een kinderwagen?',
          en: 'Is the path suitable for a pram too?',
        },
      },
      {
        author: 'pavel',
        ageHours: 68,
        texts: {
          cs: 'Ano, až k lavičce je to rovný štěrk.',
          en: 'Yes, it’s level gravel as far as the bench.',
        },
      },
      {
        author: 'nadia',
        ageHours: 52,
        texts: {
          en: 'Half an hour before sunset worked best for me.',
          de: 'Eine halbe Stunde vor Sonnenuntergang war es bei mir am besten.',
        },
      },
      {
        author: 'lucia',
        ageHours: 49,
        texts: {
          es: 'Lo apunto para el otoño que viene, gracias.',
          en: 'I’m noting that for next autumn, thank you.',
        },
      },
    ],
  },
  eastWing: {
    place: 'stOrla',
    author: 'elise',
    ageHours: 1,
    isQuestion: true,
    texts: {
      fr: 'Quelqu’un sait-il quand l’aile est a été ajoutée ? Elle ne figure pas sur le plan de 1926.',
      en: 'Does anyone know when the east wing was added? It’s missing from the 1926 plan.',
      de: 'Weiß jemand, wann der Ostflügel angebaut wurde? Auf dem Plan von 1926 fehlt er.',
    },
    replies: [
      {
        author: 'ruben',
        ageHours: 0.5,
        texts: {
          en: 'The county archive has a building permit dated 1931.',
          de: 'Im Kreisarchiv liegt eine Baugenehmigung von 1931.',
        },
      },
    ],
  },
  stationClock: {
    place: 'velmoor',
    author: 'mara',
    ageHours: 30,
    texts: {
      en: 'The station clock was still there in 2019, stopped at ten past four.',
      de: 'Die Bahnhofsuhr hing 2019 noch dort, stehen geblieben um zehn nach vier.',
    },
    replies: [
      {
        author: 'jonas',
        ageHours: 3,
        texts: {
          de: 'Sie hängt immer noch. Von der Fußgängerbrücke sieht man sie gut.',
          en: 'It’s still up. You can see it well from the footbridge.',
        },
      },
    ],
  },
  viaductStone: {
    place: 'norrick',
    author: 'matteo',
    ageHours: 9,
    isQuestion: true,
    texts: {
      it: 'Da quale cava viene la pietra degli archi? Il colore è insolito.',
      en: 'Which quarry did the stone for the arches come from? The colour is unusual.',
    },
  },
  shipwreckDunes: {
    place: 'ansa',
    author: 'vera',
    ageHours: 14,
    texts: {
      ru: 'За десять лет дюны подошли почти к самой корме.',
      en: 'In ten years the dunes have come almost up to the stern.',
    },
  },
  minersBand: {
    place: 'brackwater',
    author: 'pavel',
    ageHours: 44,
    texts: {
      cs: 'Hornická kapela hraje u brány každý rok první neděli v září.',
      en: 'The miners’ band plays at the gate every year on the first Sunday in September.',
    },
  },
  ferrisWheel: {
    place: 'lunaris',
    author: 'nadia',
    ageHours: 5,
    texts: {
      en: 'The wheel still turns a little when the wind is from the west.',
      de: 'Bei Westwind dreht sich das Riesenrad noch ein wenig.',
    },
  },
} satisfies Record<string, SeedThread>;
