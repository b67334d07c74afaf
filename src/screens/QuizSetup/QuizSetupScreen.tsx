import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Screen, ScrollContent } from '../../components/Screen';
import { TitleHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { useFormatters } from '../../i18n/useFormatters';
import type { ScreenProps } from '../../navigation/types';
import { QUIZ_LENGTHS } from '../../quiz/types';
import { sizes, useTextScale } from '../../theme';
import { ResumeCard } from './ResumeCard';
import { ReviewCard } from './ReviewCard';
import { SourceList } from './SourceList';
import { SourceNotice, StartButton } from './StartControls';

export function QuizSetupScreen({ navigation }: ScreenProps<'QuizSetup'>): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const updateSettings = useUpdateSettings();
  // With large text, a fixed notice would cover the sources.
  const { isStacked } = useTextScale();
  const statsButton = (
    <IconButton
      icon="chart-column"
      iconSize={sizes.icon}
      hasBackground
      label={t('stats.title')}
      onPress={() => navigation.navigate('Stats')}
    />
  );
  return (
    <Screen
      header={<TitleHeader title={t('common.tabs.quiz')} action={statsButton} />}
      footer={
        <>
          {!isStacked && <SourceNotice />}
          <StartButton />
        </>
      }
    >
      <ScrollContent>
        <ResumeCard />
        <ReviewCard />
        <Section title={t('quiz.setup.source')}>
          {isStacked && <SourceNotice />}
          <SourceList />
        </Section>
        <Section title={t('quiz.setup.length')}>
          <SegmentedControl
            label={t('quiz.setup.length')}
            options={QUIZ_LENGTHS.map((value) => ({ value, label: formatNumber(value) }))}
            value={useSetting('quizLength')}
            onChange={(quizLength) => updateSettings({ quizLength })}
          />
        </Section>
        <RowGroup>
          <SwitchRow
            icon="volume-2"
            label={t('quiz.setup.autoplay')}
            isOn={useSetting('isAutoplayOn')}
            onChange={(isAutoplayOn) => updateSettings({ isAutoplayOn })}
          />
          <SwitchRow
            icon="pause"
            label={t('quiz.setup.waitAfterMistake')}
            isOn={useSetting('waitsAfterMistake')}
            onChange={(waitsAfterMistake) => updateSettings({ waitsAfterMistake })}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
