import type { FontScaleSetting } from '../../../src/services/types';

const DEFAULT_FONT_SIZE_PX = 16;

const fontScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE_PX;

/** The browser's font size setting, as of the page load, stands in for the phone's. */
export const fontScaleSetting: FontScaleSetting = {
  getFontScale: () => fontScale,
  subscribe: () => () => undefined,
};
