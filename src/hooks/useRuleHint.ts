import type { NounRule } from '@wortfarbe/dictionary';
import { useTranslation } from 'react-i18next';

/** Returns the rule's explanation, which says so if `noun` is an exception, or null without a rule. */
export function useRuleHint(noun: { lemma: string }, rule: NounRule | null): string | null {
  const { t } = useTranslation();
  if (rule === null) {
    return null;
  }
  return rule.isException
    ? `${rule.explanation.text} ${t('rules.exceptionHint', { lemma: noun.lemma })}`
    : rule.explanation.text;
}
