import type { ReactElement } from 'react';
import { createStyles, radii, sizes } from '../theme';
import { Icon, type IconName } from './Icon';
import type { TextColor } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  color?: TextColor;
  iconSize?: number;
  hasBackground?: boolean;
}

export function IconButton({
  icon,
  color,
  iconSize = sizes.iconLarge,
  hasBackground,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.button, hasBackground && styles.filled, style]}>
      <Icon name={icon} color={color} size={iconSize} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  filled: { backgroundColor: colors.surfaceVariant },
}));
