import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { readDingTerms } from '../sources/ding';
import { readWikdict, type WikdictEntry } from '../sources/wikdict';

export interface AdjectiveSources {
  /** One entry for each WikDict dictionary that translates the lemma. */
  wikdict: Map<string, WikdictEntry[]>;
  morphy: Set<string>;
  ding: Set<string>;
}

interface AdjectiveSourcePaths {
  /** The directory of the `freedict-deu-*.dict.dz` files. */
  wikdict: string;
  morphy: string;
  ding: string;
}

function readWikdictAdjectives(directory: string): AdjectiveSources['wikdict'] {
  const entriesByLemma: AdjectiveSources['wikdict'] = new Map();
  const entries = readdirSync(directory)
    .filter((fileName) => /^freedict-deu-(?!eng)\w+\.dict\.dz$/.test(fileName))
    .flatMap((fileName) => readWikdict(path.join(directory, fileName)))
    .filter((entry) => entry.partOfSpeech === 'adj');
  for (const entry of entries) {
    entriesByLemma.set(entry.headword, [...(entriesByLemma.get(entry.headword) ?? []), entry]);
  }
  return entriesByLemma;
}

export function readAdjectiveSources(paths: AdjectiveSourcePaths): AdjectiveSources {
  const dingAdjectives = readDingTerms(paths.ding).filter((term) => term.tags.includes('adj'));
  return {
    wikdict: readWikdictAdjectives(paths.wikdict),
    morphy: new Set(Object.keys(JSON.parse(readFileSync(paths.morphy, 'utf8')))),
    ding: new Set(dingAdjectives.map((term) => term.text)),
  };
}

export function listAttestingSources(sources: AdjectiveSources, lemma: string): string[] {
  return (['wikdict', 'morphy', 'ding'] as const).filter((name) => sources[name].has(lemma));
}
