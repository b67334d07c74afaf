import { Dimensions } from 'react-native';
import type { FontScaleSetting } from '../types';

export const fontScaleSetting: FontScaleSetting = {
  getFontScale: () => Dimensions.get('window').fontScale,
  subscribe(listener) {
    const subscription = Dimensions.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
