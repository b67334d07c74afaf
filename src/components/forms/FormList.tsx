import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSpeech } from '../../hooks/useSpeech';
import { createStyles, fontSizes, opacities, sizes, spacing } from '../../theme';
import { RowGroup } from '../Card';
import { DirectionView } from '../DirectionView';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { FormVariants } from './FormVariants';
import { PlayableCell } from './PlayableCell';
import { estimateLabelWidth, useTableViewport } from './tableMetrics';
import type { CellSelection, FormCell, TableHeading } from './types';

export interface FormListRow extends TableHeading {
  cell: FormCell;
}

interface FormListProps {
  rows: FormListRow[];
  selection: CellSelection;
  hasGermanLabels?: boolean;
}

/** A one-column table of playable forms. A form that is too long moves below its label. */
export function FormList({ rows, selection, hasGermanLabels }: FormListProps): ReactElement {
  const styles = useStyles();
  const { hasVoice, speak } = useSpeech();
  const { fontScale } = useTableViewport();
  const labelWidth =
    Math.max(...rows.map((row) => estimateLabelWidth(row.label, fontScale))) + spacing.sm;
  return (
    <DirectionView direction="ltr">
      <RowGroup>
        {rows.map(({ label, fullLabel, cell }) => (
          <PlayableCell
            key={cell.id}
            cell={cell}
            heading={fullLabel}
            selection={selection}
            speak={speak}
            style={styles.row}
          >
            <View style={styles.texts}>
              <View style={[styles.label, { minWidth: labelWidth }]}>
                <Text
                  size="caption"
                  weight="medium"
                  color="textMuted"
                  language={hasGermanLabels ? 'de' : undefined}
                >
                  {label}
                </Text>
              </View>
              <View style={styles.forms}>
                <FormVariants variants={cell.variants} fontSize={fontSizes.large} />
              </View>
            </View>
            {cell.variants.length > 0 && (
              <View style={!hasVoice && styles.disabled}>
                <Icon
                  name={hasVoice ? 'volume-2' : 'volume-off'}
                  size={sizes.iconSmall}
                  color="textMuted"
                />
              </View>
            )}
          </PlayableCell>
        ))}
      </RowGroup>
    </DirectionView>
  );
}

const useStyles = createStyles(() => ({
  row: {
    minHeight: sizes.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  label: { alignItems: 'flex-start' },
  forms: { flexShrink: 1, maxWidth: '100%' },
  disabled: { opacity: opacities.disabled },
}));
