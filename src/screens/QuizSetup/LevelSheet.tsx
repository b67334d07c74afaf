import { CEFR_LEVELS, countAskableNouns } from '@wortfarbe/dictionary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../components/OptionSheet';
import { useDictionaryQuery } from '../../hooks/useDictionaryQuery';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';

export function LevelSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const { data: nounCounts } = useDictionaryQuery(['levelCounts'], (dictionary) =>
    Promise.all(CEFR_LEVELS.map((cefr) => countAskableNouns(dictionary, { kind: 'cefr', cefr }))),
  );
  return (
    <OptionSheet
      title={t('quiz.sources.cefr')}
      options={CEFR_LEVELS.map((id, index) => ({
        id,
        label: id,
        value: nounCounts && t('common.nounCount', { count: nounCounts[index] ?? 0 }),
      }))}
      selectedId={useSetting('quizLevel')}
      onSelect={(quizLevel) => updateSettings({ quizSourceKind: 'cefr', quizLevel })}
      onClose={onClose}
    />
  );
}
