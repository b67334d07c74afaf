import type { QuizNoun } from '@wortfarbe/dictionary';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSetting } from '../../hooks/useSettings';
import { useSpeech } from '../../hooks/useSpeech';
import type { QuizAnswer } from '../../quiz/types';
import { sizes, spacing } from '../../theme';
import { formatSpokenHeadword } from '../../utils/articles';
import { AnswerButtons } from './AnswerButtons';
import { Feedback } from './Feedback';
import { NounCard } from './NounCard';
import { useQuestionFlow } from './useQuestionFlow';

/** Kept free below the card, so that the feedback moves nothing when it appears. */
const FEEDBACK_HEIGHT = 132;

interface QuestionProps {
  noun: QuizNoun;
  answer: QuizAnswer | undefined;
  isPaused: boolean;
}

function useAutoplay(spokenText: string): void {
  const isAutoplayOn = useSetting('isAutoplayOn');
  const { hasVoice, speak } = useSpeech();
  const play = useEffectEvent((text: string) => {
    if (isAutoplayOn && hasVoice) {
      speak(text);
    }
  });
  useEffect(() => play(spokenText), [spokenText]);
}

export function Question({ noun, answer, isPaused }: QuestionProps): ReactElement {
  const { t } = useTranslation();
  const { isInputLocked, chooseGender, advance } = useQuestionFlow(noun.id, answer, isPaused);
  const [bodyHeight, setBodyHeight] = useState(0);
  const spokenText = answer ? formatSpokenHeadword(noun) : noun.lemma;
  useAutoplay(spokenText);
  const advanceIfAllowed = answer && !isInputLocked ? advance : undefined;
  return (
    <>
      <ScrollView
        onLayout={({ nativeEvent }) => setBodyHeight(nativeEvent.layout.height)}
        contentContainerStyle={styles.scrollContent}
      >
        <Pressable accessible={false} tabIndex={-1} onPress={advanceIfAllowed} style={styles.body}>
          <NounCard
            noun={noun}
            isAnswered={answer !== undefined}
            spokenText={spokenText}
            minHeight={Math.max(0, bodyHeight - FEEDBACK_HEIGHT)}
          />
          <Feedback noun={noun} answer={answer} />
        </Pressable>
      </ScrollView>
      <AnswerButtons
        noun={noun}
        answer={answer}
        isLocked={isInputLocked}
        onPress={answer ? advance : chooseGender}
      />
      <View style={styles.continueSlot}>
        {answer && (
          <Touchable
            label={t('quiz.continue')}
            onPress={advanceIfAllowed}
            style={styles.continueButton}
          >
            <Text size="caption" color="textMuted" maxFontSizeMultiplier={1.5} isCentered>
              {t('quiz.continue')}
            </Text>
          </Touchable>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  body: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  continueSlot: { height: sizes.button },
  continueButton: { flex: 1, justifyContent: 'center' },
});
