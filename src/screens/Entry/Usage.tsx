import type { Entry } from '@wortfarbe/dictionary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { ExampleSentence } from '../../components/ExampleSentence';
import { Section } from '../../components/Section';
import { NoteRow } from './NoteRow';

/** The entry's usage note and example sentences, if it has any. */
export function Usage({
  entry: { note, examples },
}: {
  entry: Pick<Entry, 'note' | 'examples'>;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!note && examples.length === 0) {
    return null;
  }
  return (
    <Section title={t(note ? 'entry.usage' : 'entry.examples')}>
      <RowGroup>
        {note && <NoteRow icon="lightbulb" note={note} />}
        {examples.map((example) => (
          <ExampleSentence key={example.german} example={example} />
        ))}
      </RowGroup>
    </Section>
  );
}
