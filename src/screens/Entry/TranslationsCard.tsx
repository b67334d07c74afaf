import { LANGUAGES, type Entry, type Language } from '@wortfarbe/dictionary';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { LocalizedContent } from '../../components/LocalizedContent';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSetting } from '../../hooks/useSettings';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { sizes, spacing, useTextScale } from '../../theme';

const LIST_SEPARATORS: Partial<Record<Language, string>> = {
  ar: '، ',
  fa: '، ',
  zh: '，',
  ja: '、',
};

/** The translation in the chosen language. The button counts only the languages that exist. */
export function TranslationsCard({ translations }: Pick<Entry, 'translations'>): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { isStacked } = useTextScale();
  const requestedLanguage = useSetting('translationLanguage');
  const languages = LANGUAGES.filter((language) => translations[language] !== undefined);
  const shownLanguage = languages.includes(requestedLanguage) ? requestedLanguage : 'en';
  const joinTranslations = (language: Language) =>
    translations[language]?.join(LIST_SEPARATORS[language] ?? ', ') ?? '';
  const toggleLabel = isExpanded
    ? t('entry.translations.showFewer')
    : t('entry.translations.showAll', { total: languages.length });
  return (
    <RowGroup>
      <View style={isStacked ? styles.stackedSummary : styles.summary}>
        <View style={!isStacked && styles.translation}>
          <LocalizedContent
            content={{ text: joinTranslations(shownLanguage), language: shownLanguage }}
            requestedLanguage={requestedLanguage}
            size="large"
          />
        </View>
        {languages.length > 1 && (
          <Touchable
            label={toggleLabel}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={[styles.toggle, !isStacked && styles.toggleBeside]}
          >
            <Text size="caption" color="textMuted" style={styles.shrinkable}>
              {toggleLabel}
            </Text>
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              size={sizes.iconSmall}
              color="textMuted"
            />
          </Touchable>
        )}
      </View>
      {isExpanded && (
        <View style={styles.list}>
          {languages.map((language) => (
            <View key={language} accessible style={!isStacked && styles.languageRow}>
              <Text
                size="caption"
                color="textMuted"
                language={language}
                style={!isStacked && styles.languageName}
              >
                {LANGUAGE_NAMES[language]}
              </Text>
              <Text language={language} style={!isStacked && styles.languageText}>
                {joinTranslations(language)}
              </Text>
            </View>
          ))}
          {languages.length < LANGUAGES.length && (
            <Text size="caption" color="textMuted">
              {t('entry.translations.incomplete')}
            </Text>
          )}
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.lg,
    paddingEnd: spacing.md,
  },
  stackedSummary: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  translation: { flex: 1, paddingVertical: spacing.md },
  toggle: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  toggleBeside: { maxWidth: '45%' },
  shrinkable: { flexShrink: 1 },
  list: { gap: spacing.md, padding: spacing.lg },
  languageRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  languageName: { flex: 1 },
  languageText: { flex: 2 },
});
