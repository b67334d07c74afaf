import type { Language, LocalizedText } from '@wortfarbe/dictionary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, spacing } from '../theme';
import { RichText, type RichTextProps } from './RichText';
import { Text } from './Text';

interface LocalizedContentProps extends Omit<RichTextProps, 'text'> {
  content: LocalizedText;
  /** The language that was asked for. Content in another one gets the "EN" mark. */
  requestedLanguage: Language;
}

/** A translation, note or name from the dictionary. */
export function LocalizedContent({
  content,
  requestedLanguage,
  style,
  ...props
}: LocalizedContentProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, props.isCentered && styles.centered]}>
      <RichText
        {...props}
        text={content.text}
        language={content.language}
        style={[styles.text, style]}
      />
      {content.language !== requestedLanguage && <EnglishMark />}
    </View>
  );
}

export function EnglishMark(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={t('common.englishFallback')} style={styles.mark}>
      <Text size="micro" weight="medium" color="textMuted" language="en">
        EN
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, flexShrink: 1 },
  centered: { justifyContent: 'center' },
  text: { flexShrink: 1, minWidth: 0 },
  mark: {
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    backgroundColor: colors.surfaceVariant,
  },
}));
