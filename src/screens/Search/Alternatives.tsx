import type { SearchResult } from '@wortfarbe/dictionary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { Section } from '../../components/Section';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { CompoundCard } from './CompoundCard';
import { SearchResultRow } from './SearchResultRow';
import type { Search } from './useSearch';

/** These sections are not virtualised, so each shows only its best rows. */
const MAX_SECTION_ROW_COUNT = 25;

function listNewSuggestions({ suggestions, results }: Search): SearchResult[] {
  return suggestions.filter((suggestion) => !results.some((result) => result.id === suggestion.id));
}

export function hasAlternatives(search: Search): boolean {
  return (
    search.otherLanguageSections.length > 0 ||
    search.compound !== null ||
    listNewSuggestions(search).length > 0
  );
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

/** Matches in other languages, spelling suggestions and the parts of an unknown compound. */
export function Alternatives({ search }: { search: Search }): ReactElement {
  const { t } = useTranslation();
  const suggestions = listNewSuggestions(search);
  return (
    <>
      {search.otherLanguageSections.map(({ language, results }) => (
        <ResultSection
          key={language}
          title={t('search.foundIn', { language: LANGUAGE_NAMES[language] })}
          results={results}
        />
      ))}
      {suggestions.length > 0 && (
        <ResultSection title={t('search.didYouMean')} results={suggestions} />
      )}
      {search.compound && <CompoundCard compound={search.compound} />}
    </>
  );
}
