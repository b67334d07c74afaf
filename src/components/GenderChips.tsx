import { ARTICLE_BY_GENDER, GENDERS, type Gender } from '@wortfarbe/german-grammar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing, useTheme } from '../theme';
import { Chip } from './Chip';
import { DirectionView } from './DirectionView';

interface GenderChipsProps {
  selectedGender: Gender | undefined;
  onChange: (gender: Gender | undefined) => void;
}

/** der, die and das as a filter. A tap on the selected chip clears it. */
export function GenderChips({ selectedGender, onChange }: GenderChipsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <DirectionView direction="ltr" style={styles.row}>
      {GENDERS.map((gender) => {
        const isSelected = gender === selectedGender;
        const article = ARTICLE_BY_GENDER[gender];
        return (
          <Chip
            key={gender}
            role="checkbox"
            aria-checked={isSelected}
            label={t('search.articleFilter', { article })}
            isSelected={isSelected}
            selectedFill={colors.genderFill[gender]}
            textProps={{
              children: article,
              language: 'de',
              color: isSelected ? 'onGenderFill' : gender,
            }}
            onPress={() => onChange(isSelected ? undefined : gender)}
          />
        );
      })}
    </DirectionView>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.sm } });
