import { useNavigation } from '@react-navigation/native';
import type { EntrySummary, NounRule } from '@wortfarbe/dictionary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { LocalizedContent } from '../../../components/LocalizedContent';
import { Section } from '../../../components/Section';
import { Touchable } from '../../../components/Touchable';
import { CARD_INSETS } from '../../../components/useScaledText';
import { useRuleHint } from '../../../hooks/useRuleHint';
import { useInterfaceLanguage } from '../../../i18n/useInterfaceLanguage';
import type { AppNavigation } from '../../../navigation/types';
import { sizes, spacing } from '../../../theme';
import { listArticles } from '../../../utils/articles';
import { removeGermanMarkup } from '../../../utils/germanMarkup';

/** The rule that explains the noun's article. It opens the rule. */
export function RuleNote({ noun, rule }: { noun: EntrySummary; rule: NounRule }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const interfaceLanguage = useInterfaceLanguage();
  const hint = { text: useRuleHint(noun, rule) ?? '', language: rule.explanation.language };
  const article = listArticles(noun)
    .map(({ text }) => text)
    .join('/');
  return (
    <Section title={t('entry.noun.why', { article })}>
      <Card>
        <Touchable
          label={removeGermanMarkup(hint.text)}
          onPress={() => navigation.push('ArticleRule', { slug: rule.slug })}
          style={styles.row}
        >
          <Icon name="lightbulb" color="accent" />
          <View style={styles.hint}>
            <LocalizedContent
              content={hint}
              requestedLanguage={interfaceLanguage}
              hasArticleColors
              reservedWidth={CARD_INSETS + 2 * (sizes.icon + spacing.md)}
            />
          </View>
          <Icon name="chevron-right" color="textMuted" />
        </Touchable>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  hint: { flex: 1 },
});
