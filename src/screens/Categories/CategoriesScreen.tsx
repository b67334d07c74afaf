import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardList } from '../../components/CardList';
import { ListRow } from '../../components/ListRow';
import { NoCategories } from '../../components/NoCategories';
import { Screen } from '../../components/Screen';
import { BackHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { useCategoryOptions } from '../../hooks/useCategoryOptions';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

export function CategoriesScreen({ navigation }: ScreenProps<'Categories'>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const options = useCategoryOptions(query);
  return (
    <Screen header={<BackHeader title={t('search.categories')} />}>
      <View style={styles.field}>
        <SearchField label={t('quiz.setup.searchCategories')} value={query} onChange={setQuery} />
      </View>
      <CardList
        items={options}
        // The option's value counts only the nouns that a quiz asks, and the list has more.
        renderRow={({ id, label, labelLanguage, icon }) => (
          <ListRow
            label={label}
            labelLanguage={labelLanguage}
            icon={icon}
            onPress={() => navigation.push('Category', { slug: id })}
          />
        )}
        ListEmptyComponent={<NoCategories onClearQuery={() => setQuery('')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
