import { declineAdjective, type AdjectiveParts, type Forms } from '..';

const HOCH: AdjectiveParts = {
  lemma: 'hoch',
  stem: 'hoh',
  comparatives: ['höher'],
  superlatives: ['höchst'],
  isIndeclinable: false,
  government: [],
};

function formatTable(forms: Forms, keyPrefix: string): string {
  return Object.entries(forms)
    .filter(([formKey]) => formKey.startsWith(keyPrefix))
    .map(([, variants]) => variants.join('/'))
    .join(' ');
}

test.each([
  [
    'strong.',
    'hoher hohe hohes hohe hohen hohe hohes hohe hohem hoher hohem hohen hohen hoher hohen hoher',
  ],
  [
    'weak.',
    'hohe hohe hohe hohen hohen hohe hohe hohen hohen hohen hohen hohen hohen hohen hohen hohen',
  ],
  [
    'mixed.',
    'hoher hohe hohes hohen hohen hohe hohes hohen hohen hohen hohen hohen hohen hohen hohen hohen',
  ],
])('builds the %s table from the attributive stem', (keyPrefix, expectedTable) => {
  expect(formatTable(declineAdjective(HOCH), keyPrefix)).toBe(expectedTable);
});

test('gives the predicative comparative and superlative', () => {
  expect(declineAdjective(HOCH)).toMatchObject({
    comparative: ['höher'],
    superlative: ['am höchsten'],
  });
});

test('declines the comparative and the superlative', () => {
  expect(declineAdjective(HOCH)).toMatchObject({
    'comparative.strong.dative.masculine': ['höherem'],
    'superlative.weak.nominative.feminine': ['höchste'],
  });
});

test('an adjective without comparison has only the positive tables', () => {
  const forms = declineAdjective({ ...HOCH, comparatives: [], superlatives: [] });

  expect(Object.keys(forms)).toHaveLength(48);
});

test('an indeclinable adjective keeps its lemma in every cell', () => {
  const forms = declineAdjective({
    ...HOCH,
    lemma: 'lila',
    stem: 'lila',
    comparatives: [],
    superlatives: [],
    isIndeclinable: true,
  });

  expect(new Set(Object.values(forms).flat())).toEqual(new Set(['lila']));
});

test('the comparative mehr takes no ending', () => {
  const forms = declineAdjective({ ...HOCH, lemma: 'viel', stem: 'viel', comparatives: ['mehr'] });

  expect(forms['comparative.strong.dative.plural']).toEqual(['mehr']);
});
