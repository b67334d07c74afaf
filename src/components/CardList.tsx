import type { ReactElement, Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { CardSlice } from './Card';
import { contentStyles } from './Screen';
import { spacing } from '../theme';

interface CardListProps<Item> extends Pick<
  FlatListProps<Item>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'ListEmptyComponent' | 'onEndReached'
> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
  ref?: Ref<FlatList<Item>>;
}

/** A virtualised list whose rows form one card. */
export function CardList<Item extends { id: number | string }>({
  items,
  renderRow,
  ...props
}: CardListProps<Item>): ReactElement {
  return (
    <FlatList
      {...props}
      data={items}
      keyExtractor={(item) => String(item.id)}
      renderItem={({ item, index }) => (
        <CardSlice index={index} rowCount={items.length}>
          {renderRow(item)}
        </CardSlice>
      )}
      initialNumToRender={12}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={contentStyles.list}
      ListHeaderComponentStyle={{ paddingBottom: spacing.sm }}
    />
  );
}
