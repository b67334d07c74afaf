import { getTextScale } from '../../theme';

test.each([
  [390, 1, { fontScale: 1, columnWidth: 390, isNarrow: false, isStacked: false }],
  [320, 1, { fontScale: 1, columnWidth: 320, isNarrow: true, isStacked: false }],
  [390, 2, { fontScale: 2, columnWidth: 390, isNarrow: true, isStacked: true }],
  [820, 3.5, { fontScale: 2, columnWidth: 640, isNarrow: false, isStacked: false }],
])('a window of %d pt with system font scale %d gives %j', (width, fontScale, expected) => {
  expect(getTextScale(width, fontScale)).toEqual(expected);
});
