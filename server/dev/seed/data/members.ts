import { getSeedId } from '../seedIds.js';

export interface SeedMember {
  id: string;
  email: string;
  displayName: string;
  language: string;
  inviteCode: string;
  /** How many of the generated places this member submitted. */
  generatedPlaceCount: number;
}

/** `mara` (free), `nadia` (Pro) and `ruben` (reviewer) are the test logins. */
export const SEED_MEMBERS = {
  mara: {
    id: getSeedId('member:mara'),
    email: 'member@vestige.test',
    displayName: 'Mara Lindqvist',
    language: 'en',
    inviteCode: 'K7MQ2XPA',
    generatedPlaceCount: 9,
  },
  nadia: {
    id: getSeedId('member:nadia'),
    email: 'pro@vestige.test',
    displayName: 'Nadia Ferrant',
    language: 'en',
    inviteCode: 'N4DF8RTW',
    generatedPlaceCount: 24,
  },
  ruben: {
    id: getSeedId('member:ruben'),
    email: 'reviewer@vestige.test',
    displayName: 'Ruben Oakhart',
    language: 'en',
    inviteCode: 'R6BK3HZE',
    generatedPlaceCount: 12,
  },
  jonas: {
    id: getSeedId('member:jonas'),
    email: 'jonas@vestige.test',
    displayName: 'Jonas Weidner',
    language: 'de',
    inviteCode: 'J9WD5NVC',
    generatedPlaceCount: 32,
  },
  ines: {
    id: getSeedId('member:ines'),
    email: 'ines@vestige.test',
    displayName: 'Inês Carvalo',
    language: 'pt',
    inviteCode: 'C3RV7LSM',
    generatedPlaceCount: 38,
  },
  tomek: {
    id: getSeedId('member:tomek'),
    email: 'tomek@vestige.test',
    displayName: 'Tomek Brzeski',
    language: 'pl',
    inviteCode: 'T8BZ4KGY',
    generatedPlaceCount: 46,
  },
  aiko: {
    id: getSeedId('member:aiko'),
    email: 'aiko@vestige.test',
    displayName: 'Aiko Moriyane',
    language: 'ja',
    inviteCode: 'A5MY9NQD',
    generatedPlaceCount: 28,
  },
  elise: {
    id: getSeedId('member:elise'),
    email: 'elise@vestige.test',
    displayName: 'Élise Varenne',
    language: 'fr',
    inviteCode: 'E2VR6NXB',
    generatedPlaceCount: 18,
  },
  pavel: {
    id: getSeedId('member:pavel'),
    email: 'pavel@vestige.test',
    displayName: 'Pavel Dusek',
    language: 'cs',
    inviteCode: 'P7DS2KWF',
    generatedPlaceCount: 60,
  },
  lucia: {
    id: getSeedId('member:lucia'),
    email: 'lucia@vestige.test',
    displayName: 'Lucía Orbaneja',
    language: 'es',
    inviteCode: 'L4RB8JHU',
    generatedPlaceCount: 14,
  },
  matteo: {
    id: getSeedId('member:matteo'),
    email: 'matteo@vestige.test',
    displayName: 'Matteo Ferrandi',
    language: 'it',
    inviteCode: 'M6FD3TZR',
    generatedPlaceCount: 6,
  },
  sanne: {
    id: getSeedId('member:sanne'),
    email: 'sanne@vestige.test',
    displayName: 'Sanne Veldkamp',
    language: 'nl',
    inviteCode: 'S9VK5PEA',
    generatedPlaceCount: 4,
  },
  vera: {
    id: getSeedId('member:vera'),
    email: 'vera@vestige.test',
    displayName: 'Вера Ольшанская',
    language: 'ru',
    inviteCode: 'V3LH7CGN',
    generatedPlaceCount: 10,
  },
  archive: {
    id: getSeedId('member:archive'),
    email: 'archive@vestige.test',
    displayName: 'Vestige Archive',
    language: 'en',
    inviteCode: 'H8RC4VXS',
    generatedPlaceCount: 0,
  },
} satisfies Record<string, SeedMember>;

export type SeedMemberKey = keyof typeof SEED_MEMBERS;
