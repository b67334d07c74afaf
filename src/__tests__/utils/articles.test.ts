import { formatHeadword, formatSpokenHeadword } from '../../utils/articles';

test.each([
  [{ lemma: 'Apfel', genders: ['m'] }, 'der Apfel'],
  [{ lemma: 'Joghurt', genders: ['m', 'n'] }, 'der/das Joghurt'],
  [{ lemma: 'Eltern', genders: [], isPluralOnly: true }, 'die Eltern'],
  [{ lemma: 'Deutschland', genders: ['n'], isArticleless: true }, 'Deutschland'],
  [{ lemma: 'gehen', genders: [] }, 'gehen'],
] as const)('%j is written "%s"', (headword, expected) => {
  expect(formatHeadword(headword)).toBe(expected);
});

test('a noun with two genders is spoken once with each article', () => {
  expect(formatSpokenHeadword({ lemma: 'Joghurt', genders: ['m', 'n'] })).toBe(
    'der Joghurt, das Joghurt',
  );
});
