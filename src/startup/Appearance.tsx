import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DirectionView } from '../components/DirectionView';
import type { Settings } from '../database/settings';
import { createI18n } from '../i18n/createI18n';
import { getDirection } from '../i18n/languages';
import { ThemeProvider } from '../theme';

type AppearanceProps = Pick<Settings, 'interfaceLanguage' | 'theme'>;

/** Provides the interface language, its layout direction and the theme. */
export function Appearance({
  interfaceLanguage,
  theme,
  children,
}: PropsWithChildren<AppearanceProps>): ReactElement {
  const i18n = useMemo(() => createI18n(interfaceLanguage), [interfaceLanguage]);
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider preference={theme}>
        <DirectionView direction={getDirection(interfaceLanguage)} style={styles.root}>
          {children}
        </DirectionView>
      </ThemeProvider>
    </I18nextProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
