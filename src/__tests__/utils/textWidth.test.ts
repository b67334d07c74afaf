import { fitFontSize } from '../../utils/textWidth';

const OPTIONS = { typeface: 'serif', availableWidth: 288, minSize: 13, maxSize: 40 } as const;

test('a short word gets the maximum size', () => {
  expect(fitFontSize({ ...OPTIONS, text: 'Haus' })).toBe(40);
});

test('the longest word decides the size', () => {
  expect(fitFontSize({ ...OPTIONS, text: 'die Krankenversicherung' })).toBe(23);
});

test('a word that cannot fit gets the minimum size', () => {
  expect(fitFontSize({ ...OPTIONS, text: 'Krankenversicherung', availableWidth: 50 })).toBe(13);
});

test.each([
  'Kranken\u00ADversicherung',
  'Kranken-Versicherung',
  '健康保険に加入している人のための',
])('%s can break, so it gets the maximum size', (text) => {
  expect(fitFontSize({ ...OPTIONS, text, availableWidth: 320 })).toBe(40);
});
