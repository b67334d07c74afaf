import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { DirectionView } from '../../components/DirectionView';
import { Text } from '../../components/Text';
import { sizes, spacing, useTheme } from '../../theme';
import { extractDigits } from '../../utils/extractDigits';
import { useFieldStyles } from './useFieldStyles';

export const CODE_LENGTH = 6;

/** iOS delivers no touch, and so no paste menu, to a view whose opacity is 0.01 or less. */
const INVISIBLE_OPACITY = 0.02;

interface CodeFieldProps {
  label: string;
  value: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** Six cells under one invisible input, which receives typing, paste and autofill. */
export function CodeField({ label, value, isInvalid, onChange }: CodeFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const { isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function changeText(text: string): void {
    const digits = extractDigits(text);
    // A whole code that is pasted behind typed digits replaces them.
    const isPasted = digits.startsWith(value) && digits.length >= value.length + CODE_LENGTH;
    onChange((isPasted ? digits.slice(value.length) : digits).slice(0, CODE_LENGTH));
  }

  return (
    <DirectionView direction="ltr" style={styles.container}>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              fieldStyles.field,
              styles.cell,
              isInvalid && fieldStyles.invalid,
              isFocused && index === value.length && fieldStyles.focused,
            ]}
          >
            <Text size="heading" weight="bold" language="en">
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        caretHidden
        keyboardAppearance={isDark ? 'dark' : 'light'}
        style={[StyleSheet.absoluteFill, fieldStyles.withoutOutline, styles.input]}
      />
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: sizes.dialogWidth },
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: sizes.button + spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  input: { opacity: INVISIBLE_OPACITY, color: 'transparent' },
});
