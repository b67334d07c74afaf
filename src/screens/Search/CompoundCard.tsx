import type { CompoundSplit } from '@wortfarbe/dictionary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowGroup } from '../../components/Card';
import { EntryRow } from '../../components/EntryRow';
import { HeadwordText, useFittedLemma } from '../../components/HeadwordText';
import { RichText } from '../../components/RichText';
import { Section } from '../../components/Section';
import { CARD_INSETS } from '../../components/useScaledText';
import { createStyles, fontSizes, spacing } from '../../theme';
import { formatHeadword } from '../../utils/articles';
import { hyphenateCompound } from '../../utils/softHyphens';

export function CompoundCard({ compound }: { compound: CompoundSplit }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { lemma, size } = useFittedLemma(
    { lemma: compound.word, hyphenatedLemma: hyphenateCompound(compound) },
    CARD_INSETS,
    fontSizes.heading,
  );
  const heads = compound.head ? [compound.head, ...compound.headHomonyms] : [];
  return (
    <Section title={t('search.compoundTitle')}>
      <RowGroup>
        {heads.map((head) => (
          <View key={head.id} style={styles.header}>
            <HeadwordText headword={{ ...head, lemma }} size={size} hasFixedSize />
            <RichText
              text={`${t('search.compoundInferred', { head: formatHeadword(head) })} (${head.translation.text})`}
              hasArticleColors={!head.isPluralOnly}
              size="caption"
              color="textMuted"
            />
          </View>
        ))}
        {compound.parts.map(({ entry, linkingElement }, index) => (
          <EntryRow
            key={index}
            entry={entry}
            note={
              linkingElement ? t('search.linkingElement', { element: linkingElement }) : undefined
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}

const useStyles = createStyles(() => ({ header: { gap: spacing.xs, padding: spacing.lg } }));
