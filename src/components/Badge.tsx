import type { WordType } from '@wortfarbe/dictionary';
import { ARTICLE_BY_GENDER, type Gender } from '@wortfarbe/german-grammar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, radii, sizes, spacing, useTextScale, useTheme } from '../theme';
import { listArticles, type Headword } from '../utils/articles';
import { Text } from './Text';

function useBadgeWidth(): number {
  return sizes.badgeWidth * useTextScale().fontScale;
}

/** An article on its colour. A null `gender` gives the plural article, in ink. */
export function ArticleBadge({ gender }: { gender: Gender | null }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const minWidth = useBadgeWidth();
  return (
    <View
      testID="article-badge"
      style={[
        styles.badge,
        { minWidth, backgroundColor: gender ? colors.genderFill[gender] : colors.text },
      ]}
    >
      <Text weight="bold" color={gender ? 'onGenderFill' : 'background'} language="de">
        {gender ? ARTICLE_BY_GENDER[gender] : 'die'}
      </Text>
    </View>
  );
}

/** The articles of a noun, or the word type of any other entry. */
export function EntryBadge({ entry }: { entry: Headword & { wordType: WordType } }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const minWidth = useBadgeWidth();
  const articles = listArticles(entry);
  if (articles.length === 0) {
    return (
      <View style={[styles.badge, { minWidth }]}>
        <Text size="micro" weight="bold" color="textMuted">
          {t(`common.wordTypeBadges.${entry.wordType}`)}
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.stack}>
      {articles.map(({ text, gender }) => (
        <ArticleBadge key={text} gender={gender} />
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    minHeight: sizes.badgeHeight,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.surfaceVariant,
  },
  stack: { gap: spacing.xs / 2 },
}));
