import { useNavigation } from '@react-navigation/native';
import type { Entry } from '@wortfarbe/dictionary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../../components/Chip';
import type { IconName } from '../../../components/Icon';
import type { AppNavigation } from '../../../navigation/types';

export function CategoryChips({ categories }: Pick<Entry, 'categories'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  return (
    <ChipGroup role="group" aria-label={t('entry.noun.categories')}>
      {categories.map(({ slug, icon, name }) => (
        <Chip
          key={slug}
          label={name.text}
          icon={icon as IconName}
          textProps={{ language: name.language }}
          onPress={() => navigation.push('Category', { slug })}
        />
      ))}
    </ChipGroup>
  );
}
