import type { LayoutDirection } from '../../../src/services/types';

const STORAGE_KEY = 'wortfarbe.isRtl';

export const initialDirection = localStorage.getItem(STORAGE_KEY) === 'true' ? 'rtl' : 'ltr';

/** Like I18nManager, applies a stored direction only at the next start. */
export const layoutDirection: LayoutDirection = {
  setRtl: (isRtl) => localStorage.setItem(STORAGE_KEY, String(isRtl)),
  restartApp: () => window.location.reload(),
};
