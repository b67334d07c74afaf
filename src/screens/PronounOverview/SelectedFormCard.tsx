import { useNavigation } from '@react-navigation/native';
import { markEntryForms } from '@wortfarbe/german-grammar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { RowGroup } from '../../components/Card';
import { CellExample } from '../../components/forms/CellExample';
import { ListRow } from '../../components/ListRow';
import { useEntry } from '../../hooks/useEntry';
import type { AppNavigation } from '../../navigation/types';
import type { SelectedForm } from './PersonTable';

/** Leaves the tables visible with large text. */
const MAX_HEIGHT_RATIO = 0.35;

/** The example of the selected form, and a link to its entry. */
export function SelectedFormCard({ entryId, formKey }: SelectedForm): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const { data: entry } = useEntry(entryId);
  const { height } = useWindowDimensions();
  const form = entry && markEntryForms(entry)[formKey]?.[0];
  const example = entry?.cellExamples[formKey];
  if (!form || !example) {
    return null;
  }
  return (
    <ScrollView style={{ maxHeight: height * MAX_HEIGHT_RATIO }}>
      <RowGroup>
        <CellExample formKey={formKey} form={form} example={example} />
        <ListRow
          label={t('entry.overview.openEntry', { word: entry.lemma })}
          onPress={() => navigation.push('Entry', { entryId, formKey })}
        />
      </RowGroup>
    </ScrollView>
  );
}
