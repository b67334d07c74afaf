import { loadEntriesOfType, searchEntries } from '@wortfarbe/dictionary';
import { inflectEntry } from '@wortfarbe/german-grammar';

import { openBuiltDictionary } from '../openBuiltDictionary';

const RESULT_LIMIT = 15;

test.each(['pronoun', 'article', 'question'] as const)(
  'search finds every form of every entry of the type %s',
  async (wordType) => {
    const dictionary = openBuiltDictionary();
    const entries = await loadEntriesOfType(dictionary, wordType, 'en');
    const missedForms: string[] = [];

    for (const entry of entries) {
      for (const query of new Set([entry.lemma, ...Object.values(inflectEntry(entry)).flat()])) {
        const { results } = await searchEntries(dictionary, {
          query,
          language: 'de',
          translationLanguage: 'en',
          limit: RESULT_LIMIT,
        });
        if (!results.some((result) => result.id === entry.id)) {
          missedForms.push(`${query} (${entry.id} ${entry.lemma})`);
        }
      }
    }

    expect(entries).not.toHaveLength(0);
    expect(missedForms).toEqual([]);
  },
);
