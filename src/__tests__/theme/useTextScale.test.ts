import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useTextScale } from '../../theme';

test.each([
  [390, 1, { fontScale: 1, isNarrow: false, isStacked: false }],
  [320, 1, { fontScale: 1, isNarrow: true, isStacked: false }],
  [390, 2, { fontScale: 2, isNarrow: true, isStacked: true }],
  [820, 3.5, { fontScale: 2, isNarrow: false, isStacked: false }],
])('a window of %d pt with system font scale %d gives %j', (width, fontScale, expected) => {
  Dimensions.set({ window: { width, height: 844, scale: 3, fontScale } });

  expect(renderHook(useTextScale).result.current).toEqual(expected);
});
