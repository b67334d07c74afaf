import type { MarkedForm } from '@wortfarbe/german-grammar';
import { fontSizes, getSizeStyle, sizes, spacing, useTextScale } from '../../theme';
import { estimateWidthEm } from '../../utils/textWidth';
import type { TableHeading, TableRow } from './types';

interface Density {
  fontSize: number;
  cellPadding: number;
}

/** From the roomiest to the tightest. */
const DENSITIES: Density[] = [
  { fontSize: 17, cellPadding: 8 },
  { fontSize: 16, cellPadding: 6 },
  { fontSize: 15, cellPadding: 6 },
  { fontSize: 14, cellPadding: 6 },
  { fontSize: 14, cellPadding: 4 },
];
export const SCROLLING_DENSITY: Density = { fontSize: 15, cellPadding: 8 };

export const ROW_LABEL_PADDING = spacing.md;

export interface TableContent {
  columns: TableHeading[];
  rows: TableRow[];
}

interface TableViewport {
  width: number;
  fontScale: number;
}

/** The inner size of a full-width card. */
export function useTableViewport(): TableViewport {
  const { fontScale, columnWidth } = useTextScale();
  return {
    width: columnWidth - 2 * (spacing.lg + sizes.border),
    fontScale,
  };
}

export function estimateLabelWidth(label: string, fontScale: number): number {
  return estimateWidthEm(label) * fontSizes.caption * fontScale;
}

/** The width of the widest of `forms` as a cell shows it, without its subject. */
export function estimateFormsWidth(
  forms: MarkedForm[],
  fontSize: number,
  fontScale: number,
): number {
  const widths = forms.map((form) =>
    form.reduce((sum, { role, text }) => sum + (role === 'subject' ? 0 : estimateWidthEm(text)), 0),
  );
  return Math.max(0, ...widths) * fontSize * fontScale;
}

function estimateTableWidth(
  { columns, rows }: TableContent,
  { fontSize, cellPadding }: Density,
  fontScale: number,
): number {
  const labelWidth = Math.max(...rows.map((row) => estimateLabelWidth(row.label, fontScale)));
  const columnWidths = columns.map((column, columnIndex) => {
    const forms = rows.flatMap((row) => row.cells[columnIndex]?.variants ?? []);
    const textWidth = Math.max(
      estimateFormsWidth(forms, fontSize, fontScale),
      estimateLabelWidth(column.label, fontScale),
    );
    return Math.max(sizes.touchTarget, textWidth + 2 * cellPadding);
  });
  return columnWidths.reduce(
    (sum, width) => sum + width,
    labelWidth + ROW_LABEL_PADDING + cellPadding,
  );
}

/** Returns the roomiest density at which `table` needs no scrolling, or undefined if none does. */
export function findFittingDensity(
  table: TableContent,
  { width, fontScale }: TableViewport,
): Density | undefined {
  return DENSITIES.find((density) => estimateTableWidth(table, density, fontScale) <= width);
}

/** Cells never wrap, so the fixed and the scrolling columns can share computed row heights. */
export function getRowHeight(row: TableRow, fontSize: number, fontScale: number): number {
  const lineCount = Math.max(1, ...row.cells.map((cell) => cell.variants.length));
  const { lineHeight } = getSizeStyle(fontSize * fontScale, 'de');
  return Math.max(sizes.touchTarget + spacing.xs, lineCount * lineHeight + 2 * spacing.sm);
}
