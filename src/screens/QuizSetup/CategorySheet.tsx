import { foldText } from '@wortfarbe/dictionary';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { OptionSheet } from '../../components/OptionSheet';
import { SearchField } from '../../components/SearchField';
import { LoadingView, StateView } from '../../components/StateView';
import { useCategories } from '../../hooks/useCategories';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { useFormatters } from '../../i18n/useFormatters';
import { useInterfaceLanguage } from '../../i18n/useInterfaceLanguage';

export function CategorySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const updateSettings = useUpdateSettings();
  const { data: categories = [], isPending } = useCategories();
  const [query, setQuery] = useState('');
  const collator = new Intl.Collator(useInterfaceLanguage());
  const options = categories
    .filter(({ name }) => foldText(name.text).includes(foldText(query)))
    .sort((first, second) => collator.compare(first.name.text, second.name.text))
    .map(({ slug, name, icon, askableNounCount }) => ({
      id: slug,
      label: name.text,
      labelLanguage: name.language,
      icon: icon as IconName,
      value: formatNumber(askableNounCount),
    }));
  return (
    <OptionSheet<string | null>
      title={t('quiz.sources.category')}
      searchField={
        <SearchField label={t('quiz.setup.searchCategories')} value={query} onChange={setQuery} />
      }
      emptyState={
        isPending ? (
          <LoadingView />
        ) : (
          <StateView
            icon="search-x"
            title={t('quiz.setup.noCategoryTitle')}
            message={t('quiz.setup.noCategoryMessage')}
            action={{
              variant: 'secondary',
              label: t('search.clearQuery'),
              onPress: () => setQuery(''),
            }}
          />
        )
      }
      options={options}
      selectedId={useSetting('quizCategory')}
      onSelect={(quizCategory) => updateSettings({ quizSourceKind: 'category', quizCategory })}
      onClose={onClose}
    />
  );
}
