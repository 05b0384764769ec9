import type { CategoryId } from '../../../api/generatedApi';
import { CATEGORY_IDS } from '../../place/categories';
import type { Cluster } from './marker';

/** `start` and `share` are fractions of the ring. */
interface RingSegment {
  categoryId: CategoryId;
  start: number;
  share: number;
}

/** Segments follow the order of the categories, so the same mix always draws the same ring. */
export function getRingSegments({ categoryCounts, placeCount }: Cluster): RingSegment[] {
  let start = 0;
  return CATEGORY_IDS.filter(categoryId => categoryCounts[categoryId]).map(categoryId => {
    const segment = { categoryId, start, share: (categoryCounts[categoryId] ?? 0) / placeCount };
    start += segment.share;
    return segment;
  });
}
