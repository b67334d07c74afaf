import type { Gender, NounParts } from '@wortfarbe/german-grammar';

import { findCompoundHead } from '../importers/nouns/compoundHeads';
import { inferDeclension, orderGenitives } from '../importers/nouns/genitives';
import { collectDingNouns, parseDingLine } from '../importers/sources/ding';
import { parseWikdictEntry } from '../importers/sources/wikdict';

function createNoun(lemma: string, gender: Gender, plural: string): NounParts {
  return {
    lemma,
    genders: [gender],
    genitives: [lemma],
    plurals: [plural],
    declension: 'strong',
    isPluralOnly: false,
    takesNoArticle: false,
  };
}

test.each([
  ['Tisch', 'Tische', 'Tisches'],
  ['Chef', 'Chefs', 'Chefs'],
  ['Schuh', 'Schuhe', 'Schuhs'],
  ['Bahnhof', 'Bahnhöfe', 'Bahnhofs'],
  ['Schreibtisch', 'Schreibtische', 'Schreibtisches'],
])('the preferred genitive of %s (plural %s) is %s', (lemma, plural, expectedGenitive) => {
  expect(orderGenitives(lemma, [`${lemma}s`, `${lemma}es`], [plural])[0]).toBe(expectedGenitive);
});

test.each<[string, Gender, string, string]>([
  ['Student', 'm', 'Studenten', 'weak'],
  ['Name', 'm', 'Namens', 'mixed'],
  ['Herz', 'n', 'Herzens', 'mixed'],
  ['Wagen', 'm', 'Wagens', 'strong'],
])('%s (%s) with the genitive %s is %s', (lemma, gender, genitive, expectedDeclension) => {
  expect(inferDeclension(lemma, gender, genitive)).toBe(expectedDeclension);
});

describe('findCompoundHead', () => {
  const heads = [
    createNoun('Topf', 'm', 'Töpfe'),
    createNoun('Blumentopf', 'm', 'Blumentöpfe'),
    createNoun('Ton', 'm', 'Töne'),
    createNoun('Gang', 'm', 'Gänge'),
  ];
  const lexicon = {
    nounsByLemma: new Map(heads.map((head) => [head.lemma, [head]])),
    modifiers: new Set(['blume', 'balkon', 'kochen', 'kar', 'aus']),
  };

  test.each([
    ['Blumentopf', 'Blumentöpfe', 'Topf'],
    ['Kochtopf', 'Kochtöpfe', 'Topf'],
    ['Balkonblumentopf', 'Balkonblumentöpfe', 'Blumentopf'],
    ['Karton', 'Kartons', null],
    ['Ausgang', 'Ausgänge', null],
  ])('%s (plural %s) has the head %s', (lemma, plural, expectedHead) => {
    expect(findCompoundHead(createNoun(lemma, 'm', plural), lexicon)).toBe(expectedHead);
  });
});

test('a Ding plural is paired with its own singular', () => {
  const line = parseDingLine('Maler {m}; Malerin {f} [art] | Maler {pl}; Malerinnen {pl} :: x');

  expect(collectDingNouns([line]).get('Maler')).toEqual({
    genders: new Set(['m']),
    plurals: new Set(['Maler']),
  });
});

test('a WikDict entry keeps its senses apart', () => {
  const entry = parseWikdictEntry('Bank /baŋk/ <n, fem>\n1. banc\nSitz\n2. banque\nInstitut\n');

  expect(entry).toEqual({
    headword: 'Bank',
    ipa: 'baŋk',
    partOfSpeech: 'n',
    gender: 'f',
    translations: [['banc'], ['banque']],
    definitions: ['Sitz', 'Institut'],
  });
});
