import { listSearchForms } from '..';

test('lists the forms of a noun once, without article and lemma', () => {
  const searchForms = listSearchForms({
    wordType: 'noun',
    lemma: 'Haus',
    grammar: {
      lemma: 'Haus',
      genders: ['n'],
      genitives: ['Hauses'],
      plurals: ['Häuser'],
      declension: 'strong',
      isPluralOnly: false,
      takesNoArticle: false,
    },
  });

  expect(searchForms).toEqual([
    { form: 'Hauses', formKey: 'genitive.singular' },
    { form: 'Häuser', formKey: 'nominative.plural' },
    { form: 'Häusern', formKey: 'dative.plural' },
  ]);
});

test('lists the contractions of a preposition', () => {
  const searchForms = listSearchForms({
    wordType: 'preposition',
    lemma: 'bei',
    grammar: {
      cases: ['dative'],
      position: 'before',
      contractions: [{ form: 'beim', article: 'dem' }],
      twoWay: null,
    },
  });

  expect(searchForms).toEqual([{ form: 'beim', formKey: 'contraction.dem' }]);
});

test('lists the declined forms of an ordinal', () => {
  const searchForms = listSearchForms({
    wordType: 'number',
    lemma: 'dritte',
    grammar: { kind: 'ordinal', value: '3.' },
  });

  expect(searchForms.map(({ form }) => form)).toEqual(['dritter', 'drittes', 'dritten', 'drittem']);
});

test('lists the comparison of an adverb', () => {
  const searchForms = listSearchForms({
    wordType: 'adverb',
    lemma: 'gern',
    grammar: { kind: 'manner', comparison: { comparative: 'lieber', superlative: 'am liebsten' } },
  });

  expect(searchForms.map(({ form }) => form)).toEqual(['lieber', 'am liebsten']);
});
