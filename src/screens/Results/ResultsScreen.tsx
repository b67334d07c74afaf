import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen, ScrollContent } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { saveQuizAnswers } from '../../database/quizSessions';
import { useDescribeQuizOrigin } from '../../hooks/useDescribeQuizOrigin';
import { useLoadedQuiz } from '../../hooks/useLoadedQuiz';
import { useOpenQuizSetup } from '../../hooks/useOpenQuizSetup';
import { useStartQuiz } from '../../hooks/useStartQuiz';
import { useUserMutation } from '../../hooks/useUserData';
import type { ScreenProps } from '../../navigation/types';
import { spacing, useTextScale } from '../../theme';
import { countScore, getPercentage } from '../../utils/score';
import { MissedNounRow } from './MissedNounRow';
import { ScoreRing } from './ScoreRing';

function getRating(percentage: number): 'perfect' | 'good' | 'fair' | 'low' {
  if (percentage === 100) {
    return 'perfect';
  }
  if (percentage >= 70) {
    return 'good';
  }
  return percentage >= 40 ? 'fair' : 'low';
}

export function ResultsScreen({ navigation }: ScreenProps<'Results'>): ReactElement {
  const { t } = useTranslation();
  // A retry replaces the quiz in the store while this screen is still visible.
  const [{ quiz, nouns }] = useState(useLoadedQuiz());
  const describeOrigin = useDescribeQuizOrigin();
  const startQuiz = useStartQuiz();
  const openQuizSetup = useOpenQuizSetup();

  // Repeats the last save, which does nothing unless it failed.
  const { mutate: saveAnswers, isError: isUnsaved } = useUserMutation(({ scope }) =>
    saveQuizAnswers(scope, quiz),
  );
  useEffect(() => saveAnswers(), [saveAnswers]);

  const score = countScore(quiz.answers);
  const misses = quiz.answers.flatMap((answer) => {
    const noun = nouns.find(({ id }) => id === answer.entryId);
    return noun && !answer.isCorrect ? [{ noun, answer }] : [];
  });
  const entryIds = misses.map(({ noun }) => noun.id);
  // With large text, two fixed buttons would cover the missed nouns.
  const { isStacked } = useTextScale();
  const buttons = (
    <>
      {misses.length > 0 && (
        <Button
          icon="rotate-ccw"
          label={t('quiz.results.retry', { count: misses.length })}
          onPress={() =>
            startQuiz({ source: { kind: 'retry', entryIds }, length: entryIds.length })
          }
        />
      )}
      <Button
        variant={misses.length > 0 ? 'secondary' : 'primary'}
        label={t('quiz.results.newQuiz')}
        onPress={() => openQuizSetup()}
      />
    </>
  );

  return (
    <Screen
      header={
        <IconButton
          icon="x"
          label={t('common.close')}
          onPress={() => navigation.goBack()}
          style={styles.closeButton}
        />
      }
      footer={!isStacked && buttons}
    >
      <ScrollContent>
        <View style={[styles.summary, misses.length === 0 && styles.centered]}>
          <ScoreRing score={score} />
          <Text
            role="heading"
            size="heading"
            typeface="serif"
            weight="medium"
            isCentered
            style={styles.rating}
          >
            {t(`quiz.results.${getRating(getPercentage(score))}`)}
          </Text>
          {/* As one right-to-left text, "A1 · 10" would be ordered as a single Latin run. */}
          <View style={styles.details}>
            <Text color="textMuted" isCentered>
              {describeOrigin(quiz)} ·
            </Text>
            <Text color="textMuted" isCentered>
              {t('quiz.results.questionCount', { count: score.answerCount })}
            </Text>
          </View>
        </View>
        {isUnsaved && (
          <>
            <Notice isWarning text={t('common.errors.save')} />
            <Button variant="secondary" label={t('common.retry')} onPress={() => saveAnswers()} />
          </>
        )}
        {isStacked && buttons}
        {misses.length > 0 && (
          <Section title={t('quiz.results.missed')}>
            <RowGroup>
              {misses.map((miss) => (
                <MissedNounRow key={miss.noun.id} {...miss} />
              ))}
            </RowGroup>
          </Section>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  closeButton: { marginStart: spacing.xs, marginTop: spacing.sm },
  summary: { alignItems: 'center', gap: spacing.xs },
  centered: { flexGrow: 1, justifyContent: 'center' },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
  rating: { marginTop: spacing.md },
});
