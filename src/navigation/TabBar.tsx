import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createStyles, fontSizes, sizes, spacing, useTextScale } from '../theme';
import { estimateWidthEm } from '../utils/textWidth';
import type { TabParamList } from './types';

const TABS = {
  SearchTab: { icon: 'search', labelKey: 'common.tabs.search' },
  FavouritesTab: { icon: 'star', labelKey: 'common.tabs.favourites' },
  QuizTab: { icon: 'graduation-cap', labelKey: 'common.tabs.quiz' },
  SettingsTab: { icon: 'settings', labelKey: 'common.tabs.settings' },
} as const;

/**
 * Unlike the default tab bar, its height follows the script and the font scale. If enlarged labels
 * do not fit side by side, only the selected tab shows its label.
 */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale, columnWidth } = useTextScale();
  const labelWidths = Object.values(TABS).map(
    ({ labelKey }) => estimateWidthEm(t(labelKey)) * fontSizes.micro * fontScale + spacing.sm,
  );
  const hasAllLabels =
    fontScale <= 1 || Math.max(...labelWidths) <= columnWidth / labelWidths.length;

  function openTab(route: { key: string; name: string }): void {
    // The tab's stack listens for this event and returns to its first screen on a second press.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { icon, labelKey } = TABS[route.name as keyof TabParamList];
          const isSelected = index === state.index;
          const color = isSelected ? 'text' : 'textMuted';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              label={t(labelKey)}
              onPress={() => openTab(route)}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={t(labelKey)}
              style={[styles.tab, hasAllLabels && styles.equalWidth]}
            >
              <Icon name={icon} size={sizes.iconLarge} color={color} />
              {(hasAllLabels || isSelected) && (
                <Text
                  size="micro"
                  weight={isSelected ? 'bold' : 'medium'}
                  color={color}
                  reservedWidth={(state.routes.length - 1) * sizes.touchTarget}
                  isCentered
                >
                  {t(labelKey)}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabs: { width: '100%', maxWidth: sizes.contentWidth, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    gap: spacing.xs / 2,
    paddingVertical: spacing.sm,
  },
  equalWidth: { flexBasis: sizes.touchTarget + spacing.xl },
}));
