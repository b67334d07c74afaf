import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScrollContent } from '../../components/Screen';
import { BackHeader } from '../../components/ScreenHeader';
import { StarButton } from '../../components/StarButton';
import { QueryView, StateView } from '../../components/StateView';
import { useEntry } from '../../hooks/useEntry';
import type { ScreenProps } from '../../navigation/types';
import { EntryContent } from './EntryContent';

export function EntryScreen({ navigation, route }: ScreenProps<'Entry'>): ReactElement {
  const { t } = useTranslation();
  const query = useEntry(route.params.entryId);
  return (
    <Screen header={<BackHeader action={query.data && <StarButton entry={query.data} />} />}>
      <QueryView query={query}>
        {(entry) =>
          entry ? (
            <EntryContent key={entry.id} entry={entry} initialFormKey={route.params.formKey} />
          ) : (
            <ScrollContent>
              <StateView
                icon="book-dashed"
                title={t('entry.missing.title')}
                message={t('entry.missing.message')}
                action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
              />
            </ScrollContent>
          )
        }
      </QueryView>
    </Screen>
  );
}
