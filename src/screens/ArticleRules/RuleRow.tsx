import { useNavigation } from '@react-navigation/native';
import type { ArticleRule } from '@wortfarbe/dictionary';
import { ARTICLE_BY_GENDER } from '@wortfarbe/german-grammar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ArticleBadge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { LocalizedContent } from '../../components/LocalizedContent';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../i18n/useFormatters';
import { useInterfaceLanguage } from '../../i18n/useInterfaceLanguage';
import type { AppNavigation } from '../../navigation/types';
import { createStyles, sizes, spacing, useTextScale } from '../../theme';
import { removeGermanMarkup } from '../../utils/germanMarkup';
import { getReliabilityPercentage } from '../../utils/ruleReliability';

export function RuleRow({ rule }: { rule: ArticleRule }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation<AppNavigation>();
  const { isStacked } = useTextScale();
  const reliability = useFormatters().formatPercentage(getReliabilityPercentage(rule));
  const exceptions = t('rules.exceptionCount', { exceptionCount: rule.exceptionCount });
  const label = [
    removeGermanMarkup(rule.title.text),
    rule.gender && ARTICLE_BY_GENDER[rule.gender],
    reliability,
    exceptions,
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable
      label={label}
      onPress={() => navigation.push('ArticleRule', { slug: rule.slug })}
      style={[styles.row, isStacked && styles.stackedRow]}
      pressedStyle={styles.pressed}
    >
      <View style={styles.badge}>
        {rule.gender ? (
          <ArticleBadge gender={rule.gender} />
        ) : (
          <Icon name="link" color="textMuted" />
        )}
      </View>
      <View style={isStacked ? styles.stackedTexts : styles.texts}>
        <LocalizedContent
          content={rule.title}
          requestedLanguage={useInterfaceLanguage()}
          size="large"
        />
        <View style={styles.figures}>
          <Text size="caption" weight="bold">
            {reliability}
          </Text>
          <Text size="caption" color="textMuted">
            {exceptions}
          </Text>
        </View>
      </View>
      {!isStacked && <Icon name="chevron-right" color="textMuted" />}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  pressed: { backgroundColor: colors.surfaceVariant },
  badge: { minWidth: sizes.badgeWidth, alignItems: 'center', marginEnd: spacing.xs },
  stackedRow: { flexDirection: 'column', alignItems: 'flex-start' },
  texts: { flex: 1 },
  stackedTexts: { alignSelf: 'stretch' },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
