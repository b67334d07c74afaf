import type { EntrySummary } from '@wortfarbe/dictionary';
import { Fragment, type ReactElement } from 'react';
import { fontSizes, useTextScale } from '../theme';
import { listArticles, type Headword } from '../utils/articles';
import { fitFontSize } from '../utils/textWidth';
import { GermanText, Span, type TextProps } from './Text';

/** The articles of `headword` in their colours, followed by a space. Goes inside a GermanText. */
function ArticleSpans({ headword }: { headword: Headword }): ReactElement {
  const articles = listArticles(headword);
  return (
    <>
      {articles.map(({ text, gender }, index) => (
        <Fragment key={text}>
          <Span color={gender ?? undefined}>{text}</Span>
          {index < articles.length - 1 ? '/' : ' '}
        </Fragment>
      ))}
    </>
  );
}

/**
 * Returns the scaled size at which the lemma fits the column less `reservedWidth`. A lemma that
 * would be smaller than body text is hyphenated instead.
 */
export function useFittedLemma(
  { lemma, hyphenatedLemma }: Pick<EntrySummary, 'lemma' | 'hyphenatedLemma'>,
  reservedWidth: number,
  maxSize: number = fontSizes.headword,
): { lemma: string; size: number } {
  const { fontScale, columnWidth } = useTextScale();
  const fitText = (text: string, baseSize: number) =>
    fitFontSize({
      text,
      typeface: 'serif',
      availableWidth: columnWidth - reservedWidth,
      minSize: fontSizes.caption,
      maxSize: baseSize * fontScale,
    });
  const size = fitText(lemma, maxSize);
  return size < fontSizes.body * fontScale
    ? { lemma: hyphenatedLemma, size: fitText(hyphenatedLemma, fontSizes.lemma) }
    : { lemma, size };
}

export function HeadwordText({
  headword,
  ...props
}: TextProps & { headword: Headword }): ReactElement {
  return (
    <GermanText weight="medium" {...props}>
      <ArticleSpans headword={headword} />
      {headword.lemma}
    </GermanText>
  );
}
