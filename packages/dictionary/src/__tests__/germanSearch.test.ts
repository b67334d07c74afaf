import { buildFixtureDictionary, createSearch, listLemmas } from './fixtureDictionary';

const search = createSearch(buildFixtureDictionary().database);

async function findLemmas(query: string): Promise<string[]> {
  return listLemmas((await search(query)).results);
}

describe('ranking', () => {
  it('lists exact, prefix and substring matches in turn, each by level', async () => {
    expect(await findLemmas('haus')).toEqual([
      'Haus',
      'Hausaufgabe',
      'Haushalt',
      'hausen',
      'Krankenhaus',
    ]);
  });

  it('orders one level by frequency', async () => {
    expect(await findLemmas('reg')).toEqual(['Regen', 'Regenschirm']);
  });

  it.each([
    ['schön', ['schön', 'schon']],
    ['schon', ['schon', 'schön']],
    ['Essen', ['Essen', 'essen']],
    ['essen', ['essen', 'Essen']],
    ['Bär', ['Bär', 'Bar']],
    ['freuen', ['freuen', 'sich freuen']],
  ])('puts the spelling %s first', async (query, expectedLemmas) => {
    expect((await findLemmas(query)).slice(0, 2)).toEqual(expectedLemmas);
  });

  it.each([
    ['wurde', ['werden', 'Würde']],
    ['Busse', ['Bus', 'Buße']],
  ])(
    'puts the form %s before a lemma that is spelled differently',
    async (query, expectedLemmas) => {
      expect(await findLemmas(query)).toEqual(expectedLemmas);
    },
  );

  it('puts a lemma that differs only in letter case before a form', async () => {
    expect(await findLemmas('würde')).toEqual(['Würde', 'werden']);
  });

  it('puts the form of a basic word before a rare lemma that differs in letter case', async () => {
    expect(await findLemmas('schrieb')).toEqual(['schreiben', 'Schrieb']);
  });

  it.each(['Schrieb', 'der schrieb'])('puts the rare lemma first for %s', async (query) => {
    expect(await findLemmas(query)).toEqual(['Schrieb', 'schreiben']);
  });

  it('puts the lemma first when neither it nor the form is spelled as typed', async () => {
    expect(await findLemmas('fruhstuck')).toEqual(['Frühstück', 'frühstücken']);
  });

  it.each([
    ['der See', 'lake'],
    ['die See', 'sea'],
    ['das essen', 'food'],
    ['freut sich', 'to be glad'],
  ])('lets the function word in %s choose between homographs', async (query, expectedText) => {
    expect((await search(query)).results[0]?.translation.text).toBe(expectedText);
  });

  it('lists the words of a phrase that is no entry', async () => {
    expect(await findLemmas('ein müder Hund')).toEqual(['müde', 'Hund']);
  });
});

describe('typing', () => {
  it.each([
    ['APFEL', 'Apfel'],
    ['mude', 'müde'],
    ['muede', 'müde'],
    ['Feuerloescher', 'Feuerlöscher'],
    ['Frühstueck', 'Frühstück'],
    ['strasse', 'Straße'],
    ['cafe', 'Café'],
    ['email', 'E-Mail'],
    ['e mail', 'E-Mail'],
    ['Kranken-Haus', 'Krankenhaus'],
    ['das Hund', 'Hund'],
    ['meinem Hund', 'Hund'],
    ['die Woh', 'Wohnung'],
    ['„Hund“,\u200b', 'Hund'],
    ["geht's", 'gehen'],
  ])('reads %s as %s', async (query, expectedLemma) => {
    expect((await findLemmas(query))[0]).toBe(expectedLemma);
  });

  it('does not read ue as an umlaut in a word without one', async () => {
    expect(await findLemmas('Buesse')).toEqual([]);
  });

  it.each(['%', 'Ha%', 'H_nd', '*', "' OR 1=1 --", '🐶', '  '])(
    'finds nothing for %s',
    async (query) => {
      expect(await findLemmas(query)).toEqual([]);
    },
  );

  it('rejects a query of more than 100 characters', async () => {
    await expect(search('a'.repeat(101))).rejects.toThrow(
      'query must have at most 100 characters; received 101',
    );
  });

  it('rejects a limit below 1', async () => {
    await expect(search('a', 'de', { limit: 0 })).rejects.toThrow(
      'limit must be a positive integer; received 0',
    );
  });
});

describe('the reason for a match', () => {
  it.each([
    ['Häusern', 'Haus', 'Häusern', 'dative.plural'],
    ['hausern', 'Haus', 'Häusern', 'dative.plural'],
    ['Haeusern', 'Haus', 'Häusern', 'dative.plural'],
    ['Feuerloeschern', 'Feuerlöscher', 'Feuerlöschern', 'dative.plural'],
    ['Äpfel', 'Apfel', 'Äpfel', 'nominative.plural'],
    ['ging', 'gehen', 'ging', 'preterite.ich'],
    ['er ging', 'gehen', 'er ging', 'preterite.er'],
    ['ist gegangen', 'gehen', 'ist gegangen', 'perfect.er'],
    ['wir waren gegangen', 'gehen', 'wir waren gegangen', 'pluperfect.wir'],
    ['rufe an', 'anrufen', 'rufe an', 'present.ich'],
    ['ich rufe dich morgen an', 'anrufen', 'rufe an', 'present.ich'],
    ['anruft', 'anrufen', 'anruft', 'present.er'],
    ['anzurufen', 'anrufen', 'anzurufen', 'zuInfinitive'],
    ['kaufe ein', 'einkaufen', 'kaufe ein', 'present.ich'],
    ['gekauften', 'kaufen', 'gekauft', 'participle2'],
    ['trainierter', 'trainieren', 'trainiert', 'participle2'],
    ['trainiert', 'trainieren', 'trainiert', 'present.er'],
    ['am besten', 'gut', 'am besten', 'superlative'],
    ['ihm', 'er', 'ihm', 'dative'],
    ['im', 'in', 'im', 'contraction.dem'],
  ])('names the form %s of %s', async (query, lemma, form, formKey) => {
    expect((await search(query)).results[0]).toMatchObject({
      lemma,
      match: { kind: 'form', form, formKey },
    });
  });

  it('names the form with the typed umlaut', async () => {
    expect((await search('würde')).results[1]?.match).toEqual({
      kind: 'form',
      form: 'würde',
      formKey: 'subjunctive2.ich',
    });
  });

  it('gives the matching range of a lemma', async () => {
    expect((await search('enhau')).results[0]?.match).toEqual({
      kind: 'lemma',
      range: { start: 5, end: 10 },
    });
  });
});

describe('nouns for people', () => {
  it.each(['Lehrer*innen', 'Lehrer:innen', 'Lehrer_innen', 'Lehrer/-innen', 'LehrerInnen'])(
    'finds both genders for %s',
    async (query) => {
      expect(await findLemmas(query)).toEqual(['Lehrerin', 'Lehrer']);
    },
  );

  it('finds the masculine noun for a feminine one that has no entry', async () => {
    expect(await findLemmas('Kollegin')).toEqual(['Kollege']);
  });

  it('does not derive a feminine noun from a neuter one', async () => {
    expect(await findLemmas('Wasserin')).toEqual([]);
  });
});

describe('alternative spellings', () => {
  it('finds the entry of an abbreviation, without naming a table cell', async () => {
    expect((await search('Whg.')).results).toMatchObject([
      { lemma: 'Wohnung', match: { kind: 'lemma', range: null } },
    ]);
  });

  it('does not match a prefix of an abbreviation', async () => {
    expect(await findLemmas('Wh')).toEqual([]);
  });
});
