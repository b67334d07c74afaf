import { useNavigation } from '@react-navigation/native';
import type { EntrySummary, LocalizedText, TextRange } from '@wortfarbe/dictionary';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type PressableProps } from 'react-native';
import { useSetting } from '../hooks/useSettings';
import type { AppNavigation } from '../navigation/types';
import { createStyles, sizes, spacing, useTextScale } from '../theme';
import { formatHeadword } from '../utils/articles';
import { removeGermanMarkup } from '../utils/germanMarkup';
import { mapRangeToHyphenated } from '../utils/softHyphens';
import { EntryBadge } from './Badge';
import { HighlightedText } from './HighlightedText';
import { EnglishMark } from './LocalizedContent';
import { RichText } from './RichText';
import { Tag } from './Tag';
import { Text } from './Text';
import { HyphenatedLemmaContext } from './useLineBreaks';
import { CARD_INSETS } from './useScaledText';

/** A longer word type is abbreviated, so that the translation fits beside it. */
const MAX_WORD_TYPE_LENGTH = 13;

interface RowPressableProps extends Pick<
  PressableProps,
  'role' | 'aria-label' | 'accessibilityLabel' | 'style' | 'children'
> {
  onPress: () => void;
}

interface EntryRowProps {
  entry: EntrySummary;
  lemmaRange?: TextRange | null;
  /** Replaces the entry's first translation. */
  matchedTranslation?: LocalizedText & { range: TextRange | null };
  /** Replaces the word type before the translation. */
  caption?: string;
  /** A third line. May hold German in square brackets. */
  note?: string;
  /** The form at which the entry opens. */
  formKey?: string;
  /** Replaces the level. */
  tag?: string;
  /** A control beside the row, in place of the tag. */
  action?: ReactNode;
  /** A swipeable row passes the Pressable of react-native-gesture-handler. */
  PressableComponent?: ComponentType<RowPressableProps>;
}

/** A list row that opens its entry. */
export function EntryRow({
  entry,
  lemmaRange,
  matchedTranslation,
  caption,
  note,
  formKey,
  tag = entry.cefr,
  action,
  PressableComponent = Pressable,
}: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation<AppNavigation>();
  const translationLanguage = useSetting('translationLanguage');
  const translation = matchedTranslation ?? entry.translation;
  const wordType = t(
    entry.isPluralOnly ? 'common.pluralOnly' : `common.wordTypes.${entry.wordType}`,
  );
  const shortWordType =
    wordType.length > MAX_WORD_TYPE_LENGTH && !entry.isPluralOnly
      ? t(`common.wordTypeBadges.${entry.wordType}`)
      : wordType;
  const { fontScale, isStacked } = useTextScale();
  const badgesWidth = isStacked ? 0 : 2 * sizes.badgeWidth * fontScale;
  const reservedWidth = CARD_INSETS + badgesWidth + (action ? sizes.touchTarget : 0);
  const badge = <EntryBadge entry={entry} />;
  const endTag = action ? null : <Tag text={tag} />;
  const label = [
    formatHeadword(entry),
    wordType,
    translation.text,
    note && removeGermanMarkup(note),
    tag,
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <HyphenatedLemmaContext value={entry.hyphenatedLemma}>
      <View style={styles.row}>
        <View style={styles.main}>
          <PressableComponent
            role="button"
            aria-label={label}
            // The Pressable of react-native-gesture-handler ignores aria-label on phones.
            accessibilityLabel={label}
            onPress={() => navigation.push('Entry', { entryId: entry.id, formKey })}
            style={({ pressed }) => [
              styles.content,
              isStacked && styles.stackedContent,
              action ? styles.contentBeforeAction : null,
              pressed && styles.pressed,
            ]}
          >
            {isStacked ? (
              <View style={styles.badges}>
                {badge}
                {endTag}
              </View>
            ) : (
              badge
            )}
            <View style={!isStacked && styles.main}>
              <HighlightedText
                text={entry.hyphenatedLemma}
                range={lemmaRange && mapRangeToHyphenated(entry.hyphenatedLemma, lemmaRange)}
                typeface="serif"
                size="lemma"
                reservedWidth={reservedWidth}
                language="de"
                weight={lemmaRange ? 'regular' : 'medium'}
              />
              <View style={[styles.details, { columnGap: spacing.xs * fontScale }]}>
                <Text size="caption" color="textMuted">
                  {caption ?? shortWordType} ·
                </Text>
                <View style={styles.translation}>
                  <HighlightedText
                    text={translation.text}
                    range={matchedTranslation?.range}
                    language={translation.language}
                    size="caption"
                    color="textMuted"
                    reservedWidth={reservedWidth}
                    style={styles.translationText}
                  />
                  {translation.language === 'en' && translationLanguage !== 'en' && <EnglishMark />}
                </View>
              </View>
              {note !== undefined && (
                <RichText
                  text={note}
                  reservedWidth={reservedWidth}
                  size="caption"
                  color="textMuted"
                />
              )}
            </View>
            {!isStacked && endTag}
          </PressableComponent>
        </View>
        {action ? <View style={styles.action}>{action}</View> : null}
      </View>
    </HyphenatedLemmaContext>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.surface },
  main: { flex: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + spacing.xs / 2,
  },
  stackedContent: { flexDirection: 'column', alignItems: 'stretch', gap: spacing.xs },
  badges: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  contentBeforeAction: { paddingEnd: 0 },
  pressed: { backgroundColor: colors.surfaceVariant },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  translation: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  translationText: { flexShrink: 1, minWidth: 0 },
  action: { paddingEnd: spacing.xs },
}));
