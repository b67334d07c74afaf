import { joinSegments } from '@wortfarbe/german-grammar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSpeech } from '../../hooks/useSpeech';
import { createStyles, fontSizes, opacities, sizes, spacing } from '../../theme';
import { fitFontSize } from '../../utils/textWidth';
import { RowGroup } from '../Card';
import { DirectionView } from '../DirectionView';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useAddLineBreaks } from '../useLineBreaks';
import { FormVariants } from './FormVariants';
import { PlayableCell } from './PlayableCell';
import { estimateFormsWidth, estimateLabelWidth, useTableViewport } from './tableMetrics';
import type { CellSelection, FormCell, TableHeading } from './types';

/** A row's padding, gaps and speaker icon. */
const STACKED_ROW_FIXED_WIDTH = 2 * spacing.md + spacing.xs + sizes.iconSmall;
const ROW_FIXED_WIDTH = STACKED_ROW_FIXED_WIDTH + spacing.md;

interface FormListRow extends TableHeading {
  cell: FormCell;
}

interface FormListProps {
  rows: FormListRow[];
  selection: CellSelection;
  hasGermanLabels?: boolean;
}

/** A one-column table of playable forms. If a form is too long, all move below their labels. */
export function FormList({ rows, selection, hasGermanLabels }: FormListProps): ReactElement {
  const styles = useStyles();
  const { hasVoice, speak } = useSpeech();
  const { width, fontScale } = useTableViewport();
  const addLineBreaks = useAddLineBreaks('de');
  const labelWidth =
    Math.max(...rows.map((row) => estimateLabelWidth(row.label, fontScale))) + spacing.sm;
  const forms = rows.flatMap(({ cell }) => cell.variants);
  const isStacked =
    labelWidth + ROW_FIXED_WIDTH + estimateFormsWidth(forms, fontSizes.large, fontScale) > width;
  const fontSize = fitFontSize({
    text: forms.map(joinSegments).map(addLineBreaks).join(' '),
    typeface: 'serif',
    availableWidth: width - STACKED_ROW_FIXED_WIDTH,
    minSize: fontSizes.caption,
    maxSize: fontSizes.large * fontScale,
  });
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
            <View style={isStacked ? styles.stackedTexts : styles.texts}>
              <View style={[styles.label, !isStacked && { minWidth: labelWidth }]}>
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
                <FormVariants variants={cell.variants} fontSize={fontSize} />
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
  texts: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedTexts: { flex: 1 },
  label: { alignItems: 'flex-start' },
  forms: { flexShrink: 1 },
  disabled: { opacity: opacities.disabled },
}));
