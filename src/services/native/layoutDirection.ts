import { I18nManager } from 'react-native';
import Restart from 'react-native-restart';
import type { LayoutDirection } from '../types';

/** Android writes the direction to disk asynchronously, and a restart kills the process. */
const RESTART_DELAY_MS = 500;

export const layoutDirection: LayoutDirection = {
  setRtl(isRtl) {
    // `forceRTL(false)` alone leaves a phone with a right-to-left system language mirrored.
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
  },
  restartApp() {
    setTimeout(() => Restart.restart(), RESTART_DELAY_MS);
  },
};
