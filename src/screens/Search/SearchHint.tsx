import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from '../../components/BrandMark';
import { Chip } from '../../components/Chip';
import { LanguageSheet } from '../../components/LanguageSheet';
import { StateView } from '../../components/StateView';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { spacing } from '../../theme';

/** A lemma, a noun form and a verb form. */
const EXAMPLE_QUERIES = ['Apfel', 'Häusern', 'ging'];

export function SearchHint({
  onSuggestQuery,
}: {
  onSuggestQuery: (query: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const language = useSetting('translationLanguage');
  const updateSettings = useUpdateSettings();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <StateView
      icon={<BrandMark />}
      title={t('search.hintTitle')}
      message={t('search.hintMessage')}
      action={{
        variant: 'secondary',
        icon: 'languages',
        label: t('search.translationsIn', { language: LANGUAGE_NAMES[language] }),
        onPress: () => setIsPickerOpen(true),
      }}
    >
      <View style={styles.examples}>
        {EXAMPLE_QUERIES.map((query) => (
          <Chip
            key={query}
            label={query}
            textProps={{ language: 'de', typeface: 'serif', weight: 'regular' }}
            onPress={() => onSuggestQuery(query)}
          />
        ))}
      </View>
      {isPickerOpen && (
        <LanguageSheet
          title={t('settings.translationLanguage')}
          selectedId={language}
          onSelect={(translationLanguage) => updateSettings({ translationLanguage })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </StateView>
  );
}

const styles = StyleSheet.create({
  examples: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
