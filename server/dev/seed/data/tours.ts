import type { FeaturedPlaceKey } from './featuredPlaces.js';
import type { SEED_MEMBERS } from './members.js';

interface SeedTour {
  title: string;
  theme: string;
  inviteCode: string;
  ageDays: number;
  owner: keyof typeof SEED_MEMBERS;
  members: (keyof typeof SEED_MEMBERS)[];
  places: FeaturedPlaceKey[];
}

export const SEED_TOURS: Record<string, SeedTour> = {
  // No test login is a member, so that each can try the code.
  ironAndSteam: {
    title: 'Iron and Steam',
    theme: 'Industrial heritage',
    inviteCode: 'AB12CD',
    ageDays: 60,
    owner: 'jonas',
    members: ['aiko', 'pavel', 'tomek'],
    places: ['halvorn', 'velmoor', 'brackwater', 'norrick', 'corvane'],
  },
  closeToHome: {
    title: 'Close to Home',
    theme: 'Industrial heritage',
    inviteCode: 'H7ME4K',
    ageDays: 12,
    owner: 'mara',
    members: ['aiko', 'jonas', 'nadia'],
    places: ['halvorn', 'stOrla', 'velmoor', 'norrick', 'brackwater'],
  },
  quietStones: {
    title: 'Quiet Stones',
    theme: 'Architecture',
    inviteCode: 'Q5ST8N',
    ageDays: 30,
    owner: 'mara',
    members: ['elise'],
    places: ['wrenhollow', 'aldenmere', 'marrowby', 'stAvel', 'zorvany', 'quillon'],
  },
  // Two of these places are Pro-only.
  afterClosingTime: {
    title: 'After Closing Time',
    theme: 'Nature returns',
    inviteCode: 'C9LT3X',
    ageDays: 21,
    owner: 'nadia',
    members: ['mara', 'tomek', 'ines'],
    places: ['tessling', 'belisande', 'lunaris', 'stOrla', 'valdombra'],
  },
  saltAndRust: {
    title: 'Salt and Rust',
    theme: 'Coasts',
    inviteCode: 'S2RU6T',
    ageDays: 45,
    owner: 'ines',
    members: ['mara', 'nadia', 'ruben'],
    places: ['gannetSands', 'halskerry', 'ansa'],
  },
};
