const LETTER_MASK_BIT_COUNT = 31;

/** Counts insertions, deletions, substitutions and transpositions (optimal string alignment). */
export function getEditDistance(source: string, target: string): number {
  let secondLastRow: number[] = [];
  let lastRow = Array.from({ length: target.length + 1 }, (_, index) => index);
  for (let sourceIndex = 0; sourceIndex < source.length; sourceIndex++) {
    const row = [sourceIndex + 1];
    for (let targetIndex = 0; targetIndex < target.length; targetIndex++) {
      const substitutionCost = source[sourceIndex] === target[targetIndex] ? 0 : 1;
      const isTransposition =
        sourceIndex > 0 &&
        targetIndex > 0 &&
        source[sourceIndex] === target[targetIndex - 1] &&
        source[sourceIndex - 1] === target[targetIndex];
      row.push(
        Math.min(
          (row[targetIndex] ?? Infinity) + 1,
          (lastRow[targetIndex + 1] ?? Infinity) + 1,
          (lastRow[targetIndex] ?? Infinity) + substitutionCost,
          isTransposition ? (secondLastRow[targetIndex - 1] ?? Infinity) + 1 : Infinity,
        ),
      );
    }
    secondLastRow = lastRow;
    lastRow = row;
  }
  return lastRow[target.length] ?? Infinity;
}

/** Hashes the set of letters in `key`. One edit sets at most one bit and clears at most one. */
export function getLetterMask(key: string): number {
  let mask = 0;
  for (let index = 0; index < key.length; index++) {
    mask |= 1 << (key.charCodeAt(index) % LETTER_MASK_BIT_COUNT);
  }
  return mask;
}
