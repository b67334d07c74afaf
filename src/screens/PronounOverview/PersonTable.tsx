import type { EntryWithGrammar } from '@wortfarbe/dictionary';
import { markPronounForms, PRONOUN_PERSONS, type PronounKind } from '@wortfarbe/german-grammar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTable } from '../../components/forms/FormTable';
import type { TableHeading } from '../../components/forms/types';

export interface SelectedForm {
  cellId: string;
  entryId: number;
  formKey: string;
}

export interface OverviewProps {
  pronouns: EntryWithGrammar<'pronoun'>[];
  selectedForm: SelectedForm | null;
  onSelect: (form: SelectedForm) => void;
}

/** A column shows the form `formKey` of each person's pronoun of `kind`. */
export interface PersonColumn extends TableHeading {
  kind: PronounKind;
  formKey: string;
}

/** A table with one row for each person. Cells show only the preferred variant. */
export function PersonTable({
  pronouns,
  columns,
  selectedForm,
  onSelect,
}: OverviewProps & { columns: PersonColumn[] }): ReactElement {
  const { t } = useTranslation();
  const rows = PRONOUN_PERSONS.map((person) => ({
    label: t(`grammar.personAbbreviations.${person}`),
    fullLabel: t(`grammar.persons.${person}`),
    cells: columns.map(({ kind, formKey }) => {
      const pronoun = pronouns.find(
        ({ grammar }) => grammar.kind === kind && grammar.persons.includes(person),
      );
      const variants = (pronoun && markPronounForms(pronoun.grammar)[formKey]) ?? [];
      return {
        id: `${person} ${kind} ${formKey}`,
        variants: variants.slice(0, 1),
        pronoun,
        formKey,
      };
    }),
  }));

  function selectCell(cellId: string): void {
    const cell = rows.flatMap((row) => row.cells).find(({ id }) => id === cellId);
    if (cell?.pronoun) {
      onSelect({ cellId, entryId: cell.pronoun.id, formKey: cell.formKey });
    }
  }

  return (
    <FormTable
      columns={columns}
      rows={rows}
      selection={{ selectedId: selectedForm?.cellId, onSelect: selectCell }}
      endingColor="gender"
    />
  );
}
