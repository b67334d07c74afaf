import { MAX_QUERY_LENGTH } from '@wortfarbe/dictionary';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import {
  createStyles,
  fontSizes,
  getFontStyle,
  radii,
  sizes,
  spacing,
  useTextScale,
  useTheme,
} from '../theme';
import { useDirection } from './DirectionView';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  accessory?: ReactNode;
}

export function SearchField({ label, value, onChange, accessory }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { fontScale, isStacked } = useTextScale();
  const fontSize = fontSizes.large * fontScale;
  const textAlign = useDirection() === 'rtl' ? 'right' : 'left';
  const inputRef = useRef<TextInput>(null);

  function clearQuery(): void {
    onChange('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.field}>
      {!isStacked && <Icon name="search" color="textMuted" />}
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        placeholder={isStacked ? t('search.placeholder') : label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.text}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        allowFontScaling={false}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="search"
        style={[styles.input, { fontSize, textAlign }]}
      />
      {value !== '' && (
        <IconButton
          icon="circle-x"
          iconSize={sizes.icon}
          color="textMuted"
          label={t('search.clearQuery')}
          onPress={clearQuery}
        />
      )}
      {accessory}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.md,
    paddingEnd: spacing.sm,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: {
    ...getFontStyle('sans', 'regular', 'en'),
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button,
    paddingHorizontal: spacing.sm,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
