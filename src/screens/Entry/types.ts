import type { Entry, WordType } from '@wortfarbe/dictionary';
import type { MarkedForms } from '@wortfarbe/german-grammar';
import type { CellSelection } from '../../components/forms/types';

export interface FormsProps {
  forms: MarkedForms;
  selection: CellSelection;
}

export interface BodyProps<Type extends WordType = WordType> extends FormsProps {
  entry: Entry<Type>;
}
