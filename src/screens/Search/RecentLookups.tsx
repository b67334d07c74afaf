import { loadEntrySummaries } from '@wortfarbe/dictionary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardList } from '../../components/CardList';
import { EntryRow } from '../../components/EntryRow';
import { ScrollContent } from '../../components/Screen';
import { Section } from '../../components/Section';
import { QueryView } from '../../components/StateView';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { clearLookups, listLookupIds } from '../../database/lookups';
import { useUserMutation, useUserQuery } from '../../hooks/useUserData';
import { sizes, spacing } from '../../theme';
import { CategoriesLink } from './CategoriesLink';
import { SearchHint } from './SearchHint';

export function RecentLookups({
  onSuggestQuery,
}: {
  onSuggestQuery: (query: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const lookupsQuery = useUserQuery(['lookups'], async ({ scope, dictionary, languages }) =>
    loadEntrySummaries(dictionary, await listLookupIds(scope), languages.translationLanguage),
  );
  const { mutate: clear } = useUserMutation(({ scope }) => clearLookups(scope));
  const clearButton = (
    <Touchable label={t('search.clearRecent')} onPress={() => clear()} style={styles.clearButton}>
      <Text size="caption" weight="bold">
        {t('common.clear')}
      </Text>
    </Touchable>
  );
  return (
    <QueryView query={lookupsQuery}>
      {(entries) =>
        entries.length === 0 ? (
          <ScrollContent>
            <SearchHint onSuggestQuery={onSuggestQuery} />
            <CategoriesLink />
          </ScrollContent>
        ) : (
          <CardList
            items={entries}
            renderRow={(entry) => <EntryRow entry={entry} />}
            ListHeaderComponent={
              <View style={styles.header}>
                <CategoriesLink />
                <Section title={t('search.recent')} action={clearButton} />
              </View>
            }
          />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  clearButton: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    marginVertical: -spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
});
