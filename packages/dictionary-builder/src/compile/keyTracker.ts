function getCommonPrefixLength(left: string, right: string): number {
  let length = 0;
  while (length < left.length && left[length] === right[length]) {
    length++;
  }
  return length;
}

/**
 * Returns a function that takes the keys of one entry in turn. It returns the length of the key's
 * longest common prefix with an earlier key, or null for a repeated key. A prefix search for
 * `shared_length < length(prefix)` then finds the entry once, without DISTINCT.
 */
export function createKeyTracker(): (key: string) => number | null {
  const earlierKeys: string[] = [];
  return (key) => {
    if (earlierKeys.includes(key)) {
      return null;
    }
    const lengths = earlierKeys.map((earlierKey) => getCommonPrefixLength(earlierKey, key));
    earlierKeys.push(key);
    return Math.max(0, ...lengths);
  };
}
