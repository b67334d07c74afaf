import { Appearance } from 'react-native';
import type { ThemePreference } from '../../theme';

export function setNativeTheme(preference: ThemePreference): void {
  Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
}
