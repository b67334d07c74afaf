import { CASES, type MarkedForms } from '@wortfarbe/german-grammar';
import type { ReactElement } from 'react';
import { FormList } from './FormList';
import { getCell } from './getCell';
import type { CellSelection } from './types';
import { useTableHeadings } from './useTableHeadings';

interface CaseListProps {
  forms: MarkedForms;
  /** The cells have the form keys `<keyPrefix><case><keySuffix>`. */
  keyPrefix?: string;
  keySuffix?: string;
  /** Announced after the case. */
  columnLabel?: string;
  selection: CellSelection;
}

/** One form for each case. */
export function CaseList({
  forms,
  keyPrefix = '',
  keySuffix = '',
  columnLabel,
  selection,
}: CaseListProps): ReactElement {
  const { getCaseHeading } = useTableHeadings();
  const rows = CASES.map((grammaticalCase) => {
    const { label } = getCaseHeading(grammaticalCase, 'full');
    return {
      label,
      fullLabel: columnLabel === undefined ? label : `${label}, ${columnLabel}`,
      cell: getCell(forms, `${keyPrefix}${grammaticalCase}${keySuffix}`),
    };
  });
  return <FormList rows={rows} selection={selection} />;
}
