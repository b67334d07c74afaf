import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen, ScrollContent } from '../../components/Screen';
import { TitleHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { useStartQuiz } from '../../hooks/useStartQuiz';
import { useFormatters } from '../../i18n/useFormatters';
import type { ScreenProps } from '../../navigation/types';
import { MIN_SOURCE_NOUN_COUNT, QUIZ_LENGTHS } from '../../quiz/types';
import { sizes } from '../../theme';
import { ResumeCard } from './ResumeCard';
import { ReviewCard } from './ReviewCard';
import { SourceList } from './SourceList';
import { useSetupSource, useSourceCount } from './useSetupSource';

function StartFooter(): ReactElement {
  const { t } = useTranslation();
  const source = useSetupSource();
  const length = useSetting('quizLength');
  const nounCount = useSourceCount(source) ?? length;
  const startQuiz = useStartQuiz();
  const hasTooFewNouns = nounCount < MIN_SOURCE_NOUN_COUNT;
  return (
    <>
      {hasTooFewNouns && (
        <Notice
          isWarning
          text={t('quiz.setup.tooFew', { minimum: MIN_SOURCE_NOUN_COUNT, available: nounCount })}
        />
      )}
      {!hasTooFewNouns && nounCount < length && (
        <Notice text={t('quiz.setup.shorter', { available: nounCount })} />
      )}
      <Button
        label={t('quiz.setup.start')}
        isDisabled={hasTooFewNouns}
        onPress={() => startQuiz({ source, length })}
      />
    </>
  );
}

export function QuizSetupScreen({ navigation }: ScreenProps<'QuizSetup'>): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const updateSettings = useUpdateSettings();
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
      footer={<StartFooter />}
    >
      <ScrollContent>
        <ResumeCard />
        <ReviewCard />
        <Section title={t('quiz.setup.source')}>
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
