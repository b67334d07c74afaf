import { useTranslation } from 'react-i18next';
import type { QuizOrigin } from '../quiz/types';
import { useCategories } from './useCategories';

/** Returns a function that names the source of a quiz: "Level A1", "Kitchen", "Favourites". */
export function useDescribeQuizOrigin(): (origin: QuizOrigin) => string {
  const { t } = useTranslation();
  const { data: categories } = useCategories();
  return ({ source, sourceValue }) => {
    if (source === 'cefr') {
      return t('common.level', { level: sourceValue });
    }
    return (
      categories?.find(({ slug }) => slug === sourceValue)?.name.text ?? t(`quiz.sources.${source}`)
    );
  };
}
