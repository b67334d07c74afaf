import { CEFR_LEVELS, WORD_TYPES, type SearchFilters } from '@wortfarbe/dictionary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { GenderChips } from '../../components/GenderChips';
import { useCapitalize } from '../../hooks/useCapitalize';
import { spacing } from '../../theme';
import { MenuChip } from './MenuChip';

interface FilterBarProps {
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
}

export function FilterBar({ filters, onChange }: FilterBarProps): ReactElement {
  const { t } = useTranslation();
  const capitalize = useCapitalize();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.bar}
    >
      <GenderChips
        selectedGender={filters.gender}
        onChange={(gender) => onChange({ ...filters, gender })}
      />
      <MenuChip
        label={t('search.type')}
        title={t('search.wordType')}
        allLabel={t('search.allTypes')}
        options={WORD_TYPES.map((id) => ({ id, label: capitalize(t(`common.wordTypes.${id}`)) }))}
        selectedId={filters.wordType}
        onChange={(wordType) => onChange({ ...filters, wordType })}
      />
      <MenuChip
        label={t('search.level')}
        title={t('search.level')}
        allLabel={t('search.allLevels')}
        options={CEFR_LEVELS.map((id) => ({ id, label: id }))}
        selectedId={filters.cefr}
        onChange={(cefr) => onChange({ ...filters, cefr })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
