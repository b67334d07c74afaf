import { createStyles, radii, sizes } from '../../theme';

/** The outline of an input, which keeps its width so that focus shifts nothing. */
export const useFieldStyles = createStyles((colors) => ({
  field: {
    minHeight: sizes.button,
    borderRadius: radii.button,
    borderWidth: sizes.strongBorder,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.accent },
  withoutOutline: { outlineWidth: 0, outlineStyle: 'solid' },
}));
