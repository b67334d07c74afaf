import type { ReactElement, ReactNode } from 'react';
import { RowGroup } from './Card';
import type { ListRowProps } from './ListRow';
import { RadioRow } from './RadioRow';
import { Sheet } from './Sheet';

export interface Option<Id> extends Pick<
  ListRowProps,
  'label' | 'labelLanguage' | 'description' | 'icon' | 'value'
> {
  id: Id;
}

interface OptionSheetProps<Id> {
  title: string;
  options: readonly Option<Id>[];
  selectedId: Id;
  onSelect: (id: Id) => void;
  onClose: () => void;
  searchField?: ReactNode;
  emptyState?: ReactNode;
}

/** A sheet for choosing one option. It closes on a choice. */
export function OptionSheet<Id extends string | null>({
  options,
  selectedId,
  onSelect,
  emptyState,
  ...sheetProps
}: OptionSheetProps<Id>): ReactElement {
  function selectOption(id: Id): void {
    sheetProps.onClose();
    onSelect(id);
  }
  return (
    <Sheet {...sheetProps}>
      {options.length === 0 ? (
        emptyState
      ) : (
        <RowGroup role="radiogroup" aria-label={sheetProps.title}>
          {options.map(({ id, ...rowProps }) => (
            <RadioRow
              key={String(id)}
              {...rowProps}
              isSelected={id === selectedId}
              onPress={() => selectOption(id)}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
