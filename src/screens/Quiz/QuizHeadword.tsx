import type { QuizNoun } from '@wortfarbe/dictionary';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { DirectionView } from '../../components/DirectionView';
import { useFittedLemma } from '../../components/HeadwordText';
import { GermanText, Span } from '../../components/Text';
import { createStyles, durationsMs, getSizeStyle, sizes, spacing } from '../../theme';
import { formatHeadword, listArticles } from '../../utils/articles';
import { mapRangeToHyphenated } from '../../utils/softHyphens';

const ARTICLE_WIDTH_EM = 1.8;
const CARD_INSET = 2 * (spacing.lg + spacing.md);

/** The article's slot has the same size for every noun, so it gives nothing away and nothing moves. */
export function QuizHeadword({
  noun,
  isAnswered,
}: {
  noun: QuizNoun;
  isAnswered: boolean;
}): ReactElement {
  const styles = useStyles();
  const { lemma, size } = useFittedLemma(noun, CARD_INSET);
  const articles = listArticles(noun);
  const [gender] = noun.genders;
  const ending = isAnswered && noun.rule && !noun.rule.isException ? (noun.rule.ending ?? '') : '';
  const { start: endingIndex } = mapRangeToHyphenated(lemma, {
    start: noun.lemma.length - ending.length,
    end: noun.lemma.length,
  });
  const slotSize = {
    width: size * ARTICLE_WIDTH_EM,
    height: getSizeStyle(size, 'de').lineHeight,
  };
  return (
    <DirectionView
      direction="ltr"
      accessible
      role="heading"
      accessibilityLanguage="de"
      aria-label={isAnswered ? formatHeadword(noun) : noun.lemma}
      style={styles.row}
    >
      <View style={[styles.slot, slotSize]}>
        {isAnswered ? (
          <Animated.View entering={FadeIn.duration(durationsMs.short)}>
            {articles.map((article) => (
              <GermanText
                key={article.text}
                size={articles.length > 1 ? size / 2 : size}
                hasFixedSize
                weight="medium"
                color={article.gender ?? 'text'}
                isCentered
              >
                {article.text}
              </GermanText>
            ))}
          </Animated.View>
        ) : (
          <View style={styles.blank} />
        )}
      </View>
      <GermanText size={size} hasFixedSize weight="medium" isCentered style={styles.lemma}>
        {lemma.slice(0, endingIndex)}
        <Span color={gender} style={styles.ending}>
          {lemma.slice(endingIndex)}
        </Span>
      </GermanText>
    </DirectionView>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  slot: { alignItems: 'center', justifyContent: 'center' },
  blank: {
    position: 'absolute',
    start: spacing.xs,
    end: spacing.xs,
    bottom: '18%',
    height: sizes.strongBorder,
    backgroundColor: colors.outline,
  },
  lemma: { flexShrink: 1 },
  ending: { textDecorationLine: 'underline' },
}));
