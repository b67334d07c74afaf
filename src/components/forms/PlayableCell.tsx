import { joinSegments } from '@wortfarbe/german-grammar';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../theme';
import { Touchable } from '../Touchable';
import type { CellSelection, FormCell } from './types';

interface PlayableCellProps {
  cell: FormCell;
  /** The cell's row and column, announced before its forms. */
  heading: string;
  selection: CellSelection;
  speak: (text: string) => void;
  style: StyleProp<ViewStyle>;
}

/** A table cell that is selected and spoken on a tap. A missing form cannot be tapped. */
export function PlayableCell({
  cell,
  heading,
  selection,
  speak,
  style,
  children,
}: PropsWithChildren<PlayableCellProps>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  if (cell.variants.length === 0) {
    return (
      <View accessible role="img" aria-label={`${heading}: ${t('grammar.noForm')}`} style={style}>
        {children}
      </View>
    );
  }
  const text = cell.variants.map(joinSegments).join(', ');
  const isSelected = cell.id === selection.selectedId;

  function playCell(): void {
    selection.onSelect(cell.id);
    speak(text);
  }

  return (
    <Touchable
      label={`${heading}: ${text}`}
      aria-selected={isSelected}
      onPress={playCell}
      style={[style, isSelected && styles.selected]}
      pressedStyle={styles.pressed}
    >
      {children}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  selected: { backgroundColor: colors.surfaceVariant },
  pressed: { backgroundColor: colors.border },
}));
