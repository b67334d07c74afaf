function getCommonPrefixLength(left: string, right: string): number {
  let length = 0;
  while (length < left.length && left[length] === right[length]) {
    length++;
  }
  return length;
}

/**
 * Gives each distinct key of one entry the length of its longest common prefix with an earlier key.
 * A prefix search for `shared_length < length(prefix)` then finds the entry once, without DISTINCT.
 */
export function addSharedLengths<Item extends { key: string }>(
  items: readonly Item[],
): (Item & { sharedLength: number })[] {
  const earlierKeys: string[] = [];
  return items.flatMap((item) => {
    if (earlierKeys.includes(item.key)) {
      return [];
    }
    const sharedLength = earlierKeys.reduce(
      (maxLength, key) => Math.max(maxLength, getCommonPrefixLength(key, item.key)),
      0,
    );
    earlierKeys.push(item.key);
    return [{ ...item, sharedLength }];
  });
}
