import type { MarkedForm } from '@wortfarbe/german-grammar';
import type { TextColor } from '../Text';

export interface FormCell {
  /** Unique within the screen. An entry's tables use the form key. */
  id: string;
  /** Preferred first. Empty for a form that does not exist. */
  variants: MarkedForm[];
}

export interface TableHeading {
  label: string;
  /** The unabbreviated label, which screen readers announce with each cell. */
  fullLabel: string;
  color?: TextColor;
}

export interface TableRow extends TableHeading {
  cells: FormCell[];
}

export interface CellSelection {
  selectedId: string | undefined;
  onSelect: (cellId: string) => void;
}
