import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { Screen, ScrollContent } from '../../components/Screen';
import { TitleHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { QueryView, StateView } from '../../components/StateView';
import { useOpenQuizSetup } from '../../hooks/useOpenQuizSetup';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { useFocusedUserQuery } from '../../hooks/useUserData';
import type { ScreenProps } from '../../navigation/types';
import { spacing, useTextScale } from '../../theme';
import { FavouriteRow } from './FavouriteRow';
import { FAVOURITES_PAGE_SIZE, loadFavouriteEntries } from './loadFavouriteEntries';

const ORDERS = ['added', 'alphabetical'] as const;

export function FavouritesScreen({ navigation }: ScreenProps<'Favourites'>): ReactElement {
  const { t } = useTranslation();
  const { isStacked } = useTextScale();
  const order = useSetting('favouritesOrder');
  const updateSettings = useUpdateSettings();
  const openQuizSetup = useOpenQuizSetup();
  const [rowCount, setRowCount] = useState(FAVOURITES_PAGE_SIZE);
  const favouritesQuery = useFocusedUserQuery(['favourites', order, rowCount], (context) =>
    loadFavouriteEntries(context, order, rowCount),
  );
  const { items: favourites = [], askableCount = 0 } = favouritesQuery.data ?? {};

  const quizButton = (
    <Button
      icon="graduation-cap"
      label={
        isStacked
          ? t('favourites.quiz')
          : t('favourites.quizWithCount', {
              nouns: t('common.nounCount', { count: askableCount }),
            })
      }
      onPress={() => openQuizSetup({ quizSourceKind: 'favourites' })}
    />
  );
  const orderControl = (
    <View style={styles.order}>
      <SegmentedControl
        label={t('favourites.order')}
        options={ORDERS.map((value) => ({ value, label: t(`favourites.orders.${value}`) }))}
        value={order}
        onChange={(favouritesOrder) => updateSettings({ favouritesOrder })}
      />
    </View>
  );
  const emptyState = (
    <ScrollContent>
      <StateView
        icon="star"
        title={t('favourites.emptyTitle')}
        message={t('favourites.emptyMessage')}
        action={{
          label: t('favourites.findWords'),
          icon: 'search',
          onPress: () => navigation.navigate('Tabs', { screen: 'SearchTab' }),
        }}
      />
    </ScrollContent>
  );

  return (
    <Screen
      header={<TitleHeader title={t('common.tabs.favourites')} />}
      footer={favourites.length > 0 && quizButton}
    >
      <QueryView query={favouritesQuery}>
        {({ items, hasMore }) =>
          items.length === 0 ? (
            emptyState
          ) : (
            <CardList
              items={items}
              renderRow={(item) => <FavouriteRow {...item} />}
              ListHeaderComponent={orderControl}
              onEndReached={
                hasMore ? () => setRowCount(rowCount + FAVOURITES_PAGE_SIZE) : undefined
              }
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ order: { paddingBottom: spacing.xs } });
