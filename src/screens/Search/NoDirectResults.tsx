import type { SearchResult } from '@wortfarbe/dictionary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { ScrollContent } from '../../components/Screen';
import { Section } from '../../components/Section';
import { StateView } from '../../components/StateView';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { CompoundCard } from './CompoundCard';
import { SearchResultRow } from './SearchResultRow';
import { hasFilters, type Search } from './useSearch';

/** These sections are not virtualised, so each shows only its best rows. */
const MAX_SECTION_ROW_COUNT = 25;

export interface ClearActions {
  onClearFilters: () => void;
  onClearQuery: () => void;
}

function ResultSection({
  title,
  results,
}: {
  title: string;
  results: SearchResult[];
}): ReactElement {
  return (
    <Section title={title}>
      <RowGroup>
        {results.slice(0, MAX_SECTION_ROW_COUNT).map((result) => (
          <SearchResultRow key={result.id} result={result} />
        ))}
      </RowGroup>
    </Section>
  );
}

/** What Search shows when the chosen language has no match. */
export function NoDirectResults({
  search,
  onClearFilters,
  onClearQuery,
}: ClearActions & { search: Search }): ReactElement {
  const { t } = useTranslation();
  const { otherLanguageSections, compound, suggestions, hasHiddenMatches } = search;
  const hasAlternatives =
    otherLanguageSections.length > 0 || compound !== null || suggestions.length > 0;
  return (
    <ScrollContent>
      {otherLanguageSections.map(({ language, results }) => (
        <ResultSection
          key={language}
          title={t('search.foundIn', { language: LANGUAGE_NAMES[language] })}
          results={results}
        />
      ))}
      {suggestions.length > 0 && (
        <ResultSection title={t('search.didYouMean')} results={suggestions} />
      )}
      {compound && <CompoundCard compound={compound} />}
      {(hasHiddenMatches || !hasAlternatives) && (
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
