import type { Entry } from '@wortfarbe/dictionary';
import type { MarkedForms } from '@wortfarbe/german-grammar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HeadwordText, useFittedLemma } from '../../components/HeadwordText';
import { PlayButton } from '../../components/PlayButton';
import { RichText } from '../../components/RichText';
import { Tag } from '../../components/Tag';
import { GermanText } from '../../components/Text';
import { fontSizes, sizes, spacing, useTextScale } from '../../theme';
import { formatSpokenHeadword } from '../../utils/articles';
import { describeEntry } from './describeEntry';

/** Inter draws it through tall letters, and a transcription reads the same without it. */
const TIE_BAR = '\u0361';
const SCREEN_PADDING = 2 * spacing.lg;

/** A zero-width space before each inner stress mark lets a long transcription wrap. */
function formatIpa(ipa: string): string {
  return ipa.replaceAll(TIE_BAR, '').replace(/(.)([ˈˌ])/g, '$1\u200b$2');
}

export function EntryHeader({ entry, forms }: { entry: Entry; forms: MarkedForms }): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useTextScale();
  const besideButton = useFittedLemma(entry, SCREEN_PADDING + sizes.touchTarget + spacing.sm);
  const atFullWidth = useFittedLemma(entry, SCREEN_PADDING);
  // A long word takes the full width, and the play button moves down beside the details.
  const isLongWord = besideButton.size < fontSizes.title * fontScale;
  const { lemma, size } = isLongWord ? atFullWidth : besideButton;
  const headword = (
    <HeadwordText
      role="heading"
      headword={{ ...entry, lemma }}
      weight="bold"
      size={size}
      hasFixedSize
    />
  );
  return (
    <View style={styles.header}>
      {isLongWord && headword}
      <View style={styles.row}>
        <View style={styles.texts}>
          {!isLongWord && headword}
          <View style={styles.tags}>
            <View accessible aria-label={t('common.level', { level: entry.cefr })}>
              <Tag text={entry.cefr} />
            </View>
            {entry.labels.map((label) => (
              <Tag key={label} text={t(`grammar.labels.${label}`)} />
            ))}
            {entry.ipa !== null && (
              <GermanText
                aria-hidden
                typeface="sans"
                size="caption"
                color="textMuted"
                style={styles.ipa}
              >
                [{formatIpa(entry.ipa)}]
              </GermanText>
            )}
          </View>
        </View>
        <PlayButton text={formatSpokenHeadword(entry)} />
      </View>
      <RichText
        text={describeEntry(entry, forms, t)}
        size="caption"
        color="textMuted"
        reservedWidth={SCREEN_PADDING}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, gap: spacing.xs },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  ipa: { flexShrink: 1 },
});
