import type { Language } from '@wortfarbe/dictionary';
import type { Gender } from '@wortfarbe/german-grammar';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { getDirection } from '../i18n/languages';
import { useInterfaceLanguage } from '../i18n/useInterfaceLanguage';
import {
  fontSizes,
  getFontStyle,
  getSizeStyle,
  useTheme,
  type Colors,
  type TextSize,
  type TextWeight,
  type Typeface,
} from '../theme';
import { getIsolates } from '../utils/bidi';
import { useDirection } from './DirectionView';
import { useLineBreaks } from './useLineBreaks';
import { useScaledText } from './useScaledText';

/** A colour token, or a gender for its article colour. */
export type TextColor = 'text' | 'textMuted' | 'accent' | 'background' | 'onGenderFill' | Gender;

export function resolveColor(colors: Colors, color: TextColor): string {
  return color === 'm' || color === 'f' || color === 'n' ? colors.genderText[color] : colors[color];
}

export interface TextProps extends NativeTextProps {
  /** A size token, or a computed font size. */
  size?: TextSize | number;
  weight?: TextWeight;
  typeface?: Typeface;
  color?: TextColor;
  isCentered?: boolean;
  /** The language of the text. Defaults to the interface language. */
  language?: Language;
  /** The part of the screen's column that the text cannot use. It limits how far a long word grows. */
  reservedWidth?: number;
  /** For text that `size` already scales or fits, and for text in a drawing. */
  hasFixedSize?: boolean;
}

/**
 * Applies the font scale itself. Android 14 scales each size by a different factor, which table
 * rows and fitted headwords could not predict.
 */
export function Text({
  size = 'body',
  weight = 'regular',
  typeface = 'sans',
  color = 'text',
  isCentered,
  language,
  reservedWidth,
  hasFixedSize,
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const interfaceLanguage = useInterfaceLanguage();
  const layoutDirection = useDirection();
  const textLanguage = language ?? interfaceLanguage;
  const [isolateStart, isolateEnd] = getIsolates(getDirection(textLanguage), layoutDirection);
  const baseSize = typeof size === 'number' ? size : fontSizes[size];
  const content = useLineBreaks(children, textLanguage);
  const { fontSize: scaledSize, hyphenationFrequency } = useScaledText(content, {
    fontSize: baseSize,
    typeface,
    reservedWidth,
  });
  return (
    <NativeText
      accessibilityLanguage={textLanguage}
      allowFontScaling={false}
      android_hyphenationFrequency={hyphenationFrequency}
      {...props}
      style={[
        getFontStyle(typeface, weight, textLanguage),
        getSizeStyle(hasFixedSize ? baseSize : scaledSize, textLanguage),
        { color: resolveColor(colors, color), writingDirection: layoutDirection },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    >
      {isolateStart}
      {content}
      {isolateEnd}
    </NativeText>
  );
}

/** German words: serif, left-to-right, and announced in German. */
export function GermanText(props: TextProps): ReactElement {
  return <Text typeface="serif" size="lemma" language="de" {...props} />;
}

interface SpanProps extends NativeTextProps {
  color?: TextColor;
  weight?: TextWeight;
  typeface?: Typeface;
}

/** A German part of a Text or GermanText. It inherits whatever it does not set. */
export function Span({
  color,
  weight,
  typeface = 'serif',
  style,
  children,
  ...props
}: SpanProps): ReactElement {
  const content = useLineBreaks(children, 'de');
  const { colors } = useTheme();
  return (
    <NativeText
      {...props}
      style={[
        color && { color: resolveColor(colors, color) },
        weight && getFontStyle(typeface, weight, 'de'),
        style,
      ]}
    >
      {content}
    </NativeText>
  );
}
