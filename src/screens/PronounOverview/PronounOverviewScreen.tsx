import { loadEntriesOfType } from '@wortfarbe/dictionary';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScrollContent } from '../../components/Screen';
import { BackHeader } from '../../components/ScreenHeader';
import { QueryView } from '../../components/StateView';
import { Text } from '../../components/Text';
import { useDictionaryQuery } from '../../hooks/useDictionaryQuery';
import { PersonalSection } from './PersonalSection';
import type { SelectedForm } from './PersonTable';
import { PossessiveSection } from './PossessiveSection';
import { SelectedFormCard } from './SelectedFormCard';

export function PronounOverviewScreen(): ReactElement {
  const { t } = useTranslation();
  const [selectedForm, onSelect] = useState<SelectedForm | null>(null);
  const query = useDictionaryQuery(['pronouns'], (dictionary, languages) =>
    loadEntriesOfType(dictionary, 'pronoun', languages.translationLanguage),
  );
  return (
    <Screen
      header={<BackHeader title={t('entry.overview.title')} />}
      footer={selectedForm && <SelectedFormCard {...selectedForm} />}
    >
      <QueryView query={query}>
        {(pronouns) => (
          <ScrollContent>
            <Text color="textMuted">{t('entry.overview.hint')}</Text>
            <PersonalSection pronouns={pronouns} selectedForm={selectedForm} onSelect={onSelect} />
            <PossessiveSection
              pronouns={pronouns}
              selectedForm={selectedForm}
              onSelect={onSelect}
            />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
