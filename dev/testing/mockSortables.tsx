import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

interface GridProps<Item> {
  data: Item[];
  keyExtractor(item: Item): string;
  renderItem(info: { item: Item; index: number }): ReactNode;
}

/** Renders the items in order, without dragging. The library has no mock of its own. */
function Grid<Item>({ data, keyExtractor, renderItem }: GridProps<Item>): ReactNode {
  return data.map((item, index) => <View key={keyExtractor(item)}>{renderItem({ item, index })}</View>);
}

export function useItemContext(): { activationAnimationProgress: SharedValue<number> } {
  return { activationAnimationProgress: useSharedValue(0) };
}

export default { Grid, Handle: View };
