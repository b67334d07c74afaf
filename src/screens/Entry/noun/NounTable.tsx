import { CASES } from '@wortfarbe/german-grammar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CaseList } from '../../../components/forms/CaseList';
import { FormTable } from '../../../components/forms/FormTable';
import { getCell } from '../../../components/forms/getCell';
import {
  findFittingDensity,
  useTableViewport,
  type TableContent,
} from '../../../components/forms/tableMetrics';
import { useTableHeadings } from '../../../components/forms/useTableHeadings';
import { Text } from '../../../components/Text';
import { useCapitalize } from '../../../hooks/useCapitalize';
import { fontSizes, spacing } from '../../../theme';
import { RevealTarget } from '../RevealingScroll';
import type { FormsProps } from '../types';

const NUMBERS = ['singular', 'plural'] as const;

/** Singular and plural side by side if they fit, and otherwise one below the other. */
export function NounTable({
  forms,
  keyPrefix,
  selection,
}: FormsProps & { keyPrefix: string }): ReactElement {
  const { t } = useTranslation();
  const capitalize = useCapitalize();
  const viewport = useTableViewport();
  const { getCaseHeading } = useTableHeadings();
  const columns = NUMBERS.map((number) => {
    const fullLabel = t(`grammar.columns.${number}`);
    const formKeys = CASES.map((grammaticalCase) => `${keyPrefix}${grammaticalCase}.${number}`);
    return { number, formKeys, fullLabel, label: capitalize(fullLabel) };
  });

  function buildTable(caseLabelLength: 'short' | 'full'): TableContent {
    const rows = CASES.map((grammaticalCase) => ({
      ...getCaseHeading(grammaticalCase, caseLabelLength),
      cells: NUMBERS.map((number) => getCell(forms, `${keyPrefix}${grammaticalCase}.${number}`)),
    }));
    return { columns, rows };
  }

  const table = [buildTable('full'), buildTable('short')].find(
    (candidate) => (findFittingDensity(candidate, viewport)?.fontSize ?? 0) >= fontSizes.body,
  );
  if (table) {
    return (
      <RevealTarget
        hasFormKey={(formKey) => columns.some(({ formKeys }) => formKeys.includes(formKey))}
      >
        <FormTable {...table} selection={selection} />
      </RevealTarget>
    );
  }
  return (
    <>
      {columns
        .filter(({ formKeys }) => formKeys.some((formKey) => formKey in forms))
        .map(({ number, formKeys, label, fullLabel }) => (
          <RevealTarget key={number} hasFormKey={(formKey) => formKeys.includes(formKey)}>
            <Text size="caption" weight="medium" color="textMuted" style={styles.label}>
              {label}
            </Text>
            <CaseList
              forms={forms}
              keyPrefix={keyPrefix}
              keySuffix={`.${number}`}
              columnLabel={fullLabel}
              selection={selection}
            />
          </RevealTarget>
        ))}
    </>
  );
}

const styles = StyleSheet.create({ label: { paddingHorizontal: spacing.xs } });
