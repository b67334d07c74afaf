import type { SearchFilters } from '@wortfarbe/dictionary';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { QueryView } from '../../components/StateView';
import { spacing } from '../../theme';
import { FilterBar } from './FilterBar';
import { RecentLookups } from './RecentLookups';
import { SearchLanguageButton } from './SearchLanguageButton';
import { SearchResults } from './SearchResults';
import { useSearch } from './useSearch';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState<SearchFilters>({});
  const searchQuery = useSearch(query, filters);
  return (
    <Screen
      header={
        <View>
          <View style={styles.field}>
            <SearchField
              label={t('search.placeholder')}
              value={query}
              onChange={setQuery}
              accessory={<SearchLanguageButton hasQuery={query !== ''} />}
            />
          </View>
          <FilterBar filters={filters} onChange={setFilters} />
        </View>
      }
    >
      <QueryView query={searchQuery}>
        {(search) =>
          search ? (
            <SearchResults
              search={search}
              onClearFilters={() => setFilters({})}
              onClearQuery={() => setQuery('')}
            />
          ) : (
            <RecentLookups onSuggestQuery={setQuery} />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
