import type { NounRule } from '@wortfarbe/dictionary';
import { useTranslation } from 'react-i18next';
import { formatHeadword, type Headword } from '../utils/articles';

/** Returns how `rule` applies to `noun`, or null without a rule. */
export function useRuleHint(noun: Headword, rule: NounRule | null): string | null {
  const { t } = useTranslation();
  if (rule === null) {
    return null;
  }
  if (rule.slug === 'compound' && rule.ending && !rule.isException && noun.genders.length === 1) {
    const headLemma = rule.ending.charAt(0).toUpperCase() + rule.ending.slice(1);
    return t('rules.compoundHint', { head: formatHeadword({ ...noun, lemma: headLemma }) });
  }
  return rule.isException
    ? `${rule.explanation.text} ${t('rules.exceptionHint', { lemma: noun.lemma })}`
    : rule.explanation.text;
}
