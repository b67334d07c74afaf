import { LANGUAGES, loadQuizNouns } from '@wortfarbe/dictionary';

import { openBuiltDictionary } from '../openBuiltDictionary';

const dictionary = openBuiltDictionary();

afterAll(() => dictionary.close());

it.each(LANGUAGES)(
  'in %s, homonyms with different articles are asked by different meanings',
  async (language) => {
    const rows = await dictionary.query<{ id: number }>(
      `SELECT id FROM entries WHERE lemma IN (SELECT lemma FROM entries WHERE genders != '' GROUP BY lemma HAVING count(*) > 1)`,
    );
    const nouns = await loadQuizNouns(
      dictionary,
      rows.map(({ id }) => id),
      { translationLanguage: language, interfaceLanguage: language },
    );
    const ambiguousNouns = nouns.filter((noun) =>
      noun.homonyms.some(
        (homonym) =>
          homonym.translation.text === noun.translation.text &&
          homonym.genders.join() !== noun.genders.join(),
      ),
    );
    expect(nouns.length).toBeGreaterThan(100);
    expect(ambiguousNouns.map(({ lemma }) => lemma)).toEqual([]);
  },
);
