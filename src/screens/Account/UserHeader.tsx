import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProviderLogo } from '../../components/ProviderLogo';
import { Text } from '../../components/Text';
import type { User } from '../../database/account';
import { createStyles, radii, sizes, spacing } from '../../theme';

export function UserHeader({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.avatar}>
        <ProviderLogo method={user.method} size={sizes.iconHuge} color="background" />
      </View>
      {user.email !== null && (
        <Text
          size="lemma"
          typeface="serif"
          weight="medium"
          language="en"
          isCentered
          style={styles.text}
        >
          {user.email}
        </Text>
      )}
      <Text color="textMuted" isCentered style={styles.text}>
        {t(`account.methods.${user.method}`)}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  header: { alignItems: 'center', paddingTop: spacing.md },
  avatar: {
    width: sizes.illustration,
    height: sizes.illustration,
    marginBottom: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  text: { width: '100%' },
}));
