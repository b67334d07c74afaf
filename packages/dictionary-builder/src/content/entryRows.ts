import path from 'node:path';

import { WORD_TYPES, type WordType } from '@wortfarbe/dictionary';
import type { EntryGrammar, GrammarByWordType } from '@wortfarbe/german-grammar';
import type { z } from 'zod';

import { adjectiveRowSchema } from './adjectiveRows';
import { adverbRowSchema } from './adverbRows';
import type { CommonFields, EntryRow } from './commonColumns';
import { conjunctionRowSchema } from './conjunctionRows';
import { interjectionRowSchema } from './interjectionRows';
import { nounRowSchema, type NounRow } from './nounRows';
import { numberRowSchema } from './numberRows';
import { particleRowSchema } from './particleRows';
import { prepositionRowSchema } from './prepositionRows';
import { articleRowSchema, pronounRowSchema, questionRowSchema } from './pronounRows';
import { ContentError, readTsvDirectory, type Located } from './tsv';
import { verbRowSchema } from './verbRows';

export type NounEntry = NounRow & { wordType: 'noun' };
export type ContentEntry = NounEntry | (CommonFields & Exclude<EntryGrammar, { wordType: 'noun' }>);

interface EntrySource<Type extends WordType> {
  directory: string;
  schema: z.ZodType<EntryRow<GrammarByWordType[Type]>>;
  /** The first and the last id that the word type may use. */
  idRange: [number, number];
}

const ENTRY_SOURCES: { [Type in WordType]: EntrySource<Type> } = {
  noun: { directory: 'nouns', schema: nounRowSchema, idRange: [1, 99_999] },
  verb: { directory: 'verbs', schema: verbRowSchema, idRange: [100_001, 199_999] },
  adjective: { directory: 'adjectives', schema: adjectiveRowSchema, idRange: [200_001, 299_999] },
  adverb: { directory: 'adverbs', schema: adverbRowSchema, idRange: [300_001, 399_999] },
  pronoun: { directory: 'pronouns', schema: pronounRowSchema, idRange: [400_001, 400_999] },
  article: { directory: 'articles', schema: articleRowSchema, idRange: [401_001, 401_999] },
  question: { directory: 'questions', schema: questionRowSchema, idRange: [402_001, 402_999] },
  preposition: {
    directory: 'prepositions',
    schema: prepositionRowSchema,
    idRange: [410_001, 419_999],
  },
  conjunction: {
    directory: 'conjunctions',
    schema: conjunctionRowSchema,
    idRange: [420_001, 429_999],
  },
  particle: { directory: 'particles', schema: particleRowSchema, idRange: [430_001, 439_999] },
  interjection: {
    directory: 'interjections',
    schema: interjectionRowSchema,
    idRange: [440_001, 449_999],
  },
  number: { directory: 'numbers', schema: numberRowSchema, idRange: [450_001, 459_999] },
};

/** Reads the rows of one word type, whose ids must ascend within the type's range. */
function readEntries(contentDirectory: string, wordType: WordType): Located<ContentEntry>[] {
  const { directory, schema, idRange } = ENTRY_SOURCES[wordType];
  const rows = readTsvDirectory<EntryRow<unknown>>(path.join(contentDirectory, directory), schema);
  return rows.map(({ row, location }, index) => {
    const [minId, maxId] = idRange;
    if (row.id < minId || row.id > maxId) {
      throw new ContentError(location, `id must be from ${minId} to ${maxId}`, row.id);
    }
    const previousId = rows[index - 1]?.row.id ?? 0;
    if (row.id <= previousId) {
      throw new ContentError(
        location,
        `id must be greater than the previous ${previousId}`,
        row.id,
      );
    }
    return { row: { ...row, wordType } as ContentEntry, location };
  });
}

export function readAllEntries(contentDirectory: string): Located<ContentEntry>[] {
  return WORD_TYPES.flatMap((wordType) => readEntries(contentDirectory, wordType));
}
