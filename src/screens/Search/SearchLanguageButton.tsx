import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { LanguageSheet } from '../../components/LanguageSheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { createStyles, radii, sizes, spacing, useTextScale } from '../../theme';

/** On a narrow screen it shrinks to the language code, to leave room for the query. */
export function SearchLanguageButton({ hasQuery }: { hasQuery: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useSetting('searchLanguage');
  const updateSettings = useUpdateSettings();
  const { isNarrow, isStacked } = useTextScale();
  const isAbbreviated = isStacked || (isNarrow && hasQuery);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        label={t('search.languageButton', { language: LANGUAGE_NAMES[language] })}
        onPress={() => setIsOpen(true)}
        style={styles.target}
      >
        <View style={styles.button}>
          <Text weight="medium" language={isAbbreviated ? 'en' : language}>
            {isAbbreviated ? language.toUpperCase() : LANGUAGE_NAMES[language]}
          </Text>
          <Icon name="chevron-down" size={sizes.iconSmall} />
        </View>
      </Touchable>
      {isOpen && (
        <LanguageSheet
          title={t('search.language')}
          selectedId={language}
          onSelect={(searchLanguage) => updateSettings({ searchLanguage })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  button: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingStart: spacing.md,
    paddingEnd: spacing.sm,
    borderRadius: radii.badge,
    backgroundColor: colors.surfaceVariant,
  },
}));
