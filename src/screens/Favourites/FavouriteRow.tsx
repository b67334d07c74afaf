import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { DirectionView, useDirection } from '../../components/DirectionView';
import { EntryRow } from '../../components/EntryRow';
import { Icon } from '../../components/Icon';
import { StarToggle } from '../../components/StarButton';
import { Text } from '../../components/Text';
import { useShowToast } from '../../components/ToastProvider';
import { useSetFavourite } from '../../hooks/useSetFavourite';
import { createStyles, spacing } from '../../theme';
import { formatHeadword } from '../../utils/articles';
import type { FavouriteEntry } from './loadFavouriteEntries';

/** A swipe towards the start of the row removes it, and so does its star. */
export function FavouriteRow({ entry, addedAt }: FavouriteEntry): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const direction = useDirection();
  const setFavourite = useSetFavourite();
  const showToast = useShowToast();
  const swipeableRef = useRef<SwipeableMethods>(null);

  function removeFavourite(): void {
    showToast({
      message: t('favourites.removed', { word: formatHeadword(entry) }),
      action: {
        label: t('common.undo'),
        onPress: () => setFavourite({ entryId: entry.id, isStarred: true, addedAt }),
      },
    });
    setFavourite({ entryId: entry.id, isStarred: false });
    // The row stays if the removal fails, and must not stay open.
    swipeableRef.current?.close();
  }

  function renderAction(): ReactElement {
    return (
      <View aria-hidden style={styles.action}>
        <Icon name="trash-2" color="accent" />
        <Text size="caption" weight="bold" color="accent">
          {t('favourites.remove')}
        </Text>
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      containerStyle={styles.container}
      {...(direction === 'rtl'
        ? { renderLeftActions: renderAction }
        : { renderRightActions: renderAction })}
      onSwipeableOpen={removeFavourite}
    >
      <DirectionView direction={direction}>
        <EntryRow
          entry={entry}
          PressableComponent={Pressable}
          action={<StarToggle word={entry.lemma} isStarred onPress={removeFavourite} />}
        />
      </DirectionView>
    </Swipeable>
  );
}

const useStyles = createStyles((colors) => ({
  container: { backgroundColor: colors.surfaceVariant },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
}));
