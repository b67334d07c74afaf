import { loadEntryRecords, searchEntries, type EntryRecord } from '@wortfarbe/dictionary';
import { CASES, inflectEntry } from '@wortfarbe/german-grammar';

import { openBuiltDictionary } from '..';
import { RELEASED_IDS_PATH, findChangedIds } from '../content/releasedIds';

const WORDS = /^[\p{L}\d][\p{L}\d'’.-]*(?: [\p{L}\d][\p{L}\d'’.-]*)*$/u;
const LEAKED_VALUE = /undefined|\bNaN\b|(?<=\p{L})(\p{L})\1\1\1/u;

const REQUIRED_FORM_KEYS: Partial<Record<EntryRecord['wordType'], string[]>> = {
  verb: [
    'present.er',
    'preterite.er',
    'perfect.er',
    'subjunctive1.er',
    'subjunctive2.er',
    'participle2',
  ],
};

const database = openBuiltDictionary();
let entries: EntryRecord[];

beforeAll(async () => {
  const rows = await database.query<{ id: number }>('SELECT id FROM entries');
  entries = await loadEntryRecords(
    database,
    rows.map(({ id }) => id),
  );
});
afterAll(() => database.close());

function listRequiredFormKeys(entry: EntryRecord): string[] {
  if (entry.wordType !== 'noun') {
    return REQUIRED_FORM_KEYS[entry.wordType] ?? [];
  }
  const numbers = [
    ...(entry.isPluralOnly ? [] : ['singular']),
    ...(entry.grammar.plurals.length > 0 ? ['plural'] : []),
  ];
  return numbers.flatMap((number) =>
    CASES.map((grammaticalCase) => `${grammaticalCase}.${number}`),
  );
}

function listInvalidCells(entry: EntryRecord): string[] {
  const forms = inflectEntry(entry);
  const isValid = (variants: string[] = []) =>
    variants.length > 0 &&
    new Set(variants).size === variants.length &&
    variants.every((variant) => WORDS.test(variant) && !LEAKED_VALUE.test(variant));
  return [...Object.keys(forms), ...listRequiredFormKeys(entry)]
    .filter((formKey) => !isValid(forms[formKey]))
    .map((formKey) => `${entry.id} ${formKey}: ${JSON.stringify(forms[formKey])}`);
}

it('has no empty or malformed cell in any table', () => {
  expect(entries.flatMap(listInvalidCells)).toEqual([]);
}, 300_000);

it('keeps every released id', () => {
  expect(findChangedIds(RELEASED_IDS_PATH, entries).map(({ message }) => message)).toEqual([]);
});

it.each(['de', 'en', 'fr'] as const)(
  'fills the limit of 100 with a filtered letter in %s',
  async (language) => {
    const filters = { gender: 'f', cefr: 'B2' } as const;
    const { results } = await searchEntries(database, {
      query: 'e',
      language,
      translationLanguage: 'en',
      filters,
      limit: 500,
    });
    expect(
      results.filter(({ genders, cefr }) => genders.includes('f') && cefr === 'B2'),
    ).toHaveLength(100);
  },
);
