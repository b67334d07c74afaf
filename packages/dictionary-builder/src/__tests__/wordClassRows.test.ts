import { adjectiveRowSchema } from '../content/adjectiveRows';
import { adverbRowSchema } from '../content/adverbRows';
import { conjunctionRowSchema } from '../content/conjunctionRows';
import { numberRowSchema } from '../content/numberRows';
import { prepositionRowSchema } from '../content/prepositionRows';

const commonCells = {
  id: '1',
  level: 'A1',
  zipf: '5.00',
  ipa: '',
  english: 'word',
  labels: '',
  origin: 'model',
};

describe('adjectiveRowSchema', () => {
  const record = {
    ...commonCells,
    lemma: 'stolz',
    stem: 'stolz',
    comparatives: 'stolzer',
    superlatives: 'stolzest',
    is_indeclinable: '',
    government: 'auf+accusative',
  };

  it('reads the governed preposition and case', () => {
    expect(adjectiveRowSchema.parse(record).grammar.government).toEqual([
      { preposition: 'auf', grammaticalCase: 'accusative' },
    ]);
  });

  it('rejects a comparative without a superlative', () => {
    expect(() => adjectiveRowSchema.parse({ ...record, superlatives: '' })).toThrow(
      'must be empty exactly if comparatives is empty',
    );
  });
});

describe('adverbRowSchema', () => {
  it('reads an irregular comparison', () => {
    const record = {
      ...commonCells,
      lemma: 'gern',
      kind: 'manner',
      comparative: 'lieber',
      superlative: 'am liebsten',
    };

    expect(adverbRowSchema.parse(record).grammar.comparison).toEqual({
      comparative: 'lieber',
      superlative: 'am liebsten',
    });
  });
});

describe('prepositionRowSchema', () => {
  const record = {
    ...commonCells,
    lemma: 'in',
    cases: 'dative|accusative',
    position: 'before',
    contractions: 'im=dem',
    location_example: 'Ich bin *im* Haus.|I am in the house.',
    direction_example: 'Ich gehe *ins* Haus.|I go into the house.',
  };

  it('reads a contraction and its article', () => {
    expect(prepositionRowSchema.parse(record).grammar.contractions).toEqual([
      { form: 'im', article: 'dem' },
    ]);
  });

  it('reads the direction example of a two-way preposition', () => {
    expect(prepositionRowSchema.parse(record).grammar.twoWay?.direction).toEqual({
      german: 'Ich gehe *ins* Haus.',
      english: 'I go into the house.',
    });
  });

  it('rejects a location example without a direction example', () => {
    expect(() => prepositionRowSchema.parse({ ...record, direction_example: '' })).toThrow(
      'must be set exactly if location_example is set',
    );
  });
});

describe('conjunctionRowSchema', () => {
  it('rejects a subordinating conjunction with main-clause order', () => {
    const record = {
      ...commonCells,
      lemma: 'weil',
      kind: 'subordinating',
      word_order: 'unchanged',
    };

    expect(() => conjunctionRowSchema.parse(record)).toThrow(
      'must be verbLast exactly if kind is subordinating',
    );
  });
});

describe('numberRowSchema', () => {
  it('rejects an ordinal without its ending', () => {
    const record = { ...commonCells, lemma: 'dritt', kind: 'ordinal', value: '3.' };

    expect(() => numberRowSchema.parse(record)).toThrow('must end in -te if kind is ordinal');
  });
});
