import {
  appendDentalEnding,
  conjugateVerbMarked,
  formatVerbLemma,
  getConjugationClass,
  listVerbSearchForms,
} from '../verb';
import { VERBS, type VerbName } from './verbFixtures';

describe('conjugateVerbMarked', () => {
  function formatMarks(verb: VerbName, formKey: string): string | undefined {
    return conjugateVerbMarked(VERBS[verb])
      [formKey]?.[0]?.map(({ text, role }) => (role === 'plain' ? text : `<${role}:${text}>`))
      .join('');
  }

  it.each<[VerbName, string, string]>([
    ['fahren', 'present.du', '<subject:du >f<stemVowel:ä>hr<ending:st>'],
    ['lesen', 'present.er', '<subject:er >l<stemVowel:ie>s<ending:t>'],
    ['arbeiten', 'preterite.du', '<subject:du >arbeit<ending:etest>'],
    ['bringen', 'preterite.wir', '<subject:wir >br<stemVowel:a>ch<ending:ten>'],
    ['sammeln', 'present.ich', '<subject:ich >samml<ending:e>'],
    ['treten', 'subjunctive2.er', '<subject:er >tr<stemVowel:ä>t<ending:e>'],
    ['aufstehen', 'perfect.er', '<subject:er >ist aufgest<stemVowel:a>nd<ending:en>'],
  ])('marks %s in %s', (verb, formKey, expectedMarks) => {
    expect(formatMarks(verb, formKey)).toBe(expectedMarks);
  });
});

describe('getConjugationClass', () => {
  it.each<[VerbName, string]>([
    ['arbeiten', 'weak'],
    ['halten', 'strong'],
    ['bringen', 'mixed'],
    ['müssen', 'irregular'],
    ['werden', 'irregular'],
  ])('classifies %s as %s', (verb, expectedClass) => {
    expect(getConjugationClass(VERBS[verb])).toBe(expectedClass);
  });
});

describe('formatVerbLemma', () => {
  it.each<VerbName>(['wiederherstellen', 'sich vorstellen', 'sich Mühe geben'])(
    'composes %s',
    (verb) => {
      expect(formatVerbLemma(VERBS[verb])).toBe(verb);
    },
  );
});

describe('listVerbSearchForms', () => {
  it.each<[VerbName, string, string]>([
    ['gehen', 'ging', 'preterite.ich'],
    ['gehen', 'ist gegangen', 'perfect.er'],
    ['haben', 'hätten', 'subjunctive2.wir'],
    ['lesen', 'lies', 'imperative.du'],
    ['anrufen', 'rufe an', 'present.ich'],
    ['anrufen', 'anrufe', 'present.ich'],
    ['anrufen', 'anzurufen', 'zuInfinitive'],
    ['sich beeilen', 'beeilen', 'infinitive1'],
    ['Rad fahren', 'fährt Rad', 'present.er'],
  ])('finds %s by "%s"', (verb, form, formKey) => {
    expect(listVerbSearchForms(VERBS[verb])).toContainEqual({ form, formKey });
  });

  it('lists a form once although it fills several cells', () => {
    const searchForms = listVerbSearchForms(VERBS.lernen);

    expect(searchForms.filter(({ form }) => form === 'lernte')).toHaveLength(1);
  });
});

describe('appendDentalEnding', () => {
  it.each([
    ['qualm', 'qualmt'],
    ['öffn', 'öffnet'],
    ['vervollkommn', 'vervollkommnet'],
    ['verwitw', 'verwitwet'],
  ])('extends %s to %s', (stem, expectedForm) => {
    expect(appendDentalEnding(stem)).toBe(expectedForm);
  });
});
