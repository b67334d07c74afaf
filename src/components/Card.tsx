import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles, radii, sizes, spacing } from '../theme';

export function Card({
  isPadded,
  style,
  ...props
}: ViewProps & { isPadded?: boolean }): ReactElement {
  const styles = useStyles();
  return <View {...props} style={[styles.card, isPadded && styles.padded, style]} />;
}

function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A card with a divider between its children. */
export function RowGroup({ children, ...props }: ViewProps): ReactElement {
  return (
    <Card {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

interface CardSliceProps extends ViewProps {
  index: number;
  rowCount: number;
}

/** One row of a virtualised list, drawn so that all rows together look like a RowGroup. */
export function CardSlice({ index, rowCount, ...props }: CardSliceProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      {...props}
      style={[
        styles.slice,
        index === 0 && styles.firstSlice,
        index === rowCount - 1 && styles.lastSlice,
      ]}
    />
  );
}

const useStyles = createStyles((colors) => {
  const surface = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: sizes.border,
    overflow: 'hidden',
  } as const;
  return {
    card: { ...surface, borderRadius: radii.card },
    padded: { padding: spacing.lg, gap: spacing.sm },
    divider: { height: sizes.border, backgroundColor: colors.border },
    slice: { ...surface, borderTopWidth: 0 },
    firstSlice: {
      borderTopWidth: sizes.border,
      borderTopStartRadius: radii.card,
      borderTopEndRadius: radii.card,
    },
    lastSlice: { borderBottomStartRadius: radii.card, borderBottomEndRadius: radii.card },
  };
});
