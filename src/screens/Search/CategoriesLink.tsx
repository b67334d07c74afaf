import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import type { AppNavigation } from '../../navigation/types';

export function CategoriesLink(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  return (
    <Card>
      <ListRow
        icon="shapes"
        label={t('search.categories')}
        onPress={() => navigation.navigate('Categories')}
      />
    </Card>
  );
}
