import type { Language } from '@wortfarbe/dictionary';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { RowGroup } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { LanguageSheet } from '../../components/LanguageSheet';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { saveSettings } from '../../database/settings';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useDisplayLanguages, useUpdateSettings } from '../../hooks/useSettings';
import { useUserMutation } from '../../hooks/useUserData';
import { getDirection, LANGUAGE_NAMES } from '../../i18n/languages';
import { useServices } from '../../services/ServicesContext';
import { useAppStore } from '../../store/hooks';
import { changeInterfaceLanguage } from './changeInterfaceLanguage';

/** iOS drops a Modal that is presented while another one is still being dismissed. */
const SHEET_DISMISSAL_MS = Platform.OS === 'ios' ? 500 : 0;

function RestartDialog({
  language,
  onCancel,
}: {
  language: Language;
  onCancel: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const { layoutDirection } = useServices();
  // As a mutation it runs after every pending write, and a failed save prevents the restart.
  const {
    mutate: restart,
    isPending,
    isSuccess,
  } = useUserMutation(async ({ scope }) => {
    const { settings } = store.getState();
    await saveSettings(scope.database, {
      ...settings,
      ...changeInterfaceLanguage(settings, language),
    });
    layoutDirection.setRtl(getDirection(language) === 'rtl');
    layoutDirection.restartApp();
  });
  return (
    <ConfirmDialog
      title={t('settings.restart.title')}
      message={t('settings.restart.message')}
      confirm={{
        label: t('settings.restart.confirm'),
        isBusy: isPending || isSuccess,
        onPress: () => restart(undefined, { onError: onCancel }),
      }}
      onCancel={onCancel}
    />
  );
}

export function LanguageSection(): ReactElement {
  const { t } = useTranslation();
  const languages = useDisplayLanguages();
  const updateSettings = useUpdateSettings();
  const [openSetting, setOpenSetting] = useState<keyof typeof languages | null>(null);
  const [restartLanguage, setRestartLanguage] = useState<Language | null>(null);
  const isSheetDismissed = useDebouncedValue(restartLanguage, SHEET_DISMISSAL_MS) !== null;

  function selectLanguage(setting: keyof typeof languages, language: Language): void {
    if (setting === 'translationLanguage') {
      updateSettings({ translationLanguage: language });
    } else if (getDirection(language) === getDirection(languages.interfaceLanguage)) {
      updateSettings(changeInterfaceLanguage(languages, language));
    } else {
      setRestartLanguage(language);
    }
  }

  return (
    <Section title={t('settings.languages')}>
      <RowGroup>
        <ListRow
          icon="globe"
          label={t('settings.interfaceLanguage')}
          value={LANGUAGE_NAMES[languages.interfaceLanguage]}
          onPress={() => setOpenSetting('interfaceLanguage')}
        />
        <ListRow
          icon="languages"
          label={t('settings.translationLanguage')}
          value={LANGUAGE_NAMES[languages.translationLanguage]}
          onPress={() => setOpenSetting('translationLanguage')}
        />
      </RowGroup>
      {openSetting && (
        <LanguageSheet
          title={t(`settings.${openSetting}`)}
          selectedId={languages[openSetting]}
          onSelect={(language) => selectLanguage(openSetting, language)}
          onClose={() => setOpenSetting(null)}
        />
      )}
      {restartLanguage && isSheetDismissed && (
        <RestartDialog language={restartLanguage} onCancel={() => setRestartLanguage(null)} />
      )}
    </Section>
  );
}
