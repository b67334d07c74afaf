import fc from 'fast-check';

import { foldText } from '../text/foldText';
import { getSpellingPrefix, restoreSpelling } from '../text/spellingPrefix';

it.each([
  ['ging', 'ging', ''],
  ['hausern', 'Häusern', 'Hä'],
  ['assen', 'aßen', 'aß'],
  ['z b', 'z. B.', 'z. B.'],
])('stores, for the key %s, the spelling %s as "%s"', (key, spelling, expectedPrefix) => {
  expect(getSpellingPrefix(key, spelling)).toBe(expectedPrefix);
});

it('restores any spelling from its key and prefix', () => {
  const spellings = fc.string({ unit: fc.constantFrom(..."aAäÄßsé .-'") });
  fc.assert(
    fc.property(spellings, (spelling) => {
      const key = foldText(spelling);
      expect(restoreSpelling(key, getSpellingPrefix(key, spelling))).toBe(spelling);
    }),
    { seed: 1 },
  );
});
