/** Draws up to `count` distinct indexes below `size`, in O(count), by a sparse Fisher–Yates shuffle. */
export function sampleIndexes(size: number, count: number, random: () => number): number[] {
  const swappedValues = new Map<number, number>();
  return Array.from({ length: Math.min(count, size) }, (_, position) => {
    const index = position + Math.floor(random() * (size - position));
    const value = swappedValues.get(index) ?? index;
    swappedValues.set(index, swappedValues.get(position) ?? position);
    return value;
  });
}

/** `random` returns a number in [0, 1), as Math.random does. */
export function sampleWithoutRepetition<Item>(
  items: readonly Item[],
  count: number,
  random: () => number,
): Item[] {
  return sampleIndexes(items.length, count, random).flatMap((index) =>
    items.slice(index, index + 1),
  );
}
