import type { GrammaticalCase } from '@wortfarbe/german-grammar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GermanText, Text } from '../../components/Text';
import { sizes, spacing } from '../../theme';

interface GovernmentRowProps {
  /** The word, followed by its preposition if it takes one. */
  phrase: string;
  grammaticalCase: GrammaticalCase;
}

/** "warten auf + accusative". Goes inside a card. */
export function GovernmentRow({ phrase, grammaticalCase }: GovernmentRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.row}>
      <GermanText weight="medium" style={styles.phrase}>
        {phrase}
      </GermanText>
      <Text weight="medium" color="accent">
        + {t(`grammar.cases.${grammaticalCase}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  phrase: { flexShrink: 1 },
});
