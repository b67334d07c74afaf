import { foldText } from '@wortfarbe/dictionary';
import type { IconName } from '../components/Icon';
import type { Option } from '../components/OptionSheet';
import { useFormatters } from '../i18n/useFormatters';
import { useInterfaceLanguage } from '../i18n/useInterfaceLanguage';
import { useCategories } from './useCategories';

/** Returns the categories whose name contains `query`, in alphabetical order. */
export function useCategoryOptions(query: string): Option<string>[] {
  const { formatNumber } = useFormatters();
  const { data: categories = [] } = useCategories();
  const collator = new Intl.Collator(useInterfaceLanguage());
  return categories
    .filter(({ name }) => foldText(name.text).includes(foldText(query)))
    .sort((first, second) => collator.compare(first.name.text, second.name.text))
    .map(({ slug, name, icon, askableNounCount }) => ({
      id: slug,
      label: name.text,
      labelLanguage: name.language,
      icon: icon as IconName,
      value: formatNumber(askableNounCount),
    }));
}
