import { proposeAdjectiveForms } from '../importers/adjectives/proposeForms';

describe('proposeAdjectiveForms', () => {
  it.each([
    ['teuer', 'teur'],
    ['dunkel', 'dunkl'],
    ['leise', 'leis'],
    ['hoch', 'hoh'],
    ['sicher', 'sicher'],
    ['parallel', 'parallel'],
    ['fidel', 'fidel'],
  ])('gives %s the stem %s', (lemma, expectedStem) => {
    expect(proposeAdjectiveForms(lemma).stem).toBe(expectedStem);
  });

  it.each([
    ['klein', 'kleinst'],
    ['breit', 'breitest'],
    ['hübsch', 'hübschest'],
    ['praktisch', 'praktischst'],
    ['typisch', 'typischst'],
    ['spannend', 'spannendst'],
    ['lächelnd', 'lächelndst'],
    ['gebildet', 'gebildetst'],
    ['preiswert', 'preiswertest'],
    ['gefeiert', 'gefeiertst'],
    ['interessiert', 'interessiertest'],
    ['träge', 'trägst'],
    ['müde', 'müdest'],
    ['konkret', 'konkretest'],
    ['dunkel', 'dunkelst'],
  ])('gives %s the superlative stem %s', (lemma, expectedSuperlative) => {
    expect(proposeAdjectiveForms(lemma).superlatives).toEqual([expectedSuperlative]);
  });

  it('gives a compound the irregular comparison of its head', () => {
    expect(proposeAdjectiveForms('fettarm').comparatives).toEqual(['fettärmer']);
  });

  it('lists the preferred comparative variant first', () => {
    expect(proposeAdjectiveForms('karg').comparatives).toEqual(['karger', 'kärger']);
  });
});
