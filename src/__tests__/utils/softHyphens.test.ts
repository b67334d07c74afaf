import { mapRangeToHyphenated } from '../../utils/softHyphens';

test('a range skips the soft hyphens before it', () => {
  expect(mapRangeToHyphenated('Kran\u00ADken\u00ADhaus', { start: 7, end: 11 })).toEqual({
    start: 9,
    end: 13,
  });
});
