import { MAX_RESULT_COUNT } from '@wortfarbe/dictionary';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type FlatList } from 'react-native';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { spacing } from '../../theme';
import { Alternatives, hasAlternatives } from './Alternatives';
import { NoDirectResults, type ClearActions } from './NoDirectResults';

import { SearchResultRow } from './SearchResultRow';
import type { Search } from './useSearch';

export function SearchResults({
  search,
  ...clearActions
}: ClearActions & { search: Search }): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlatList>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search]);

  const firstMatch = search.results[0]?.match;
  if (!firstMatch) {
    return <NoDirectResults search={search} {...clearActions} />;
  }
  const resultLanguage = firstMatch.kind === 'translation' ? firstMatch.language : 'de';
  return (
    <CardList
      ref={listRef}
      items={search.results}
      renderRow={(result) => <SearchResultRow result={result} />}
      ListHeaderComponent={
        hasAlternatives(search) ? (
          <View style={styles.header}>
            <Alternatives search={search} />
            <Section title={t('search.foundIn', { language: LANGUAGE_NAMES[resultLanguage] })} />
          </View>
        ) : null
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {search.results.length === MAX_RESULT_COUNT && (
            <Text size="caption" color="textMuted" isCentered>
              {t('search.limitReached', { limit: MAX_RESULT_COUNT })}
            </Text>
          )}
          {search.hasHiddenMatches && (
            <>
              <Text size="caption" color="textMuted" isCentered>
                {t('search.someHidden')}
              </Text>
              <Button
                isCompact
                variant="secondary"
                label={t('search.clearFilters')}
                onPress={clearActions.onClearFilters}
              />
            </>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  footer: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.lg },
});
