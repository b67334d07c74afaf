import { hyphenateLemma } from '../compile/hyphenateLemma';

test('a long word gets a soft hyphen at each break', () => {
  expect(hyphenateLemma('Geschwindigkeitsbegrenzung')?.split('\u00AD')).toEqual([
    'Ge',
    'schwin',
    'dig',
    'keits',
    'be',
    'gren',
    'zung',
  ]);
});

test('a short word is not hyphenated', () => {
  expect(hyphenateLemma('Hausaufgabe')).toBeNull();
});
