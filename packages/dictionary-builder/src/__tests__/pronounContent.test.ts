import path from 'node:path';

import { CASES, COLUMNS, declinePronoun } from '@wortfarbe/german-grammar';
import type { Forms } from '@wortfarbe/german-grammar';

import {
  articleRowSchema,
  cellExampleRowSchema,
  pronounRowSchema,
  questionRowSchema,
} from '../content/pronounRows';
import { CONTENT_DIRECTORY, readTsvDirectory } from '../content/tsv';
import { EXPECTED_PRONOUN_TABLES } from './expectedPronounTables';

const decliningEntries = [
  ...readTsvDirectory(path.join(CONTENT_DIRECTORY, 'pronouns'), pronounRowSchema),
  ...readTsvDirectory(path.join(CONTENT_DIRECTORY, 'articles'), articleRowSchema),
  ...readTsvDirectory(path.join(CONTENT_DIRECTORY, 'questions'), questionRowSchema),
]
  .filter(({ row }) => row.grammar.paradigm !== 'invariable')
  .map(({ row }) => ({
    id: row.id,
    name: `${row.id} ${row.lemma}`,
    forms: declinePronoun(row.grammar),
  }));

const cellExamples = readTsvDirectory(
  path.join(CONTENT_DIRECTORY, 'cell-examples'),
  cellExampleRowSchema,
).map(({ row }) => row);

function parseExpectedTable(rows: string[]): Forms {
  const forms: Forms = {};
  rows.forEach((row, rowIndex) => {
    const rowKey = `${rowIndex < CASES.length ? '' : 'pronominal.'}${CASES[rowIndex % CASES.length]}`;
    const cells = row.split(' | ');
    cells.forEach((cell, columnIndex) => {
      if (cell !== '–') {
        forms[cells.length === 1 ? rowKey : `${rowKey}.${COLUMNS[columnIndex]}`] = cell.split('/');
      }
    });
  });
  return forms;
}

test('the expected tables cover exactly the declining entries', () => {
  expect(decliningEntries.map(({ name }) => name)).toEqual(Object.keys(EXPECTED_PRONOUN_TABLES));
});

describe.each(decliningEntries)('$name', ({ id, name, forms }) => {
  test('has the expected form in every cell', () => {
    expect(forms).toEqual(parseExpectedTable(EXPECTED_PRONOUN_TABLES[name] ?? []));
  });

  test('has an example for every cell that marks the preferred form', () => {
    const markedForms = cellExamples
      .filter((example) => example.id === id)
      .map(({ formKey, german }) => [formKey, german.split('*')[1]?.toLowerCase()]);

    expect(markedForms).toEqual(
      Object.entries(forms).map(([formKey, variants]) => [formKey, variants[0]?.toLowerCase()]),
    );
  });
});
