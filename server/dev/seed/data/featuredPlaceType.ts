import type { SeedMemberKey } from './members.js';

export interface FeaturedPlace {
  id: string;
  name: string;
  categoryId: string;
  /** The name of its three images without the stage suffix. */
  scene: string;
  condition: string;
  lat: number;
  lng: number;
  yearAbandoned: number;
  proOnly: boolean;
  /** The average that its seeded ratings approximate. */
  targetRating: number;
  /** The authors of the three photos, in upload order. The first one also submitted the place. */
  photographers: [SeedMemberKey, SeedMemberKey, SeedMemberKey];
  description: string;
  history: string;
}
