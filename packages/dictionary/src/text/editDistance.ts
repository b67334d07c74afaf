/** SQLite stores an integer below 2^23 in three bytes. */
const LETTER_MASK_BIT_COUNT = 23;

/**
 * Counts insertions, deletions, substitutions and transpositions of neighbouring letters.
 * Returns Infinity if more than `maxDistance` are needed.
 */
export function getEditDistance(source: string, target: string, maxDistance: number): number {
  if (source === target) {
    return 0;
  }
  if (maxDistance === 0 || Math.abs(source.length - target.length) > maxDistance) {
    return Infinity;
  }
  let index = 0;
  while (source[index] === target[index]) {
    index++;
  }
  const isTransposition =
    source[index] === target[index + 1] && source[index + 1] === target[index];
  const next = index + 1;
  const remainingDistance = maxDistance - 1;
  return (
    1 +
    Math.min(
      getEditDistance(source.slice(next), target.slice(next), remainingDistance),
      getEditDistance(source.slice(next), target.slice(index), remainingDistance),
      getEditDistance(source.slice(index), target.slice(next), remainingDistance),
      isTransposition
        ? getEditDistance(source.slice(next + 1), target.slice(next + 1), remainingDistance)
        : Infinity,
    )
  );
}

/** Hashes the set of letters in `key`. One edit sets at most one bit and clears at most one. */
export function getLetterMask(key: string): number {
  let mask = 0;
  for (let index = 0; index < key.length; index++) {
    mask |= 1 << (key.charCodeAt(index) % LETTER_MASK_BIT_COUNT);
  }
  return mask;
}
