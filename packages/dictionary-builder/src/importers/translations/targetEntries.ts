import path from 'node:path';

import type { Gender } from '@wortfarbe/german-grammar';

import { adjectiveRowSchema } from '../../content/adjectiveRows';
import { adverbRowSchema } from '../../content/adverbRows';
import type { EntryRow } from '../../content/commonColumns';
import { nounRowSchema } from '../../content/nounRows';
import { readTsvDirectory } from '../../content/tsv';
import { verbRowSchema } from '../../content/verbRows';

export type PartOfSpeech = 'n' | 'v' | 'adj' | 'adv';

/** What the importer needs to match an entry against a source. */
export interface TargetEntry {
  id: number;
  lemma: string;
  partOfSpeech: PartOfSpeech;
  genders: readonly Gender[];
  english: readonly string[];
  isNationality: boolean;
  /** True if another entry has the same lemma and part of speech, and no gender tells them apart. */
  isAmbiguous: boolean;
}

export function createEntryKey(lemma: string, partOfSpeech: string | null): string {
  return `${lemma}\t${partOfSpeech}`;
}

export function appendToGroup<Item>(groups: Map<string, Item[]>, key: string, item: Item): void {
  groups.set(key, [...(groups.get(key) ?? []), item]);
}

function createTarget(
  { id, lemma, english }: EntryRow<unknown>,
  partOfSpeech: PartOfSpeech,
  genders: readonly Gender[] = [],
): TargetEntry {
  return { id, lemma, english, partOfSpeech, genders, isNationality: false, isAmbiguous: false };
}

function canShareGender(left: TargetEntry, right: TargetEntry): boolean {
  return left.genders.length === 0 || left.genders.some((gender) => right.genders.includes(gender));
}

export function markAmbiguousEntries(entries: readonly TargetEntry[]): TargetEntry[] {
  const homographs = new Map<string, TargetEntry[]>();
  for (const entry of entries) {
    appendToGroup(homographs, createEntryKey(entry.lemma, entry.partOfSpeech), entry);
  }
  return [...homographs.values()].flatMap((group) =>
    group.map((entry) => ({
      ...entry,
      isAmbiguous: group.some((other) => other !== entry && canShareGender(entry, other)),
    })),
  );
}

export function readTargetEntries(contentDirectory: string): TargetEntry[] {
  const resolvePath = (name: string) => path.join(contentDirectory, name);
  return markAmbiguousEntries([
    ...readTsvDirectory(resolvePath('nouns'), nounRowSchema).map(({ row }) => ({
      ...createTarget(row, 'n', row.grammar.genders),
      isNationality: row.categories.includes('nationalities'),
    })),
    ...readTsvDirectory(resolvePath('verbs'), verbRowSchema).map(({ row }) =>
      createTarget(row, 'v'),
    ),
    ...readTsvDirectory(resolvePath('adjectives'), adjectiveRowSchema).map(({ row }) =>
      createTarget(row, 'adj'),
    ),
    ...readTsvDirectory(resolvePath('adverbs'), adverbRowSchema).map(({ row }) =>
      createTarget(row, 'adv'),
    ),
  ]);
}
