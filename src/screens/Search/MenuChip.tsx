import { useState, type ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { OptionSheet, type Option } from '../../components/OptionSheet';

interface MenuChipProps<Id> {
  label: string;
  title: string;
  /** The option that clears the filter. */
  allLabel: string;
  options: Option<Id>[];
  selectedId: Id | undefined;
  onChange: (id: Id | undefined) => void;
}

export function MenuChip<Id extends string>({
  label,
  title,
  allLabel,
  options,
  selectedId,
  onChange,
}: MenuChipProps<Id>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.id === selectedId)?.label;
  return (
    <>
      <Chip
        label={`${title}: ${selectedLabel ?? allLabel}`}
        textProps={{ children: selectedLabel ?? label }}
        endIcon="chevron-down"
        isSelected={selectedId !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<Id | null>
          title={title}
          options={[{ id: null, label: allLabel }, ...options]}
          selectedId={selectedId ?? null}
          onSelect={(id) => onChange(id ?? undefined)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
