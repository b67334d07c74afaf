import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoCategories } from '../../components/NoCategories';
import { OptionSheet } from '../../components/OptionSheet';
import { SearchField } from '../../components/SearchField';
import { useCategoryOptions } from '../../hooks/useCategoryOptions';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';

export function CategorySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const [query, setQuery] = useState('');
  return (
    <OptionSheet<string | null>
      title={t('quiz.sources.category')}
      searchField={
        <SearchField label={t('quiz.setup.searchCategories')} value={query} onChange={setQuery} />
      }
      emptyState={<NoCategories onClearQuery={() => setQuery('')} />}
      options={useCategoryOptions(query)}
      selectedId={useSetting('quizCategory')}
      onSelect={(quizCategory) => updateSettings({ quizSourceKind: 'category', quizCategory })}
      onClose={onClose}
    />
  );
}
