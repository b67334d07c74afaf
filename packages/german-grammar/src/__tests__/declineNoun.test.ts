import { declineNoun, markNounForms, type NounParts } from '..';

function createNoun(parts: Partial<NounParts> & Pick<NounParts, 'lemma'>): NounParts {
  return {
    genders: ['m'],
    genitives: [parts.lemma],
    plurals: [],
    declension: 'strong',
    isPluralOnly: false,
    takesNoArticle: false,
    ...parts,
  };
}

/** The cells in key order, with `/` between variants. */
function listCells(parts: Parameters<typeof createNoun>[0]): string[] {
  return Object.values(declineNoun(createNoun(parts))).map((variants) => variants.join('/'));
}

test('declines a strong noun with genitive variants', () => {
  const noun = createNoun({
    lemma: 'Tisch',
    genitives: ['Tisches', 'Tischs'],
    plurals: ['Tische'],
  });

  expect(declineNoun(noun)).toEqual({
    'nominative.singular': ['der Tisch'],
    'accusative.singular': ['den Tisch'],
    'dative.singular': ['dem Tisch'],
    'genitive.singular': ['des Tisches', 'des Tischs'],
    'nominative.plural': ['die Tische'],
    'accusative.plural': ['die Tische'],
    'dative.plural': ['den Tischen'],
    'genitive.plural': ['der Tische'],
  });
});

test.each([
  ['Äpfel', 'den Äpfeln'],
  ['Kinder', 'den Kindern'],
  ['Autos', 'den Autos'],
  ['Gärten', 'den Gärten'],
  ['Praktika', 'den Praktika'],
  ['Celli', 'den Celli'],
  ['Vitae', 'den Vitae'],
])('the dative of the plural %s is %s', (plural, expectedForm) => {
  const forms = declineNoun(createNoun({ lemma: plural, plurals: [plural] }));

  expect(forms['dative.plural']).toEqual([expectedForm]);
});

test('a weak noun has its ending in every singular case but the nominative', () => {
  expect(listCells({ lemma: 'Herr', genitives: ['Herrn'], declension: 'weak' })).toEqual([
    'der Herr',
    'den Herrn',
    'dem Herrn',
    'des Herrn',
  ]);
});

test('a weak noun with a strong genitive variant has an uninflected dative variant', () => {
  const noun = createNoun({
    lemma: 'Nachbar',
    genitives: ['Nachbarn', 'Nachbars'],
    declension: 'weak',
  });

  expect(declineNoun(noun)['dative.singular']).toEqual(['dem Nachbarn', 'dem Nachbar']);
});

test('a mixed masculine noun drops the genitive -s in the accusative and dative', () => {
  expect(listCells({ lemma: 'Name', genitives: ['Namens'], declension: 'mixed' })).toEqual([
    'der Name',
    'den Namen',
    'dem Namen',
    'des Namens',
  ]);
});

test('a mixed neuter noun keeps the lemma in the accusative', () => {
  expect(
    listCells({ lemma: 'Herz', genders: ['n'], genitives: ['Herzens'], declension: 'mixed' }),
  ).toEqual(['das Herz', 'das Herz', 'dem Herzen', 'des Herzens']);
});

test('an adjectival noun has a second table for ein and the bare plural', () => {
  expect(listCells({ lemma: 'Beamte', plurals: ['Beamten'], declension: 'adjectival' })).toEqual([
    ...['der Beamte', 'den Beamten', 'dem Beamten', 'des Beamten'],
    ...['die Beamten', 'die Beamten', 'den Beamten', 'der Beamten'],
    ...['ein Beamter', 'einen Beamten', 'einem Beamten', 'eines Beamten'],
    ...['Beamte', 'Beamte', 'Beamten', 'Beamter'],
  ]);
});

test('a feminine adjectival noun takes -en in the dative and genitive', () => {
  expect(listCells({ lemma: 'Angestellte', genders: ['f'], declension: 'adjectival' })).toEqual([
    ...['die Angestellte', 'die Angestellte', 'der Angestellten', 'der Angestellten'],
    ...['eine Angestellte', 'eine Angestellte', 'einer Angestellten', 'einer Angestellten'],
  ]);
});

test('a noun with two genders lists both in each singular cell', () => {
  const forms = declineNoun(createNoun({ lemma: 'Joghurt', genders: ['m', 'n'] }));

  expect(forms['accusative.singular']).toEqual(['den Joghurt', 'das Joghurt']);
});

test('a noun that is also feminine pairs each genitive with its gender', () => {
  const noun = createNoun({ lemma: 'Cola', genders: ['f', 'n'], genitives: ['Cola', 'Colas'] });

  expect(declineNoun(noun)['genitive.singular']).toEqual(['der Cola', 'des Colas']);
});

test('genders that share a form list it once', () => {
  const noun = createNoun({ lemma: 'Joghurt', genders: ['m', 'n'], genitives: ['Joghurts'] });

  expect(declineNoun(noun)['dative.singular']).toEqual(['dem Joghurt']);
});

test('a plural-only noun has no singular cells', () => {
  expect(listCells({ lemma: 'Leute', genders: [], isPluralOnly: true })).toEqual([
    'die Leute',
    'die Leute',
    'den Leuten',
    'der Leute',
  ]);
});

test('a name without an article has bare forms', () => {
  expect(
    listCells({ lemma: 'Polen', genders: ['n'], genitives: ['Polens'], takesNoArticle: true }),
  ).toEqual(['Polen', 'Polen', 'Polen', 'Polens']);
});

test('marks the article, the umlaut and the ending', () => {
  const forms = markNounForms(createNoun({ lemma: 'Apfel', plurals: ['Äpfel'] }));

  expect(forms['dative.plural']).toEqual([
    [
      { text: 'den', role: 'article' },
      { text: ' ', role: 'plain' },
      { text: 'Ä', role: 'umlaut' },
      { text: 'pfel', role: 'plain' },
      { text: 'n', role: 'ending' },
    ],
  ]);
});

test('the feminine dative article carries the feminine gender', () => {
  const forms = markNounForms(createNoun({ lemma: 'Frau', genders: ['f'] }));

  expect(forms['dative.singular']?.[0]?.[0]).toEqual({ text: 'der', role: 'article', gender: 'f' });
});
