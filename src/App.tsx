import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ServicesContext } from './services/ServicesContext';
import type { Services } from './services/types';
import { Startup } from './startup/Startup';
import { TextScaleProvider } from './theme';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <TextScaleProvider setting={services.fontScaleSetting}>
            <Startup />
          </TextScaleProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
