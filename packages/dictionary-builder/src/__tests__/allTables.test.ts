import { loadEntriesOfType } from '@wortfarbe/dictionary';
import { inflectEntry, type EntryGrammar } from '@wortfarbe/german-grammar';

import { openBuiltDictionary } from '../openBuiltDictionary';

/** Words of Latin letters, digits, hyphens and apostrophes, with single spaces between them. */
const FORM_PATTERN = /^[\p{Script=Latin}\d'’-]+( [\p{Script=Latin}\d'’-]+)*$/u;

function isWellFormed(variants: string[]): boolean {
  return (
    variants.length > 0 &&
    new Set(variants).size === variants.length &&
    variants.every((variant) => FORM_PATTERN.test(variant) && !variant.includes('undefined'))
  );
}

test.each([
  'noun',
  'verb',
  'adjective',
  'adverb',
  'pronoun',
  'article',
  'question',
  'preposition',
  'number',
] as const)(
  'no table of the word type %s has an empty or malformed cell',
  async (wordType) => {
    const entries = await loadEntriesOfType(openBuiltDictionary(), wordType, 'en');

    const malformedCells = entries.flatMap((entry) =>
      Object.entries(inflectEntry(entry as EntryGrammar))
        .filter(([, variants]) => !isWellFormed(variants))
        .map(([formKey, variants]) => `${entry.lemma} ${formKey}: ${variants.join('|')}`),
    );

    expect(entries).not.toHaveLength(0);
    expect(malformedCells).toEqual([]);
  },
  120_000,
);
