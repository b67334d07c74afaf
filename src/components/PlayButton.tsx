import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSpeech } from '../hooks/useSpeech';
import { opacities } from '../theme';
import { IconButton } from './IconButton';

/** Without a German voice it is greyed out, and a tap explains how to add one. */
export function PlayButton({
  text,
  hasBackground = true,
}: {
  text: string;
  hasBackground?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { hasVoice, speak } = useSpeech();
  return (
    <IconButton
      icon={hasVoice ? 'volume-2' : 'volume-off'}
      label={t('common.play', { word: text })}
      accessibilityHint={hasVoice ? undefined : t('common.noVoice.message')}
      hasBackground={hasBackground}
      color={hasBackground ? 'text' : 'textMuted'}
      style={!hasVoice && { opacity: opacities.disabled }}
      onPress={() => speak(text)}
    />
  );
}
