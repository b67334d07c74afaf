import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';

import { openBuiltDictionary } from '..';
import { createResponder } from '../query/createResponder';

interface Response {
  results: { lemma: string; forms: Record<string, string[]> }[];
  suggestions: string[];
  compoundHead: string | null;
}

const database = openBuiltDictionary();
const respondToLine = createResponder(database);
afterAll(() => database.close());

async function sendRequest(request: object): Promise<Response> {
  return JSON.parse(await respondToLine(JSON.stringify({ limit: 10, ...request })));
}

/** Some queries are decomposed on purpose, which the reader of content files rejects. */
function readCases(fileName: string): Record<string, string>[] {
  const filePath = path.join(__dirname, 'cases', fileName);
  return parse(readFileSync(filePath), { delimiter: '\t', quote: false, columns: true });
}

it.each([...readCases('search.tsv'), ...readCases('more-search.tsv')])(
  'searching $language for $query gives the $match_type $expected_lemma',
  async ({ language, query, match_type, max_rank, expected_lemma }) => {
    const { results, suggestions, compoundHead } = await sendRequest({ query, language });
    const lemmasByMatchType: Record<string, (string | null)[]> = {
      result: results.map(({ lemma }) => lemma),
      suggestion: suggestions,
      compound: [compoundHead],
    };
    expect(lemmasByMatchType[match_type ?? '']?.slice(0, Number(max_rank))).toContain(
      expected_lemma,
    );
  },
);

it.each([...readCases('forms.tsv'), ...readCases('more-forms.tsv')])(
  '$form_key of $lemma is $expected_form',
  async ({ lemma, word_type, form_key, expected_form }) => {
    const { results } = await sendRequest({ query: lemma, wordType: word_type });
    const preferredForms = results
      .filter((entry) => entry.lemma === lemma)
      .map(({ forms }) => forms[form_key ?? '']?.[0]);
    expect(preferredForms).toContain(expected_form);
  },
);
