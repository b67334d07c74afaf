import { Fragment, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { fontSizes, MAX_HEADING_FONT_SCALE, sizes, useTextScale } from '../theme';
import { listArticles, type Headword } from '../utils/articles';
import { fitFontSize } from '../utils/fitFontSize';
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

/** Returns the headword size at which `text` fits the content column less `reservedWidth`. */
export function useHeadwordSize(
  text: string,
  reservedWidth: number,
  maxSize: number = fontSizes.headword,
): number {
  const { width } = useWindowDimensions();
  const { fontScale } = useTextScale();
  const availableWidth = (Math.min(width, sizes.contentWidth) - reservedWidth) / fontScale;
  return fitFontSize({
    text,
    availableWidth,
    minSize: fontSizes.caption,
    maxSize: maxSize * Math.min(1, MAX_HEADING_FONT_SCALE / fontScale),
  });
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
