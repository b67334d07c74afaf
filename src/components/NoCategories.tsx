import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCategories } from '../hooks/useCategories';
import { QueryView, StateView } from './StateView';

/** Stands in for an empty list of categories: loading, failed, or without a match. */
export function NoCategories({ onClearQuery }: { onClearQuery: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView query={useCategories()}>
      {() => (
        <StateView
          icon="search-x"
          title={t('quiz.setup.noCategoryTitle')}
          message={t('quiz.setup.noCategoryMessage')}
          action={{ variant: 'secondary', label: t('search.clearQuery'), onPress: onClearQuery }}
        />
      )}
    </QueryView>
  );
}
