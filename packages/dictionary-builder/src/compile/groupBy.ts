/** Groups `items` in their order. An item whose key is null belongs to no group. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key | null,
): Map<Key | null, Item[]> {
  const groups = new Map<Key | null, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else if (key !== null) {
      groups.set(key, [item]);
    }
  }
  return groups;
}
