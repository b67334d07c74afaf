import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { BrandMark } from '../../components/BrandMark';
import { Card, RowGroup } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen, ScrollContent } from '../../components/Screen';
import { BackHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { GermanText, Text } from '../../components/Text';
import { useShowToast } from '../../components/ToastProvider';
import { useServices } from '../../services/ServicesContext';
import { sizes, spacing } from '../../theme';
import { DATA_CREDITS, FONT_CREDITS, type Credit } from './credits';

function CreditList({ credits }: { credits: Credit[] }): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();

  function openLink(url: string): void {
    Linking.openURL(url).catch(() => showToast({ message: t('settings.about.linkError') }));
  }

  return (
    <RowGroup>
      {credits.map(({ name, licence, url }) => (
        <ListRow
          key={name}
          role="link"
          label={name}
          labelLanguage="en"
          description={licence}
          accessory={<Icon name="external-link" size={sizes.iconSmall} color="textMuted" />}
          onPress={() => openLink(url)}
        />
      ))}
    </RowGroup>
  );
}

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  return (
    <Screen header={<BackHeader title={t('settings.about.title')} />}>
      <ScrollContent>
        <View style={styles.brand}>
          <BrandMark />
          <GermanText size="title" weight="medium">
            Wortfarbe
          </GermanText>
          <Text size="caption" color="textMuted">
            {t('settings.about.version', { version: appVersion })}
          </Text>
        </View>
        <Section title={t('settings.about.accuracy')}>
          <Card isPadded>
            <Text>{t('settings.about.levels')}</Text>
            <Text>{t('settings.about.translations')}</Text>
          </Card>
        </Section>
        <Section title={t('settings.about.data')}>
          <Card isPadded>
            <Text>{t('settings.about.dataLicence')}</Text>
          </Card>
          <CreditList credits={DATA_CREDITS} />
        </Section>
        <Section title={t('settings.about.fonts')}>
          <CreditList credits={FONT_CREDITS} />
        </Section>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.lg },
});
