import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/Card';
import { ChipGroup } from '../../../components/Chip';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import type { AppNavigation } from '../../../navigation/types';
import { EntryChip } from '../EntryChip';
import { NoteRow } from '../NoteRow';
import type { BodyProps } from '../types';
import { Usage } from '../Usage';
import { PronounDeclension } from './PronounDeclension';

export function PronounBody(props: BodyProps<'pronoun' | 'article' | 'question'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const { entry } = props;
  const { kindNotes, declinesAlike } = entry;
  const lemmas = [entry, ...declinesAlike].map(({ lemma }) => lemma);
  return (
    <>
      {entry.grammar.paradigm === 'invariable' ? (
        <Notice text={t('entry.pronoun.invariable')} />
      ) : (
        <PronounDeclension {...props} />
      )}
      <Usage entry={entry} />
      {kindNotes && (
        <RowGroup>
          <NoteRow icon="book-open" title={t('entry.pronoun.whenToUse')} note={kindNotes.usage} />
          <NoteRow
            icon="triangle-alert"
            title={t('entry.pronoun.commonMistake')}
            note={kindNotes.mistake}
          />
        </RowGroup>
      )}
      {declinesAlike.length > 0 && (
        <Section title={t('entry.pronoun.declinesAlike')}>
          <ChipGroup>
            {declinesAlike.map((related) => (
              <EntryChip
                key={related.id}
                entry={related}
                hasTranslation={lemmas.indexOf(related.lemma) !== lemmas.lastIndexOf(related.lemma)}
              />
            ))}
          </ChipGroup>
        </Section>
      )}
      {entry.grammar.kind !== 'interrogativeAdverb' && (
        <RowGroup>
          <ListRow
            icon="table-2"
            label={t('entry.pronoun.overviewLink')}
            onPress={() => navigation.push('PronounOverview')}
          />
        </RowGroup>
      )}
    </>
  );
}
