import { ensureDictionaryBuilt, openNodeDatabase } from '..';
import { createReport } from '../query/createReport';
import { createResponder } from '../query/createResponder';
import { createTemporaryProject } from './temporaryProject';

const project = createTemporaryProject();
const database = openNodeDatabase(ensureDictionaryBuilt(project).filePath, { readOnly: true });
const respondToLine = createResponder(database);
afterAll(async () => {
  await database.close();
  project.remove();
});

describe('a query response', () => {
  it('describes each result', async () => {
    expect(JSON.parse(await respondToLine('{"query": "Apfels", "limit": 1}'))).toEqual({
      results: [
        {
          id: 8,
          lemma: 'Apfel',
          wordType: 'noun',
          genders: ['m'],
          isPluralOnly: false,
          cefr: 'A1',
          categories: ['food'],
          translations: { en: ['apple'], fr: ['pomme'] },
          forms: expect.objectContaining({ 'dative.plural': ['den Äpfeln'] }),
        },
      ],
      suggestions: [],
      compoundHead: null,
    });
  });

  it.each([
    ['{"query": "Fahrad"}', '{"results":[],"suggestions":["Fahrrad"],"compoundHead":null}'],
    ['{"query": "Apfeltopf"}', '{"results":[],"suggestions":[],"compoundHead":"Topf"}'],
    ['{"query": "Hund", "gender": "f"}', '{"results":[],"suggestions":[],"compoundHead":null}'],
  ])('to %s is %s', async (line, expectedLine) => {
    expect(await respondToLine(line)).toBe(expectedLine);
  });

  it.each([
    ['Hund', 'request: '],
    ['', 'request: '],
    ['{}', 'query: '],
    ['{"query": "Hund", "language": "xx"}', 'language: '],
    ['{"query": "Hund", "limit": 0}', 'limit: '],
    [JSON.stringify({ query: 'a'.repeat(101) }), 'query: '],
  ])('to the invalid line %j is an error', async (line, expectedField) => {
    expect(JSON.parse(await respondToLine(line))).toEqual({
      error: expect.stringContaining(expectedField),
    });
  });
});

it('reports counts from the built file', async () => {
  expect(await createReport(database, 1234)).toMatchObject({
    entryCounts: { noun: 47, verb: 13, adjective: 3, number: 0 },
    singleWordVerbCount: 12,
    categoryCount: 4,
    ruleCount: 2,
    fullyTranslatedEntryCount: 0,
    translatedEntryCounts: { en: 68, fr: 9, uz: 0 },
    fileSizeBytes: 1234,
  });
});
