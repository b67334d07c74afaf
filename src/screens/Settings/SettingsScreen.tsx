import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen, ScrollContent } from '../../components/Screen';
import { TitleHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import type { ScreenProps } from '../../navigation/types';
import { THEME_PREFERENCES } from '../../theme';
import { AccountRow } from './AccountRow';
import { LanguageSection } from './LanguageSection';
import { ResetStatisticsRow } from './ResetStatisticsRow';
import { VoiceSection } from './VoiceSection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  return (
    <Screen header={<TitleHeader title={t('common.tabs.settings')} />}>
      <ScrollContent>
        <AccountRow />
        <LanguageSection />
        <Section title={t('settings.theme')}>
          <SegmentedControl
            label={t('settings.theme')}
            options={THEME_PREFERENCES.map((value) => ({
              value,
              label: t(`settings.themes.${value}`),
            }))}
            value={useSetting('theme')}
            onChange={(theme) => updateSettings({ theme })}
          />
        </Section>
        <VoiceSection />
        <Section title={t('settings.learning')}>
          <RowGroup>
            <ListRow
              icon="lightbulb"
              label={t('rules.title')}
              onPress={() => navigation.navigate('ArticleRules')}
            />
            <ListRow
              icon="table"
              label={t('settings.pronounOverview')}
              onPress={() => navigation.navigate('PronounOverview')}
            />
            <ListRow
              icon="chart-column"
              label={t('stats.title')}
              onPress={() => navigation.navigate('Stats')}
            />
            <ResetStatisticsRow />
          </RowGroup>
        </Section>
        <RowGroup>
          <ListRow
            icon="info"
            label={t('settings.about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
