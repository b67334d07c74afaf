import fc from 'fast-check';

import { joinSegments, markChanges, markPronounForms } from '..';

test.each([
  ['Haus', 'Häuser', 'H[ä]us[er]'],
  ['Saal', 'Säle', 'S[ä]l[e]'],
  ['Museum', 'Museen', 'Muse[en]'],
  ['Lehrer', 'Lehrer', 'Lehrer'],
  ['alt', 'älter', '[ä]lt[er]'],
  ['gut', 'besser', '[besser]'],
])('markChanges(%s, %s) marks %s', (base, form, expectedMarking) => {
  const marking = markChanges(base, form)
    .map(({ text, role }) => (role === 'plain' ? text : `[${text}]`))
    .join('');

  expect(marking).toBe(expectedMarking);
});

test('the segments of markChanges join to the form', () => {
  const word = fc.string({ unit: fc.constantFrom(...'aäoöuüln') });

  fc.assert(
    fc.property(word, word, (base, form) => {
      expect(joinSegments(markChanges(base, form))).toBe(form);
    }),
    { seed: 1 },
  );
});

test('a compound pronoun marks both of its declining parts with the gender', () => {
  const forms = markPronounForms({
    lemma: 'derselbe',
    kind: 'demonstrative',
    persons: [],
    paradigm: 'definiteCompound',
    stems: ['selb'],
    columns: ['masculine'],
    irregularForms: {},
  });

  expect(forms['accusative.masculine']).toEqual([
    [
      { text: 'den', role: 'article', gender: 'm' },
      { text: 'selb', role: 'plain' },
      { text: 'en', role: 'ending', gender: 'm' },
    ],
  ]);
});
