import { useEffect, useState, type ReactElement } from 'react';
import { Screen } from '../components/Screen';
import { LoadingView } from '../components/StateView';
import { parseSettings } from '../database/settings';
import { findSupportedLanguage } from '../i18n/languages';
import { FailureScreen } from '../screens/Failure/FailureScreen';
import { useServices } from '../services/ServicesContext';
import { Appearance } from './Appearance';
import { ReadyApp } from './ReadyApp';
import { startApp, type StartedApp, type StartupFailure } from './startApp';

/** Shows the app once its databases are open, and the loading or failure screen until then. */
export function Startup(): ReactElement {
  const services = useServices();
  const [startup, setStartup] = useState<StartedApp | StartupFailure | null>(null);
  const [isStarting, setIsStarting] = useState(true);

  useEffect(() => {
    if (isStarting) {
      void startApp(services).then((result) => {
        setStartup(result);
        setIsStarting(false);
        return services.hideSplashScreen();
      });
    }
  }, [services, isStarting]);

  if (startup?.status === 'ready') {
    return <ReadyApp {...startup} />;
  }
  const settings =
    startup?.store?.getState().settings ??
    parseSettings({}, findSupportedLanguage(services.getDeviceLanguageTags()));
  return (
    <Appearance interfaceLanguage={settings.interfaceLanguage} theme={settings.theme}>
      {startup ? (
        <FailureScreen
          failure={startup.status}
          isRetrying={isStarting}
          onRetry={() => setIsStarting(true)}
        />
      ) : (
        <Screen>
          <LoadingView />
        </Screen>
      )}
    </Appearance>
  );
}
