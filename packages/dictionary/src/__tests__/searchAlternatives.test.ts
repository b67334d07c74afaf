import type { Language } from '..';
import { buildFixtureDictionary, createSearch, listLemmas } from './fixtureDictionary';

const search = createSearch(buildFixtureDictionary().database);

describe('suggestions', () => {
  it.each<[string, Language, string, string]>([
    ['a missing letter', 'de', 'Fahrad', 'Fahrrad'],
    ['swapped letters', 'de', 'Wohnnug', 'Wohnung'],
    ['a wrong first letter', 'de', 'Vahrrad', 'Fahrrad'],
    ['an extra first letter', 'de', 'Dapfel', 'Apfel'],
    ['a wrong second letter', 'de', 'Fehrrad', 'Fahrrad'],
    ['a missing second letter', 'de', 'Fhrrad', 'Fahrrad'],
    ['swapped first letters', 'de', 'Pafel', 'Apfel'],
    ['two typos in a long word', 'de', 'Krangenhauz', 'Krankenhaus'],
    ['a typo in a form', 'de', 'gegagen', 'gehen'],
    ['a typo after an article', 'de', 'das Fahrad', 'Fahrrad'],
    ['a typo in a translation', 'fr', 'chein', 'Hund'],
  ])('corrects %s', async (_, language, query, expectedLemma) => {
    expect(listLemmas((await search(query, language)).suggestions)).toEqual([expectedLemma]);
  });

  it('accompany a match that is only a substring', async () => {
    expect(await search('Ohnung')).toMatchObject({
      results: [{ lemma: 'Wohnung' }],
      suggestions: [{ lemma: 'Wohnung' }],
    });
  });

  it('are empty when nothing is close', async () => {
    expect((await search('qwertz')).suggestions).toEqual([]);
  });

  it('are empty when there are results', async () => {
    expect((await search('Bar')).suggestions).toEqual([]);
  });
});

describe('an unknown compound', () => {
  it.each([
    ['Balkonblumentopf', ['Balkon', 'Blumentopf']],
    ['Stachelbeereis', ['Stachelbeere', 'Eis']],
    ['Schreibbank', ['schreiben', 'Bank']],
    ['Häuserzug', ['Haus', 'Zug']],
    ['Apfel-Reis', ['Apfel', 'Reis']],
    ['fruehstuecksapfel', ['Frühstück', 'Apfel']],
    ['der Regenwassertopf', ['Regen', 'Wasser', 'Topf']],
    ['Apfelbar', ['Apfel', 'Bar']],
    ['Apfelbär', ['Apfel', 'Bär']],
  ])('%s splits into %j', async (query, expectedLemmas) => {
    const { compound } = await search(query);
    expect(compound?.parts.map(({ entry }) => entry.lemma)).toEqual(expectedLemmas);
  });

  it('names its linking elements', async () => {
    expect((await search('Wohnungshundetopf')).compound?.parts).toMatchObject([
      { text: 'Wohnung', linkingElement: 's' },
      { text: 'hund', linkingElement: 'e' },
      { text: 'topf', linkingElement: '' },
    ]);
  });

  it('has both genders of its last noun', async () => {
    expect((await search('Apfeljoghurt')).compound?.head?.genders).toEqual(['m', 'n']);
  });

  it('lists the homonyms of its last noun', async () => {
    expect((await search('Regensee')).compound).toMatchObject({
      head: { genders: ['m'] },
      headHomonyms: [{ genders: ['f'] }],
    });
  });

  it('is shown in the singular, which the article fits', async () => {
    expect((await search('balkontöpfe')).compound?.word).toBe('Balkontopf');
  });

  it.each([
    ['a genitive', 'Balkontopfes', 'Balkontopf'],
    ['a dative plural', 'Balkontöpfen', 'Balkontopf'],
    ['an abbreviation before a hyphen', 'XY-Züge', 'XY-Zug'],
    ['a number before a hyphen', '90er-Bar', '90er-Bar'],
  ])('has the article of its last noun with %s', async (_, query, expectedWord) => {
    expect((await search(query)).compound?.word).toBe(expectedWord);
  });

  it.each([
    ['an adjective', 'hundemüde', ['Hund', 'müde']],
    ['a declined adjective', 'wasserschönen', ['Wasser', 'schön']],
    ['a past participle', 'XY-gekaufte', ['kaufen']],
    ['a present participle', 'Buskaufende', ['Bus', 'kaufen']],
    ['an infinitive', 'Blumenkaufen', ['Blume', 'kaufen']],
  ])('has parts but no article when it ends in %s', async (_, query, expectedLemmas) => {
    expect((await search(query)).compound).toMatchObject({
      word: query,
      head: null,
      parts: expectedLemmas.map((lemma) => ({ entry: { lemma } })),
    });
  });

  it.each([
    ['an unknown start', 'Xyzblumentopf'],
    ['an unknown end', 'Blumentopfxy'],
    ['an unknown end after a hyphen', 'Blumentopf-XY'],
    ['the suffix -schaft', 'Elternschaft'],
  ])('does not split with %s', async (_, query) => {
    expect((await search(query)).compound).toBeNull();
  });
});
