import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeadwordText } from '../../components/HeadwordText';
import { Screen, ScrollContent } from '../../components/Screen';
import { BackHeader } from '../../components/ScreenHeader';
import { StarButton } from '../../components/StarButton';
import { QueryView, StateView } from '../../components/StateView';
import { useEntry } from '../../hooks/useEntry';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { EntryContent } from './EntryContent';

export function EntryScreen({ navigation, route }: ScreenProps<'Entry'>): ReactElement {
  const { t } = useTranslation();
  const query = useEntry(route.params.entryId);
  const [isHeadwordHidden, setIsHeadwordHidden] = useState(false);
  const header = (
    <BackHeader action={query.data && <StarButton entry={query.data} />}>
      {query.data && isHeadwordHidden && (
        <HeadwordText aria-hidden headword={query.data} numberOfLines={1} adjustsFontSizeToFit />
      )}
    </BackHeader>
  );
  return (
    <Screen header={header}>
      <QueryView query={query}>
        {(entry) =>
          entry ? (
            <EntryContent
              key={entry.id}
              entry={entry}
              initialFormKey={route.params.formKey}
              onScroll={(offset) => setIsHeadwordHidden(offset > spacing.xl)}
            />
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
