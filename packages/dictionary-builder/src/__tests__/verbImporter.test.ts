import { comparePrincipalParts } from '../importers/verbs/comparePrincipalParts';
import { normalizeVerbTerm } from '../importers/verbs/normalizeVerbTerm';
import { proposeNotation } from '../importers/verbs/proposeNotation';
import type { FormLookup } from '../importers/verbs/referenceForms';
import { collectVerbCandidates } from '../importers/verbs/verbCandidates';
import { parseVerbNotation } from '../importers/verbs/verbNotation';

describe('parseVerbNotation', () => {
  it.each([
    ['frühstücken', 'frühstückte', 'gefrühstückt'],
    ['studieren', 'studierte', 'studiert'],
    ['schmieren', 'schmierte', 'geschmiert'],
    ['_prophezeien', 'prophezeite', 'prophezeit'],
    ['be_gleiten', 'begleitete', 'begleitet'],
    ['be_*kommen', 'bekam', 'bekommen'],
    ['be_generieren', 'begenerierte', 'begeneriert'],
    ['ver_einsamen', 'vereinsamte', 'vereinsamt'],
    ['über_*essen', 'überaß', 'übergessen'],
    ['wieder_*gewinnen', 'wiedergewann', 'wiedergewonnen'],
    ['*vergessen', 'vergaß', 'vergessen'],
  ])('derives the principal parts of %s', (notation, preterite, participle) => {
    expect(parseVerbNotation(notation)).toMatchObject({
      preterite: [preterite],
      participle2: [participle],
    });
  });

  it('splits a phrase into complement, particle and base verb', () => {
    expect(parseVerbNotation('den Ton an/*geben')).toMatchObject({
      complement: 'den Ton',
      particle: 'an',
      baseInfinitive: 'geben',
    });
  });

  it('rejects an irregular mark on a weak root', () => {
    expect(() => parseVerbNotation('*machen')).toThrow('received "machen"');
  });
});

describe('proposeNotation', () => {
  const attestedInfinitives = new Set(['stehen', 'fahren', 'bereiten', 'tragen', 'auftragen']);

  it.each([
    ['aufstehen', 'auf/*stehen'],
    ['vorbereiten', 'vor/be_reiten'],
    ['aufheitern', 'auf/heitern'],
    ['verauftragen', 'ver_auftragen'],
    ['analysieren', 'analysieren'],
    ['angeln', 'angeln'],
    ['beichten', 'beichten'],
  ])('marks %s as %s', (infinitive, expectedNotation) => {
    expect(proposeNotation(infinitive, attestedInfinitives)).toBe(expectedNotation);
  });

  it.each([
    ['ˈʊmˌfaːʁən', 'um/*fahren'],
    ['ʊmˈfaːʁən', 'um_*fahren'],
  ])('reads separability from the stress in %s', (ipa, expectedNotation) => {
    expect(proposeNotation('umfahren', attestedInfinitives, ipa)).toBe(expectedNotation);
  });
});

describe('normalizeVerbTerm', () => {
  it('removes object slots', () => {
    expect(normalizeVerbTerm('sich über jdn./etw. freuen')).toEqual({
      infinitive: 'freuen',
      complement: null,
      isReflexive: true,
    });
  });

  it('keeps only the infinitive of a phrase that changes with its subject', () => {
    expect(normalizeVerbTerm('seine Meinung sagen')?.complement).toBeNull();
  });

  it('rejects a term that ends in a noun', () => {
    expect(normalizeVerbTerm('mit Kindern')).toBeNull();
  });
});

describe('collectVerbCandidates', () => {
  it('leaves out inflected forms and old spellings', () => {
    const terms = ['aufstehen', 'aufgestanden', 'aufzustehen', 'mißlingen'];

    const candidates = collectVerbCandidates(
      terms.map((term) => ({ term, source: 'ding' })),
      new Map(),
    );

    expect(candidates.map(({ lemma }) => lemma)).toEqual(['aufstehen']);
  });
});

describe('comparePrincipalParts', () => {
  it.each([
    [['umgefahren'], 'agrees'],
    [['umfahren'], 'disagrees'],
    [[], 'uncovered'],
  ])('rates the reference participles %j as %s', (participle2, expectedResult) => {
    const lookup: FormLookup = () => ({ present: [], preterite: [], participle2 });

    const { result } = comparePrincipalParts(parseVerbNotation('um/*fahren'), [lookup]);

    expect(result).toBe(expectedResult);
  });
});
