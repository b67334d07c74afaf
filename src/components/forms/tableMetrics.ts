import { joinSegments } from '@wortfarbe/german-grammar';
import { useWindowDimensions } from 'react-native';
import { fontSizes, getSizeStyle, sizes, spacing } from '../../theme';
import type { TableHeading, TableRow } from './types';

/** Mean letter advances in em, with a margin: Literata in a cell, and Inter in a heading. */
const FORM_LETTER_WIDTH = 0.55;
const LABEL_LETTER_WIDTH = 0.54;
const FORM_FONT_SIZES = [17, 16, 15, 14];
const MAX_FONT_SCALE = 2;

export const CELL_PADDING = spacing.xs + spacing.xs / 2;
export const ROW_LABEL_PADDING = spacing.md;

export interface TableContent {
  columns: TableHeading[];
  rows: TableRow[];
}

export interface TableViewport {
  width: number;
  fontScale: number;
}

/** The inner size of a full-width card. */
export function useTableViewport(): TableViewport {
  const { width, fontScale } = useWindowDimensions();
  return {
    width: Math.min(width, sizes.contentWidth) - 2 * (spacing.lg + sizes.border),
    fontScale: Math.min(fontScale, MAX_FONT_SCALE),
  };
}

export function estimateLabelWidth(label: string, fontScale: number): number {
  return label.length * LABEL_LETTER_WIDTH * fontSizes.caption * fontScale;
}

function estimateTableWidth(
  { columns, rows }: TableContent,
  fontSize: number,
  fontScale: number,
): number {
  const labelWidth = Math.max(...rows.map((row) => estimateLabelWidth(row.label, fontScale)));
  const columnWidths = columns.map((column, columnIndex) => {
    const forms = rows.flatMap((row) => row.cells[columnIndex]?.variants ?? []);
    const letterCount = Math.max(0, ...forms.map((form) => joinSegments(form).length));
    const textWidth = Math.max(
      letterCount * FORM_LETTER_WIDTH * fontSize * fontScale,
      estimateLabelWidth(column.label, fontScale),
    );
    return Math.max(sizes.touchTarget, textWidth + 2 * CELL_PADDING);
  });
  return columnWidths.reduce(
    (sum, width) => sum + width,
    labelWidth + ROW_LABEL_PADDING + CELL_PADDING,
  );
}

/** Returns the largest font size at which `table` needs no scrolling, or undefined if none does. */
export function findFittingFontSize(
  table: TableContent,
  { width, fontScale }: TableViewport,
): number | undefined {
  return FORM_FONT_SIZES.find(
    (fontSize) => estimateTableWidth(table, fontSize, fontScale) <= width,
  );
}

/** Cells never wrap, so the fixed and the scrolling columns can share computed row heights. */
export function getRowHeight(row: TableRow, fontSize: number, fontScale: number): number {
  const lineCount = Math.max(1, ...row.cells.map((cell) => cell.variants.length));
  const { lineHeight = fontSize } = getSizeStyle(fontSize, 'de');
  return Math.max(
    sizes.touchTarget + spacing.xs,
    lineCount * lineHeight * fontScale + 2 * spacing.sm,
  );
}
