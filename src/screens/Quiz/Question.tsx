import type { QuizNoun } from '@wortfarbe/dictionary';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { HyphenatedLemmaContext } from '../../components/useLineBreaks';
import { useSetting } from '../../hooks/useSettings';
import { useSpeech } from '../../hooks/useSpeech';
import type { QuizAnswer } from '../../quiz/types';
import { sizes, spacing, useTextScale } from '../../theme';
import { formatSpokenHeadword } from '../../utils/articles';
import { AnswerButtons } from './AnswerButtons';
import { Feedback } from './Feedback';
import { NounCard } from './NounCard';
import { useQuestionFlow } from './useQuestionFlow';

/** Kept free below the card, so that the feedback moves nothing when it appears. */
const FEEDBACK_HEIGHTS = { regular: 132, narrow: 168 };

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
  const scrollRef = useRef<ScrollView>(null);
  const feedbackHeight = FEEDBACK_HEIGHTS[useTextScale().isNarrow ? 'narrow' : 'regular'];

  // Scrolls only if the feedback exceeds feedbackHeight, as it does with large text.
  function revealFeedback(): void {
    if (answer) {
      scrollRef.current?.scrollToEnd({ animated: false });
    } else {
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    }
  }

  return (
    <HyphenatedLemmaContext value={noun.hyphenatedLemma}>
      <ScrollView
        ref={scrollRef}
        onContentSizeChange={revealFeedback}
        onLayout={({ nativeEvent }) => setBodyHeight(nativeEvent.layout.height)}
        contentContainerStyle={styles.scrollContent}
      >
        <Pressable accessible={false} tabIndex={-1} onPress={advanceIfAllowed} style={styles.body}>
          <NounCard
            noun={noun}
            isAnswered={answer !== undefined}
            spokenText={spokenText}
            minHeight={Math.max(0, bodyHeight - feedbackHeight)}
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
      {/* Laid out but transparent before the answer, so that the buttons never move. */}
      <View aria-hidden={!answer} style={!answer && styles.hidden}>
        <Touchable
          label={t('quiz.continue')}
          onPress={advanceIfAllowed}
          style={styles.continueButton}
        >
          <Text size="caption" color="textMuted" isCentered>
            {t('quiz.continue')}
          </Text>
        </Touchable>
      </View>
    </HyphenatedLemmaContext>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  body: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  hidden: { opacity: 0, pointerEvents: 'none' },
  continueButton: { minHeight: sizes.button, justifyContent: 'center', padding: spacing.xs },
});
