import type { SearchResult, SearchSection } from '@wortfarbe/dictionary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { Section } from '../../components/Section';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { SearchResultRow } from './SearchResultRow';

/** These sections are not virtualised, so each shows only its best rows. */
const MAX_SECTION_ROW_COUNT = 25;

export function ResultSection({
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

export function OtherLanguageSections({ sections }: { sections: SearchSection[] }): ReactElement[] {
  const { t } = useTranslation();
  return sections.map(({ language, results }) => (
    <ResultSection
      key={language}
      title={t('search.foundIn', { language: LANGUAGE_NAMES[language] })}
      results={results}
    />
  ));
}
