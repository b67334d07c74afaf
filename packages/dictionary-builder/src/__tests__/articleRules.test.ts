import type { Gender, NounParts } from '@wortfarbe/german-grammar';

import { CONTENT_DIRECTORY } from '../content/tsv';
import { matchArticleRules, readArticleRules, type RuleNoun } from '../rules';

const rules = readArticleRules(CONTENT_DIRECTORY);

function createNoun(lemma: string, gender: Gender, parts: Partial<NounParts> = {}): RuleNoun {
  return {
    id: 1,
    categories: [],
    compoundHead: null,
    grammar: {
      lemma,
      genders: [gender],
      genitives: [lemma],
      plurals: [],
      declension: 'strong',
      isPluralOnly: false,
      takesNoArticle: false,
      ...parts,
    },
  };
}

function matchNoun(noun: RuleNoun, otherNouns: RuleNoun[] = []) {
  const nouns = [noun, ...otherNouns.map((other, index) => ({ ...other, id: index + 2 }))];
  return matchArticleRules(nouns, rules).get(noun.id);
}

test.each<[string, Gender, string]>([
  ['Zeitung', 'f', 'ending-ung'],
  ['Mädchen', 'n', 'ending-chen'],
  ['Häuschen', 'n', 'ending-chen'],
  ['Montag', 'm', 'days'],
  ['Birne', 'f', 'fruits'],
  ['Essen', 'n', 'infinitives'],
  ['Gebirge', 'n', 'prefix-ge'],
  ['Besuch', 'm', 'verb-stems'],
  ['Kiefer', 'f', 'trees'],
  ['Kiefer', 'm', 'ending-er'],
])('%s (%s) follows %s', (lemma, gender, expectedSlug) => {
  expect(matchNoun(createNoun(lemma, gender))?.primary).toMatchObject({
    slug: expectedSlug,
    isException: false,
  });
});

test.each<[string, Gender, string]>([
  ['Apfel', 'm', 'fruits'],
  ['Irrtum', 'm', 'ending-tum'],
  ['Käse', 'm', 'ending-e'],
  ['Bier', 'n', 'alcohol'],
])('%s (%s) is an exception to %s', (lemma, gender, expectedSlug) => {
  expect(matchNoun(createNoun(lemma, gender))?.primary).toMatchObject({
    slug: expectedSlug,
    isException: true,
  });
});

test.each<[string, Gender, string]>([
  ['Sprung', 'm', 'ending-ung'],
  ['Ursprung', 'm', 'ending-ung'],
  ['Kuchen', 'm', 'ending-chen'],
  ['Groschen', 'm', 'ending-chen'],
  ['Ei', 'n', 'ending-ei'],
  ['Baum', 'm', 'ending-um'],
  ['Termin', 'm', 'ending-in'],
  ['Gegner', 'm', 'prefix-ge'],
  ['Gesundheit', 'f', 'prefix-ge'],
  ['Leben', 'n', 'ending-en'],
  ['Gang', 'f', 'verb-stems'],
  ['NATO', 'f', 'ending-o'],
])('%s (%s) only looks like a case of %s', (lemma, gender, slug) => {
  const matches = matchNoun(createNoun(lemma, gender))?.matches ?? [];

  expect(matches.map((match) => match.slug)).not.toContain(slug);
});

test('a compound follows its last noun rather than a less reliable ending', () => {
  const compound = { ...createNoun('Frischkäse', 'm'), compoundHead: 'Käse' };

  expect(matchNoun(compound, [createNoun('Käse', 'm')])?.matches).toEqual([
    { slug: 'compound', isException: false, ending: 'käse' },
  ]);
});

test('a compound whose last noun has another gender is an exception', () => {
  const compound = { ...createNoun('Schwermut', 'f'), compoundHead: 'Mut' };

  expect(matchNoun(compound, [createNoun('Mut', 'm')])?.primary).toMatchObject({
    slug: 'compound',
    isException: true,
  });
});

test('the ending of an adjectival noun matches no rule', () => {
  expect(matchNoun(createNoun('Beamte', 'm', { declension: 'adjectival' }))).toBeUndefined();
});

test('a name without an article matches no rule', () => {
  expect(matchNoun(createNoun('China', 'n', { takesNoArticle: true }))).toBeUndefined();
});

test.each<[string, Gender, string | null]>([
  ['Zeitung', 'f', 'ung'],
  ['Tendenz', 'f', 'enz'],
  ['Montag', 'm', null],
])('the ending that triggers the rule of %s (%s) is %s', (lemma, gender, expectedEnding) => {
  expect(matchNoun(createNoun(lemma, gender))?.primary.ending).toBe(expectedEnding);
});
