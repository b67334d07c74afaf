import { readFileSync } from 'node:fs';

export type Frequencies = ReadonlyMap<string, number>;

/** Reads the output of export_frequencies.py. */
export function readFrequencies(path: string): Frequencies {
  const frequencies = new Map<string, number>();
  for (const line of readFileSync(path, 'utf8').trimEnd().split('\n').slice(1)) {
    const [word = '', zipf] = line.split('\t');
    frequencies.set(word, Number(zipf));
  }
  return frequencies;
}

/** Returns the Zipf frequency of this exact spelling, or 0 if it is unknown. */
export function getZipf(frequencies: Frequencies, word: string): number {
  const foldedWord = word.toLowerCase().replaceAll('ß', 'ss');
  return frequencies.get(word) ?? frequencies.get(`*${foldedWord}`) ?? 0;
}
