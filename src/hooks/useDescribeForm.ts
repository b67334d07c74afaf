import {
  ADJECTIVE_DECLENSIONS,
  CASES,
  COLUMNS,
  DEGREES,
  NON_FINITE_KEYS,
  VERB_TENSES,
} from '@wortfarbe/german-grammar';
import { useTranslation } from 'react-i18next';
import { findKeyPart } from '../utils/formKeys';
import { VERB_FORM_NAMES } from '../utils/grammarTerms';

const VERB_KEY_PARTS = [...VERB_TENSES, ...NON_FINITE_KEYS, 'imperative'] as const;
const COLUMN_KEY_PARTS = [...COLUMNS, 'singular'] as const;

/** Returns a function that names a form key: "Präteritum", "dative plural", "superlative". */
export function useDescribeForm(): (formKey: string) => string {
  const { t } = useTranslation();
  return (formKey) => {
    const verbForm = findKeyPart(formKey, VERB_KEY_PARTS);
    const degree = findKeyPart(formKey, DEGREES);
    const grammaticalCase = findKeyPart(formKey, CASES);
    const column = findKeyPart(formKey, COLUMN_KEY_PARTS);
    if (verbForm) {
      return VERB_FORM_NAMES[verbForm];
    }
    if (degree) {
      return t(`grammar.degrees.${degree}`);
    }
    if (formKey.startsWith('contraction.')) {
      return t('grammar.contraction');
    }
    // An adjective ending fits too many cells for the first one to be informative.
    if (!grammaticalCase || findKeyPart(formKey, ADJECTIVE_DECLENSIONS)) {
      return t('grammar.declinedForm');
    }
    if (formKey === 'nominative.plural') {
      return t('grammar.columns.plural');
    }
    const caseName = t(`grammar.cases.${grammaticalCase}`);
    return column
      ? t('grammar.caseAndColumn', {
          grammaticalCase: caseName,
          column: t(`grammar.columns.${column}`),
        })
      : caseName;
  };
}
