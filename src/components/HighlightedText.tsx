import type { Language, TextRange } from '@wortfarbe/dictionary';
import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';
import { getFontStyle, useTheme } from '../theme';
import { Text, type TextProps } from './Text';

interface HighlightedTextProps extends TextProps {
  text: string;
  language: Language;
  range?: TextRange | null;
}

/** Sets `range` of `text` in bold ink. */
export function HighlightedText({ text, range, ...props }: HighlightedTextProps): ReactElement {
  const { colors } = useTheme();
  if (!range) {
    return <Text {...props}>{text}</Text>;
  }
  const highlightStyle = [
    getFontStyle(props.typeface ?? 'sans', 'bold', props.language),
    { color: colors.text },
  ];
  return (
    <Text {...props}>
      {text.slice(0, range.start)}
      <NativeText style={highlightStyle}>{text.slice(range.start, range.end)}</NativeText>
      {text.slice(range.end)}
    </Text>
  );
}
