import type { QuizNoun } from '@wortfarbe/dictionary';
import { useTranslation } from 'react-i18next';
import { useRuleHint } from './useRuleHint';
import type { QuizAnswer } from '../quiz/types';
import { formatHeadword } from '../utils/articles';

/** Returns what is most worth knowing about `answer`: a homonym, a second article, or the rule. */
export function useAnswerExplanation(noun: QuizNoun, answer: QuizAnswer): string {
  const { t } = useTranslation();
  const ruleHint = useRuleHint(noun, noun.rule);
  const headword = formatHeadword(noun);
  const homonym = noun.homonyms.find((other) => other.genders.includes(answer.chosen));
  if (homonym && !answer.isCorrect) {
    return t('quiz.homonym', {
      other: formatHeadword(homonym),
      otherMeaning: homonym.translation.text,
      asked: headword,
      askedMeaning: noun.translation.text,
    });
  }
  if (noun.genders.length > 1) {
    return t('quiz.severalArticles', { articles: headword });
  }
  return ruleHint ?? t('quiz.noRule', { headword });
}
