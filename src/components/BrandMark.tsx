import { GENDERS } from '@wortfarbe/german-grammar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { ArticleBadge } from './Badge';
import { DirectionView } from './DirectionView';

/** der, die and das in their colours. */
export function BrandMark(): ReactElement {
  return (
    <DirectionView direction="ltr" aria-hidden style={styles.row}>
      {GENDERS.map((gender) => (
        <ArticleBadge key={gender} gender={gender} />
      ))}
    </DirectionView>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.sm } });
