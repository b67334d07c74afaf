import type { LocalizedText } from '@wortfarbe/dictionary';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { LocalizedContent } from '../../components/LocalizedContent';
import { Text } from '../../components/Text';
import { useInterfaceLanguage } from '../../i18n/useInterfaceLanguage';
import { spacing } from '../../theme';

interface NoteRowProps {
  icon: IconName;
  title?: string;
  /** Dictionary content, or an interface string. */
  note: LocalizedText | string;
}

/** An explanation with an icon. Goes inside a card. */
export function NoteRow({ icon, title, note }: NoteRowProps): ReactElement {
  const language = useInterfaceLanguage();
  return (
    <View style={styles.row}>
      <Icon name={icon} color="accent" />
      <View style={styles.texts}>
        {title !== undefined && <Text weight="bold">{title}</Text>}
        <LocalizedContent
          content={typeof note === 'string' ? { text: note, language } : note}
          requestedLanguage={language}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  texts: { flex: 1, gap: spacing.xs },
});
