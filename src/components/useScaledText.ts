import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { sizes, spacing, useTextScale, type Typeface } from '../theme';
import { getHyphenationFrequency, type HyphenationFrequency } from '../utils/softHyphens';
import { fitFontSize } from '../utils/textWidth';
import { useAddLineBreaks } from './useLineBreaks';

/** The padding of a screen and of a card, on both sides. */
export const CARD_INSETS = 2 * (spacing.lg + sizes.border + spacing.lg);

/** Most text is in a card, beside at most one icon. */
const DEFAULT_RESERVED_WIDTH = CARD_INSETS + sizes.icon + spacing.md;

interface ScaleOptions {
  fontSize: number;
  typeface: Typeface;
  reservedWidth?: number;
}

/** Returns the text of `children`, with `formatSpan` applied to the text of each nested element. */
function extractText(children: ReactNode, formatSpan: (text: string) => string): string {
  return Children.toArray(children)
    .map((child) =>
      isValidElement<PropsWithChildren>(child)
        ? formatSpan(extractText(child.props.children, formatSpan))
        : String(child),
    )
    .join('');
}

/**
 * Multiplies `fontSize` by the font scale, but only as far as the longest unbreakable word of
 * `content` fits the column less `reservedWidth`.
 */
export function useScaledText(
  content: ReactNode,
  { fontSize, typeface, reservedWidth = DEFAULT_RESERVED_WIDTH }: ScaleOptions,
): { fontSize: number; hyphenationFrequency: HyphenationFrequency } {
  const { fontScale, columnWidth } = useTextScale();
  const text = extractText(content, useAddLineBreaks('de'));
  const maxSize = fontSize * fontScale;
  const availableWidth = columnWidth - reservedWidth;
  return {
    fontSize:
      fontScale > 1
        ? fitFontSize({ text, typeface, availableWidth, minSize: fontSize, maxSize })
        : maxSize,
    hyphenationFrequency: getHyphenationFrequency(text),
  };
}
