import { Appearance } from 'react-native';
import { setNativeTheme } from '../../../services/native/nativeTheme';

it.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('sets the %s theme as the colour scheme %s', (preference, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  setNativeTheme(preference);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
