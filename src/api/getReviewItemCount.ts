import type { ReviewCounts, ReviewItemType } from './generatedApi';

/** Without `type`, returns the length of the whole queue. */
export function getReviewItemCount(counts: ReviewCounts, type?: ReviewItemType): number {
  return type ? (counts[type] ?? 0) : Object.values(counts).reduce((sum, count) => sum + count, 0);
}
