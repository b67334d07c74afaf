import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../components/ToastProvider';
import { useServices } from '../services/ServicesContext';
import { useSetting } from './useSettings';

interface Speech {
  hasVoice: boolean;
  /** Without a German voice, shows how to add one. `rate` defaults to the voice speed setting. */
  speak(text: string, rate?: number): void;
}

export function useSpeech(): Speech {
  const { t } = useTranslation();
  const { speaker } = useServices();
  const showToast = useShowToast();
  const voiceRate = useSetting('voiceRate');
  const { data: hasVoice = true } = useQuery({
    queryKey: ['hasVoice'],
    queryFn: () => speaker.checkVoice(),
    staleTime: Infinity,
    refetchOnWindowFocus: 'always',
  });

  function showError(): void {
    showToast({ message: t('common.errors.speech') });
  }

  function speak(text: string, rate = voiceRate): void {
    if (hasVoice) {
      speaker.speak(text, rate).catch(showError);
      return;
    }
    showToast({
      message: t('common.noVoice.message'),
      action: speaker.installVoice && {
        label: t('common.noVoice.install'),
        onPress: () => void speaker.installVoice?.().catch(showError),
      },
    });
  }

  return { hasVoice, speak };
}
