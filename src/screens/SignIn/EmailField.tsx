import { useState, type ReactElement } from 'react';
import { TextInput } from 'react-native';
import { DirectionView } from '../../components/DirectionView';
import {
  createStyles,
  fontSizes,
  getFontStyle,
  MAX_FONT_SCALE,
  spacing,
  useTheme,
} from '../../theme';
import { useFieldStyles } from './useFieldStyles';

const MAX_ADDRESS_LENGTH = 254;

interface EmailFieldProps {
  label: string;
  value: string;
  isInvalid: boolean;
  onChange: (value: string) => void;
  onSubmit: () => void;
}

export function EmailField({
  label,
  value,
  isInvalid,
  onChange,
  onSubmit,
}: EmailFieldProps): ReactElement {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <DirectionView direction="ltr">
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        submitBehavior="submit"
        maxLength={MAX_ADDRESS_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholder="name@example.com"
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.text}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        style={[
          fieldStyles.field,
          fieldStyles.withoutOutline,
          styles.input,
          isFocused && fieldStyles.focused,
          isInvalid && fieldStyles.invalid,
        ]}
      />
    </DirectionView>
  );
}

const useStyles = createStyles((colors) => ({
  input: {
    ...getFontStyle('sans', 'regular', 'en'),
    paddingHorizontal: spacing.lg,
    fontSize: fontSizes.large,
    color: colors.text,
  },
}));
