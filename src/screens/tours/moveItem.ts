export function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  const otherItems = items.filter((_item, index) => index !== fromIndex);
  return [...otherItems.slice(0, toIndex), items[fromIndex], ...otherItems.slice(toIndex)];
}
