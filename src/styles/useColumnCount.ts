import { useWindowDimensions } from 'react-native';

/** The average width of a character, relative to the font size. */
const CHARACTER_WIDTH_RATIO = 0.54;

interface LabelGrid {
  /** In order of preference. */
  columnCounts: number[];
  fontSize: number;
  /** The width of a column that its label cannot use. */
  columnPadding: number;
  /** The width of the window that the grid cannot use. */
  margin: number;
}

/** Returns the first of `columnCounts` at which the longest word of `labels` fits in a column, or 1. */
export function useColumnCount(labels: string[], grid: LabelGrid): number {
  const { width, fontScale } = useWindowDimensions();
  const wordLength = Math.max(...labels.flatMap(label => label.split(' ')).map(word => word.length));
  const columnWidth = wordLength * grid.fontSize * fontScale * CHARACTER_WIDTH_RATIO + grid.columnPadding;
  return grid.columnCounts.find(count => count * columnWidth <= width - grid.margin) ?? 1;
}
