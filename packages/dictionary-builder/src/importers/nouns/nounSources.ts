import { readdirSync } from 'node:fs';
import path from 'node:path';

import { collectDingNouns, readDingLines, type DingNoun } from '../sources/ding';
import { readFrequencies, type Frequencies } from '../sources/frequencies';
import { readMorphyNouns, type MorphyNoun } from '../sources/morphyNouns';
import { readWikdict, type WikdictEntry } from '../sources/wikdict';
import { readWiktionaryNouns, type WiktionaryNoun } from '../sources/wiktionaryNouns';

interface NounSourcePaths {
  wiktionary: string;
  /** The directory of the freedict-deu-*.dict.dz files. */
  wikdict: string;
  morphy: string;
  ding: string;
  frequencies: string;
}

/** Each source by lemma. */
export interface NounSources {
  wiktionary: Map<string, WiktionaryNoun[]>;
  /** The entries of all target languages, for every part of speech. */
  wikdict: Map<string, WikdictEntry[]>;
  morphy: Map<string, MorphyNoun>;
  ding: Map<string, DingNoun>;
  frequencies: Frequencies;
}

export function groupByKey<Item>(items: Item[], getKey: (item: Item) => string) {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(getKey(item)) ?? [];
    group.push(item);
    groups.set(getKey(item), group);
  }
  return groups;
}

export function readNounSources(paths: NounSourcePaths): NounSources {
  const wikdictEntries = readdirSync(paths.wikdict)
    .filter((fileName) => /^freedict-deu-(?!eng)\w+\.dict\.dz$/.test(fileName))
    .flatMap((fileName) => readWikdict(path.join(paths.wikdict, fileName)));
  return {
    wiktionary: groupByKey(readWiktionaryNouns(paths.wiktionary), (noun) => noun.lemma),
    wikdict: groupByKey(wikdictEntries, (entry) => entry.headword),
    morphy: readMorphyNouns(paths.morphy),
    ding: collectDingNouns(readDingLines(paths.ding)),
    frequencies: readFrequencies(paths.frequencies),
  };
}

export function listWikdictNouns(sources: NounSources, lemma: string): WikdictEntry[] {
  return (sources.wikdict.get(lemma) ?? []).filter((entry) => entry.partOfSpeech === 'n');
}
