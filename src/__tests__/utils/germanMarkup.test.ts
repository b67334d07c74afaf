import { splitGermanSpans } from '../../utils/germanMarkup';

test('text in square brackets is German', () => {
  expect(splitGermanSpans('[-ung] takes [die].')).toEqual([
    { text: '-ung', isGerman: true },
    { text: ' takes ', isGerman: false },
    { text: 'die', isGerman: true },
    { text: '.', isGerman: false },
  ]);
});

test('an unclosed bracket stays plain text', () => {
  expect(splitGermanSpans('a [b')).toEqual([{ text: 'a [b', isGerman: false }]);
});
