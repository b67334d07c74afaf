import { createContext, useContext } from 'react';
import { sizes } from './tokens';

const MAX_FONT_SCALE = 2;

/** Window widths, divided by the font scale, below which the flags of TextScale are set. */
const NARROW_WIDTH = 360;
const STACKED_WIDTH = 260;

interface TextScale {
  /** The system font scale, limited to MAX_FONT_SCALE. */
  fontScale: number;
  /** The width of the centred column of a screen. */
  columnWidth: number;
  /** Controls need their short labels. */
  isNarrow: boolean;
  /** Text needs the full width of a row, so whatever stands beside it moves above or below. */
  isStacked: boolean;
}

export function getTextScale(windowWidth: number, systemFontScale: number): TextScale {
  const fontScale = Math.min(systemFontScale, MAX_FONT_SCALE);
  return {
    fontScale,
    columnWidth: Math.min(windowWidth, sizes.contentWidth),
    isNarrow: windowWidth / fontScale < NARROW_WIDTH,
    isStacked: windowWidth / fontScale < STACKED_WIDTH,
  };
}

export const TextScaleContext = createContext(getTextScale(sizes.contentWidth, 1));

export function useTextScale(): TextScale {
  return useContext(TextScaleContext);
}
