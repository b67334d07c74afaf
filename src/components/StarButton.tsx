import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { isFavourite } from '../database/favourites';
import { useSetFavourite } from '../hooks/useSetFavourite';
import { useUserQuery } from '../hooks/useUserData';
import { useServices } from '../services/ServicesContext';
import { sizes, useTheme } from '../theme';
import { Touchable } from './Touchable';

// The icon font has no filled star, so both states are drawn.
const STAR_PATH = 'M12 2.8l2.9 5.9 6.5.9-4.7 4.6 1.1 6.5L12 17.6l-5.8 3.1 1.1-6.5-4.7-4.6 6.5-.9z';

interface StarToggleProps {
  word: string;
  isStarred: boolean;
  onPress: () => void;
}

export function StarToggle({ word, isStarred, onPress }: StarToggleProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable
      label={t(isStarred ? 'common.removeFavourite' : 'common.addFavourite', { word })}
      onPress={onPress}
      style={styles.button}
    >
      <Svg width={sizes.iconLarge} height={sizes.iconLarge} viewBox="0 0 24 24">
        <Path
          d={STAR_PATH}
          fill={isStarred ? colors.accent : 'none'}
          stroke={isStarred ? colors.accent : colors.textMuted}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </Touchable>
  );
}

export function StarButton({ entry }: { entry: { id: number; lemma: string } }): ReactElement {
  const { haptics } = useServices();
  const setFavourite = useSetFavourite();
  const { data: isStarred = false } = useUserQuery(['isFavourite', entry.id], ({ scope }) =>
    isFavourite(scope, entry.id),
  );

  function toggleStar(): void {
    haptics.trigger('selection');
    setFavourite({ entryId: entry.id, isStarred: !isStarred });
  }

  return <StarToggle word={entry.lemma} isStarred={isStarred} onPress={toggleStar} />;
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
