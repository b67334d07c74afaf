import BootSplash from 'react-native-bootsplash';

export function hideSplashScreen(): Promise<void> {
  return BootSplash.hide({ fade: true });
}
