import type { ArticleRuleDetails } from '@wortfarbe/dictionary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, RowGroup } from '../../components/Card';
import { EntryRow } from '../../components/EntryRow';
import { LocalizedContent } from '../../components/LocalizedContent';
import { ProgressBar } from '../../components/ProgressBar';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { useInterfaceLanguage } from '../../i18n/useInterfaceLanguage';
import { spacing } from '../../theme';
import { getReliabilityPercentage } from '../../utils/ruleReliability';

const EXAMPLE_COUNT = 5;

/** Everything above the list of exceptions. */
export function RuleSummary({ rule }: { rule: ArticleRuleDetails }): ReactElement {
  const { t } = useTranslation();
  const language = useInterfaceLanguage();
  const { formatPercentage } = useFormatters();
  const percentage = getReliabilityPercentage(rule);
  return (
    <View style={styles.summary}>
      <LocalizedContent
        role="heading"
        content={rule.title}
        requestedLanguage={language}
        size="heading"
        typeface="serif"
        weight="medium"
      />
      <LocalizedContent
        content={rule.explanation}
        requestedLanguage={language}
        size="large"
        hasArticleColors
      />
      <Section title={t('rules.reliability')}>
        <Card isPadded>
          <View style={styles.reliability}>
            <Text size="heading" typeface="serif" weight="medium">
              {formatPercentage(percentage)}
            </Text>
            <ProgressBar
              label={t('rules.reliability')}
              percentage={percentage}
              color={rule.gender ?? 'text'}
            />
          </View>
          <Text size="caption" color="textMuted">
            {t('rules.followCount', {
              following: rule.nounCount - rule.exceptionCount,
              total: rule.nounCount,
            })}
          </Text>
        </Card>
      </Section>
      <Section title={t('rules.examples')}>
        <RowGroup>
          {rule.examples.slice(0, EXAMPLE_COUNT).map((noun) => (
            <EntryRow key={noun.id} entry={noun} />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('rules.exceptions')} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  reliability: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
