import { GENDER_BY_COLUMN, type Column, type GrammaticalCase } from '@wortfarbe/german-grammar';
import { useTranslation } from 'react-i18next';
import { useCapitalize } from '../../hooks/useCapitalize';
import type { TableHeading } from './types';

interface TableHeadings {
  getCaseHeading(grammaticalCase: GrammaticalCase, length: 'short' | 'full'): TableHeading;
  getColumnHeading(column: Column): TableHeading;
}

export function useTableHeadings(): TableHeadings {
  const { t } = useTranslation();
  const capitalize = useCapitalize();
  return {
    getCaseHeading(grammaticalCase, length) {
      const fullLabel = capitalize(t(`grammar.cases.${grammaticalCase}`));
      return {
        fullLabel,
        label: length === 'full' ? fullLabel : t(`grammar.caseAbbreviations.${grammaticalCase}`),
      };
    },
    getColumnHeading: (column) => ({
      label: t(`grammar.columnAbbreviations.${column}`),
      fullLabel: t(`grammar.columns.${column}`),
      color: GENDER_BY_COLUMN[column],
    }),
  };
}
