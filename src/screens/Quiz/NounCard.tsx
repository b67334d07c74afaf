import type { QuizNoun } from '@wortfarbe/dictionary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { LocalizedContent } from '../../components/LocalizedContent';
import { PlayButton } from '../../components/PlayButton';
import { RichText } from '../../components/RichText';
import { Tag } from '../../components/Tag';
import { useSetting } from '../../hooks/useSettings';
import { spacing } from '../../theme';
import { QuizHeadword } from './QuizHeadword';

interface NounCardProps {
  noun: QuizNoun;
  isAnswered: boolean;
  spokenText: string;
  minHeight: number;
}

export function NounCard({ noun, isAnswered, spokenText, minHeight }: NounCardProps): ReactElement {
  const { t } = useTranslation();
  const translationLanguage = useSetting('translationLanguage');
  const pluralText =
    noun.plural === null ? t('quiz.noPlural') : t('quiz.plural', { plural: noun.plural });
  return (
    <Card style={[styles.card, { minHeight }]}>
      <Tag text={noun.cefr} />
      <QuizHeadword noun={noun} isAnswered={isAnswered} />
      <View style={styles.details}>
        <LocalizedContent
          content={noun.translation}
          requestedLanguage={translationLanguage}
          size="large"
          color="textMuted"
          isCentered
        />
        {/* The line is laid out but transparent before the answer, so that nothing moves. */}
        <RichText
          text={pluralText}
          aria-hidden={!isAnswered}
          size="caption"
          color="textMuted"
          isCentered
          style={!isAnswered && styles.hidden}
        />
      </View>
      <PlayButton text={spokenText} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.md },
  details: { alignSelf: 'stretch', gap: spacing.xs },
  hidden: { opacity: 0 },
});
