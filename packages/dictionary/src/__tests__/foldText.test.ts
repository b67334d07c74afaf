import fc from 'fast-check';

import { foldText } from '..';
import { getEditDistance } from '../text/editDistance';
import { findMatchRange } from '../text/findMatchRange';

const SEEDED = { seed: 20_261, numRuns: 500 };
const letters = fc.constantFrom(...'aäÄBéßẞİıłœЁйїأةیک़َकパパﾊ雨 -’');
const mixedText = fc.string({ unit: letters });

describe('foldText', () => {
  it.each([
    ['umlauts and ß', 'GRÖẞE Straße müde', 'grosse strasse mude'],
    ['decomposed accents', 'mu\u0308de cafe\u0301', 'mude cafe'],
    ['Latin letters without a decomposition', 'żółty Œuf', 'zolty oeuf'],
    ['Romanian comma and cedilla', 'ș ş ț ţ', 's s t t'],
    ['Turkish dotted and dotless i', 'İNSAN IŞIK ışık', 'insan isik isik'],
    ['Russian stress marks and ё', 'зо́лото актёр', 'золото актер'],
    ['Ukrainian apostrophes', "м’ясо м'ясо мʼясо", 'мясо мясо мясо'],
    ['Uzbek apostrophes', 'go‘sht goʻsht go`sht', 'gosht gosht gosht'],
    ['Arabic vowel marks and tatweel', 'كِتَـــاب', 'كتاب'],
    ['Arabic alef forms', 'أإآٱ', 'اااا'],
    ['Arabic ة and ى', 'مدرسة على', 'مدرسه علي'],
    ['Persian ی and ک', 'کیف', 'كيف'],
    ['the zero-width non-joiner', 'آتش\u200cنشان', 'اتش نشان'],
    ['the Hindi nukta', '\u095bरूर ज\u093cरूर', 'जरूर जरूर'],
    ['full-width letters', 'ＨＵＮＤ', 'hund'],
    ['katakana of both widths', 'ﾊﾟﾝ パン', 'ぱん ぱん'],
    ['pasted punctuation', ' „Hund“,\n', 'hund'],
    ['invisible characters', '\ufeffHu\u00adn\u200bd\u200f', 'hund'],
    ['hyphens', 'E‑Mail', 'e mail'],
  ])('folds %s', (_, text, expectedKey) => {
    expect(foldText(text)).toBe(expectedKey);
  });

  it.each([
    ['мой', 'мои'],
    ['їх', 'іх'],
    ['काम', 'कम'],
    ['ぱん', 'はん'],
  ])('keeps %s apart from %s', (left, right) => {
    expect(foldText(left)).not.toBe(foldText(right));
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(mixedText, (text) => foldText(foldText(text)) === foldText(text)),
      SEEDED,
    );
  });

  it('gives the same key for every Unicode normalisation form', () => {
    const hasOneKey = (text: string) =>
      ['NFC', 'NFD', 'NFKC', 'NFKD'].every(
        (form) => foldText(text.normalize(form)) === foldText(text),
      );
    fc.assert(fc.property(mixedText, hasOneKey), SEEDED);
  });

  it('never leaves a GLOB wildcard or the sense separator', () => {
    const text = fc.string({ unit: fc.constantFrom(...'a*?[]|＊？［｜') });
    fc.assert(
      fc.property(text, (value) => /^[a ]*$/.test(foldText(value))),
      SEEDED,
    );
  });
});

describe('findMatchRange', () => {
  it.each([
    ['Krankenhaus', 'haus', { start: 7, end: 11 }],
    ['Straße', 'strass', { start: 0, end: 5 }],
    ['müde', 'mued', { start: 0, end: 3 }],
    ['E-Mail', 'email', { start: 0, end: 6 }],
    ['to open', 'o', { start: 3, end: 4 }],
    ['Häuserhaus', 'haus', { start: 0, end: 4 }],
    ['Hund', 'katze', null],
  ])('locates in %s the key %s', (text, key, expectedRange) => {
    expect(findMatchRange(text, key)).toEqual(expectedRange);
  });
});

describe('getEditDistance', () => {
  it.each([
    ['hund', 'hund', 0],
    ['fahrad', 'fahrrad', 1],
    ['hnud', 'hund', 1],
    ['fogel', 'vogel', 1],
    ['schprache', 'sprache', 2],
    ['hund', 'katze', Infinity],
  ])('from %s to %s is %d', (source, target, expectedDistance) => {
    expect(getEditDistance(source, target, 2)).toBe(expectedDistance);
  });

  it('is symmetric', () => {
    const word = fc.string({ unit: fc.constantFrom('a', 'b', 'c'), maxLength: 6 });
    fc.assert(
      fc.property(
        word,
        word,
        (left, right) => getEditDistance(left, right, 2) === getEditDistance(right, left, 2),
      ),
      SEEDED,
    );
  });
});
