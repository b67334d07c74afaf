import { useNavigation } from '@react-navigation/native';
import type { EntrySummary } from '@wortfarbe/dictionary';
import type { ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { Span } from '../../components/Text';
import type { AppNavigation } from '../../navigation/types';

interface EntryChipProps {
  entry: EntrySummary;
  /** Adds the translation, which tells homographs apart. */
  hasTranslation?: boolean;
}

/** A chip that opens a related entry. */
export function EntryChip({ entry, hasTranslation }: EntryChipProps): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const children = (
    <>
      {entry.lemma}
      {hasTranslation && (
        <Span typeface="sans" weight="regular" color="textMuted">
          {' '}
          {entry.translation.text}
        </Span>
      )}
    </>
  );
  return (
    <Chip
      label={`${entry.lemma}, ${entry.translation.text}`}
      textProps={{ typeface: 'serif', weight: 'regular', language: 'de', children }}
      onPress={() => navigation.push('Entry', { entryId: entry.id })}
    />
  );
}
