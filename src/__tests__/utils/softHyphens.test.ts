import { copySoftHyphens, hyphenateLongWords, mapRangeToHyphenated } from '../../utils/softHyphens';

test('a range skips the soft hyphens before it', () => {
  expect(mapRangeToHyphenated('Kran\u00ADken\u00ADhaus', { start: 7, end: 11 })).toEqual({
    start: 9,
    end: 13,
  });
});

test.each([
  ['den Krankenwagen', 'den Kran\u00ADken\u00ADwa\u00ADgen'],
  ['die Krankenwägen', 'die Kran\u00ADkenwägen'],
  ['der Kranich', 'der Kranich'],
])('%s takes the soft hyphens of the start that it shares with the lemma', (text, expectedText) => {
  expect(copySoftHyphens('Kran\u00ADken\u00ADwa\u00ADgen', text)).toBe(expectedText);
});

test.each([
  ['синхронизация', 'синхро\u00ADни\u00ADза\u00ADция'],
  ['sincronización', 'sincro\u00ADni\u00ADza\u00ADción'],
  ['alternative', 'alterna\u00ADtive'],
])('the long word %s can break before a consonant between vowels', (word, expectedWord) => {
  expect(hyphenateLongWords(word)).toBe(expectedWord);
});

test('words of up to ten letters get no soft hyphens', () => {
  expect(hyphenateLongWords('my favourites')).toBe('my favourites');
});
