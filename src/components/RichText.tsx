import type { ReactElement, ReactNode } from 'react';
import { getDirection } from '../i18n/languages';
import { useInterfaceLanguage } from '../i18n/useInterfaceLanguage';
import { useTextScale } from '../theme';
import { findGenderOfArticle } from '../utils/articles';
import { getIsolates } from '../utils/bidi';
import { splitGermanSpans } from '../utils/germanMarkup';
import { Span, Text, type TextProps } from './Text';

export interface RichTextProps extends TextProps {
  /** Localised text with its German parts in square brackets. */
  text: string;
  /** Colours der, die and das by gender. Only for text in which they are nominative singular. */
  hasArticleColors?: boolean;
}

export function RichText({
  text,
  hasArticleColors,
  children,
  ...props
}: RichTextProps): ReactElement {
  const interfaceLanguage = useInterfaceLanguage();
  const [isolateStart, isolateEnd] = getIsolates(
    'ltr',
    getDirection(props.language ?? interfaceLanguage),
  );
  const { isStacked } = useTextScale();

  function formatGerman(germanText: string): ReactNode {
    const joinedText = joinSuffixes(isStacked ? germanText : joinArticles(germanText));
    return hasArticleColors ? colorArticles(joinedText) : joinedText;
  }

  return (
    <Text {...props}>
      {splitGermanSpans(text).map((span, spanIndex) =>
        span.isGerman ? (
          <Span key={spanIndex} weight="medium">
            {isolateStart}
            {formatGerman(span.text)}
            {isolateEnd}
          </Span>
        ) : (
          span.text
        ),
      )}
      {children}
    </Text>
  );
}

/** Adds a word joiner, so that no line ends with the hyphen of a suffix such as "-ung". */
function joinSuffixes(germanText: string): string {
  return germanText.replace(/(^| )-/g, '$&\u2060');
}

/** Keeps an article on the line of its noun, unless the noun has over 14 letters. */
function joinArticles(germanText: string): string {
  return germanText.replace(/^(der|die|das) (?=\S{1,14}$)/, '$1\u00a0');
}

function colorArticles(germanText: string): ReactElement[] {
  return germanText.split(/([ \u00a0/])/).map((word, index) => (
    <Span key={index} color={findGenderOfArticle(word)}>
      {word}
    </Span>
  ));
}
