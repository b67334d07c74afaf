import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollContent } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { Alternatives, hasAlternatives } from './Alternatives';
import { hasFilters, type Search } from './useSearch';

export interface ClearActions {
  onClearFilters: () => void;
  onClearQuery: () => void;
}

/** What Search shows when the chosen language has no match. */
export function NoDirectResults({
  search,
  onClearFilters,
  onClearQuery,
}: ClearActions & { search: Search }): ReactElement {
  const { t } = useTranslation();
  const { hasHiddenMatches } = search;
  return (
    <ScrollContent>
      <Alternatives search={search} />
      {(hasHiddenMatches || !hasAlternatives(search)) && (
        <StateView
          icon={hasHiddenMatches ? 'funnel' : 'search-x'}
          title={t('search.noResultsTitle')}
          message={t(hasHiddenMatches ? 'search.hiddenMessage' : 'search.noResultsMessage')}
          action={
            hasFilters(search.filters)
              ? { label: t('search.clearFilters'), onPress: onClearFilters }
              : { label: t('search.clearQuery'), variant: 'secondary', onPress: onClearQuery }
          }
        />
      )}
    </ScrollContent>
  );
}
