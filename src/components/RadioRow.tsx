import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, radii, sizes } from '../theme';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

export function RadioRow({
  isSelected,
  ...props
}: ListRowProps & { isSelected: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      {...props}
      role="radio"
      aria-checked={isSelected}
      accessory={
        <View style={[styles.radio, isSelected && styles.selected]}>
          {isSelected && <Icon name="check" size={sizes.iconSmall} color="background" />}
        </View>
      }
    />
  );
}

const useStyles = createStyles((colors) => ({
  radio: {
    width: sizes.iconLarge,
    height: sizes.iconLarge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.outline,
  },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
}));
