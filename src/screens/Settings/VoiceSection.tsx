import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { useSpeech } from '../../hooks/useSpeech';
import { useFormatters } from '../../i18n/useFormatters';

const VOICE_RATES = [0.5, 0.75, 1, 1.25, 1.5];
const SAMPLE_TEXT = 'der Apfel, die Birne, das Brot';

export function VoiceSection(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { hasVoice, speak } = useSpeech();
  const updateSettings = useUpdateSettings();

  function selectRate(voiceRate: number): void {
    updateSettings({ voiceRate });
    speak(SAMPLE_TEXT, voiceRate);
  }

  return (
    <Section title={t('settings.voiceSpeed')}>
      <SegmentedControl
        label={t('settings.voiceSpeed')}
        options={VOICE_RATES.map((value) => ({ value, label: `${formatNumber(value)}×` }))}
        value={useSetting('voiceRate')}
        onChange={selectRate}
      />
      {!hasVoice && <Notice icon="volume-off" text={t('common.noVoice.message')} />}
    </Section>
  );
}
