import { CASES, COLUMNS, type Column, type MarkedForms } from '@wortfarbe/german-grammar';
import type { ReactElement } from 'react';
import { FormTable } from './FormTable';
import { getCell } from './getCell';
import type { CellSelection } from './types';
import { useTableHeadings } from './useTableHeadings';

interface GenderTableProps {
  forms: MarkedForms;
  /** The cells have the form keys `<keyPrefix><case>.<column>`. */
  keyPrefix: string;
  columns?: readonly Column[];
  selection: CellSelection;
}

/** Cases by gender and plural, with each ending in the colour of its gender. */
export function GenderTable({
  forms,
  keyPrefix,
  columns = COLUMNS,
  selection,
}: GenderTableProps): ReactElement {
  const { getCaseHeading, getColumnHeading } = useTableHeadings();
  const rows = CASES.map((grammaticalCase) => ({
    ...getCaseHeading(grammaticalCase, 'short'),
    cells: columns.map((column) => getCell(forms, `${keyPrefix}${grammaticalCase}.${column}`)),
  }));
  return (
    <FormTable
      columns={columns.map(getColumnHeading)}
      rows={rows}
      selection={selection}
      endingColor="gender"
    />
  );
}
