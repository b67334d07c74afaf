import type { QuizNoun } from '@wortfarbe/dictionary';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { RichText } from '../../components/RichText';
import { Text } from '../../components/Text';
import { useAnswerExplanation } from '../../hooks/useAnswerExplanation';
import type { QuizAnswer } from '../../quiz/types';
import { durationsMs, sizes, spacing } from '../../theme';
import { formatSpokenHeadword } from '../../utils/articles';
import { removeGermanMarkup } from '../../utils/germanMarkup';

function useAnnouncement(text: string): void {
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
}

function Prompt({ noun }: { noun: QuizNoun }): ReactElement {
  const { t } = useTranslation();
  const prompt = t(noun.homonyms.length > 0 ? 'quiz.homonymPrompt' : 'quiz.prompt');
  useAnnouncement(`${noun.lemma}. ${noun.translation.text}. ${prompt}`);
  return (
    <View style={styles.prompt}>
      <Text size="large" weight="medium" color="textMuted" isCentered>
        {prompt}
      </Text>
    </View>
  );
}

function Verdict({ noun, answer }: { noun: QuizNoun; answer: QuizAnswer }): ReactElement {
  const { t } = useTranslation();
  const verdict = t(answer.isCorrect ? 'quiz.correct' : 'quiz.wrong');
  const explanation = useAnswerExplanation(noun, answer);
  useAnnouncement(`${verdict} ${formatSpokenHeadword(noun)}. ${removeGermanMarkup(explanation)}`);
  return (
    <Animated.View entering={FadeIn.duration(durationsMs.short)} style={styles.verdict}>
      <Card style={styles.card}>
        <Icon
          name={answer.isCorrect ? 'circle-check' : 'lightbulb'}
          size={sizes.iconLarge}
          color={answer.isCorrect ? 'text' : 'accent'}
        />
        <View style={styles.texts}>
          <Text weight="bold">{verdict}</Text>
          <RichText text={explanation} hasArticleColors />
        </View>
      </Card>
    </Animated.View>
  );
}

export function Feedback({
  noun,
  answer,
}: {
  noun: QuizNoun;
  answer: QuizAnswer | undefined;
}): ReactElement {
  return answer ? <Verdict noun={noun} answer={answer} /> : <Prompt noun={noun} />;
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, justifyContent: 'center' },
  verdict: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
