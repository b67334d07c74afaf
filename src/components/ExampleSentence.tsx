import type { Example } from '@wortfarbe/dictionary';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSetting } from '../hooks/useSettings';
import { spacing } from '../theme';
import { LocalizedContent } from './LocalizedContent';
import { PlayButton } from './PlayButton';
import { RichText } from './RichText';
import { GermanText, Span } from './Text';

interface ExampleSentenceProps {
  example: Example;
  /** May hold German in square brackets. */
  caption?: string;
  /** Renders a part that is marked `*so*`. It is set in bold either way. */
  renderMark?: (text: string) => ReactNode;
}

/** A playable German sentence with its translation. Goes inside a card. */
export function ExampleSentence({
  example,
  caption,
  renderMark,
}: ExampleSentenceProps): ReactElement {
  const translationLanguage = useSetting('translationLanguage');
  const parts = example.german.split('*');
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        {caption !== undefined && <RichText text={caption} size="caption" color="textMuted" />}
        <GermanText>
          {parts.map((part, index) =>
            index % 2 === 0 ? (
              part
            ) : (
              <Span key={index} weight="bold">
                {renderMark?.(part) ?? part}
              </Span>
            ),
          )}
        </GermanText>
        {translationLanguage !== 'de' && (
          <LocalizedContent
            content={example.translation}
            requestedLanguage={translationLanguage}
            color="textMuted"
          />
        )}
      </View>
      <PlayButton text={parts.join('')} hasBackground={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xs },
});
