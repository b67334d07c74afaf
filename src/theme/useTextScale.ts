import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from './typography';

/** Window widths, divided by the font scale, below which the flags of TextScale are set. */
const NARROW_WIDTH = 360;
const STACKED_WIDTH = 260;

interface TextScale {
  /** The system font scale, limited to MAX_FONT_SCALE. */
  fontScale: number;
  /** Controls need their short labels. */
  isNarrow: boolean;
  /** Text needs the full width of a row, so whatever stands beside it moves above or below. */
  isStacked: boolean;
}

export function useTextScale(): TextScale {
  const { width, fontScale: systemFontScale } = useWindowDimensions();
  const fontScale = Math.min(systemFontScale, MAX_FONT_SCALE);
  return {
    fontScale,
    isNarrow: width / fontScale < NARROW_WIDTH,
    isStacked: width / fontScale < STACKED_WIDTH,
  };
}
