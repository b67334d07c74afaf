import BootSplash from 'react-native-bootsplash';
import { hideSplashScreen } from '../../../services/native/splashScreen';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

it('fades the splash screen out', async () => {
  await hideSplashScreen();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
