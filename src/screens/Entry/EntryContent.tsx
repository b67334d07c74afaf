import type { Entry } from '@wortfarbe/dictionary';
import { markEntryForms } from '@wortfarbe/german-grammar';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { EntryRow } from '../../components/EntryRow';
import { Section } from '../../components/Section';
import { HyphenatedLemmaContext } from '../../components/useLineBreaks';
import { useRecordLookup } from '../../hooks/useRecordLookup';
import { EntryBody } from './EntryBody';
import { EntryHeader } from './EntryHeader';
import { RevealingScroll } from './RevealingScroll';
import { TranslationsCard } from './TranslationsCard';

interface EntryContentProps {
  entry: Entry;
  /** The form that was searched for. It is selected and scrolled into view. */
  initialFormKey: string | undefined;
  onScroll: (offset: number) => void;
}

export function EntryContent({ entry, initialFormKey, onScroll }: EntryContentProps): ReactElement {
  const { t } = useTranslation();
  const forms = useMemo(() => markEntryForms(entry), [entry]);
  const [selectedId, onSelect] = useState(initialFormKey);
  useRecordLookup(entry.id);
  return (
    <HyphenatedLemmaContext value={entry.hyphenatedLemma}>
      <RevealingScroll formKey={initialFormKey} onScroll={onScroll}>
        <EntryHeader entry={entry} forms={forms} />
        <TranslationsCard translations={entry.translations} />
        <EntryBody entry={entry} forms={forms} selection={{ selectedId, onSelect }} />
        {entry.homonyms.length > 0 && (
          <Section title={t('entry.homonyms')}>
            <RowGroup>
              {entry.homonyms.map((homonym) => (
                <EntryRow key={homonym.id} entry={homonym} />
              ))}
            </RowGroup>
          </Section>
        )}
      </RevealingScroll>
    </HyphenatedLemmaContext>
  );
}
