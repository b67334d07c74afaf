import { useState, type ReactElement } from 'react';
import { TextInput } from 'react-native';
import { DirectionView } from '../../components/DirectionView';
import {
  createStyles,
  fontSizes,
  getFontStyle,
  spacing,
  useTextScale,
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
  const fontSize = fontSizes.large * useTextScale().fontScale;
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
        allowFontScaling={false}
        placeholder="name@example.com"
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.text}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        style={[
          fieldStyles.field,
          fieldStyles.withoutOutline,
          styles.input,
          { fontSize },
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
    color: colors.text,
  },
}));
