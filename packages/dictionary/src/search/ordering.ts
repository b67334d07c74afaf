type SortKey = number | boolean;

/** Compares by each key in turn, lower numbers and false first. */
export function compareBy<Item>(...getKeys: ((item: Item) => SortKey)[]) {
  return (left: Item, right: Item): number => {
    for (const getKey of getKeys) {
      const difference = Number(getKey(left)) - Number(getKey(right));
      if (difference !== 0) {
        return difference;
      }
    }
    return 0;
  };
}

/** Keeps the first item of each rank. */
export function removeRepeatedRanks<Item extends { rank: number }>(items: readonly Item[]): Item[] {
  const seenRanks = new Set<number>();
  return items.filter(({ rank }) => !seenRanks.has(rank) && seenRanks.add(rank));
}
