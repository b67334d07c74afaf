import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { RadioRow } from '../../components/RadioRow';
import { useCategories } from '../../hooks/useCategories';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { useFormatters } from '../../i18n/useFormatters';
import { SETUP_SOURCE_KINDS, type SetupSourceKind } from '../../quiz/types';
import { CategorySheet } from './CategorySheet';
import { LevelSheet } from './LevelSheet';
import { useSourceCount } from './useSetupSource';

const ICONS: Record<SetupSourceKind, IconName> = {
  all: 'library',
  cefr: 'signal',
  category: 'shapes',
  favourites: 'star',
  recent: 'history',
};

function useSourceCountText(kind: 'all' | 'favourites' | 'recent'): string | undefined {
  const { formatNumber } = useFormatters();
  const nounCount = useSourceCount({ kind });
  return nounCount === undefined ? undefined : formatNumber(nounCount);
}

export function SourceList(): ReactElement {
  const { t } = useTranslation();
  const selectedKind = useSetting('quizSourceKind');
  const categorySlug = useSetting('quizCategory');
  const updateSettings = useUpdateSettings();
  const [openSheet, setOpenSheet] = useState<'cefr' | 'category' | null>(null);
  const values: Record<SetupSourceKind, string | undefined> = {
    all: useSourceCountText('all'),
    cefr: useSetting('quizLevel'),
    category: useCategories().data?.find(({ slug }) => slug === categorySlug)?.name.text,
    favourites: useSourceCountText('favourites'),
    recent: useSourceCountText('recent'),
  };

  function selectSource(kind: SetupSourceKind): void {
    if (kind === 'cefr' || kind === 'category') {
      setOpenSheet(kind);
    } else {
      updateSettings({ quizSourceKind: kind });
    }
  }

  return (
    <>
      <RowGroup role="radiogroup" aria-label={t('quiz.setup.source')}>
        {SETUP_SOURCE_KINDS.map((kind) => (
          <RadioRow
            key={kind}
            icon={ICONS[kind]}
            label={t(`quiz.sources.${kind}`)}
            value={values[kind]}
            isSelected={kind === selectedKind}
            onPress={() => selectSource(kind)}
          />
        ))}
      </RowGroup>
      {openSheet === 'cefr' && <LevelSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'category' && <CategorySheet onClose={() => setOpenSheet(null)} />}
    </>
  );
}
