const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/**
 * Takes one item from each of `sampleSize` equal runs of `items`. The offset within a run varies, because a
 * constant stride through a grid of tiles could stay in one column.
 */
function takeSample<Item>(items: Item[], sampleSize: number): Item[] {
  if (items.length <= sampleSize) {
    return items;
  }
  const indexes = Array.from({ length: sampleSize }, (_, runIndex) => {
    const offset = (0.5 + runIndex * GOLDEN_RATIO) % 1;
    return Math.floor(((runIndex + offset) * items.length) / sampleSize);
  });
  return items.filter((_, index) => indexes.includes(index));
}

/** Extrapolates the size of `items` from the byte count that `measureBytes` gives for a sample. */
export async function estimateBytes<Item>(
  items: Item[],
  sampleSize: number,
  measureBytes: (sample: Item[]) => Promise<number>,
): Promise<number> {
  const sample = takeSample(items, sampleSize);
  return sample.length === 0 ? 0 : Math.round(((await measureBytes(sample)) * items.length) / sample.length);
}
