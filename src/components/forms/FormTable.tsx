import { useRef, useState, type ReactElement } from 'react';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { useSpeech } from '../../hooks/useSpeech';
import { createStyles, sizes, spacing } from '../../theme';
import { Card } from '../Card';
import { DirectionView } from '../DirectionView';
import { Text } from '../Text';
import type { EndingColor } from './renderFormSpans';
import { FormVariants } from './FormVariants';
import { PlayableCell } from './PlayableCell';
import { SidewaysScroll } from './SidewaysScroll';
import {
  findFittingDensity,
  getRowHeight,
  ROW_LABEL_PADDING,
  SCROLLING_DENSITY,
  useTableViewport,
  type TableContent,
} from './tableMetrics';
import type { CellSelection } from './types';

interface FormTableProps extends TableContent {
  selection: CellSelection;
  endingColor?: EndingColor;
}

/** A left-to-right table of playable forms. If too wide, it scrolls with the row labels fixed. */
export function FormTable({ columns, rows, selection, endingColor }: FormTableProps): ReactElement {
  const styles = useStyles();
  const { speak } = useSpeech();
  const viewport = useTableViewport();
  const scrollRef = useRef<ScrollView>(null);
  const [initialColumnIndex] = useState(() =>
    Math.max(...rows.map((row) => row.cells.findIndex((cell) => cell.id === selection.selectedId))),
  );
  const { fontSize, cellPadding } =
    findFittingDensity({ columns, rows }, viewport) ?? SCROLLING_DENSITY;
  const headerHeight = sizes.chip * viewport.fontScale;
  const rowStyles = rows.map((row) => [
    styles.cell,
    {
      paddingStart: cellPadding,
      paddingEnd: cellPadding,
      height: getRowHeight(row, fontSize, viewport.fontScale),
    },
  ]);

  function scrollToColumn(event: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({ x: event.nativeEvent.layout.x - spacing.xl, animated: false });
  }

  return (
    <Card>
      <DirectionView direction="ltr" style={styles.table}>
        <View aria-hidden style={{ paddingTop: headerHeight }}>
          {rows.map((row, rowIndex) => (
            <View key={row.fullLabel} style={[rowStyles[rowIndex], styles.rowLabel]}>
              <Text size="caption" weight="medium" color={row.color ?? 'textMuted'}>
                {row.label}
              </Text>
            </View>
          ))}
        </View>
        <SidewaysScroll ref={scrollRef} headerHeight={headerHeight}>
          {columns.map((column, columnIndex) => (
            <View
              key={column.fullLabel}
              style={styles.column}
              onLayout={columnIndex === initialColumnIndex ? scrollToColumn : undefined}
            >
              <View
                aria-hidden
                style={[
                  styles.columnLabel,
                  { paddingStart: cellPadding, paddingEnd: cellPadding, height: headerHeight },
                ]}
              >
                <Text size="caption" weight="medium" color={column.color ?? 'textMuted'}>
                  {column.label}
                </Text>
              </View>
              {rows.map((row, rowIndex) => {
                const cell = row.cells[columnIndex];
                return (
                  cell && (
                    <PlayableCell
                      key={row.fullLabel}
                      cell={cell}
                      heading={`${row.fullLabel}, ${column.fullLabel}`}
                      selection={selection}
                      speak={speak}
                      style={rowStyles[rowIndex]}
                    >
                      <FormVariants
                        variants={cell.variants}
                        fontSize={fontSize * viewport.fontScale}
                        endingColor={endingColor}
                      />
                    </PlayableCell>
                  )
                );
              })}
            </View>
          ))}
        </SidewaysScroll>
      </DirectionView>
    </Card>
  );
}

const useStyles = createStyles((colors) => {
  const cell = {
    alignItems: 'flex-start',
    justifyContent: 'center',
  } as const;
  return {
    table: { flexDirection: 'row' },
    column: { flexGrow: 1, minWidth: sizes.touchTarget },
    columnLabel: cell,
    cell: { ...cell, borderTopWidth: sizes.border, borderColor: colors.border },
    rowLabel: { paddingStart: ROW_LABEL_PADDING },
  };
});
