import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Provider } from 'react-redux';
import { ToastProvider } from '../components/ToastProvider';
import { DatabasesContext } from '../database/DatabasesContext';
import { useSetting } from '../hooks/useSettings';
import { RootNavigator } from '../navigation/RootNavigator';
import { FailureScreen } from '../screens/Failure/FailureScreen';
import { AccountContext } from '../sync/AccountContext';
import { useSyncTriggers } from '../sync/useSyncTriggers';
import { Appearance } from './Appearance';
import { createQueryClient } from './createQueryClient';
import type { StartedApp } from './startApp';
import { useAppLifecycle } from './useAppLifecycle';

function AppContent(): ReactElement {
  useAppLifecycle();
  useSyncTriggers();
  return (
    <Appearance interfaceLanguage={useSetting('interfaceLanguage')} theme={useSetting('theme')}>
      <ErrorBoundary
        fallbackRender={({ resetErrorBoundary }) => (
          <FailureScreen failure="renderError" onRetry={resetErrorBoundary} />
        )}
      >
        <ToastProvider>
          <RootNavigator />
        </ToastProvider>
      </ErrorBoundary>
    </Appearance>
  );
}

export function ReadyApp({ databases, store, accountServices }: StartedApp): ReactElement {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return (
    <Provider store={store}>
      <DatabasesContext value={databases}>
        <QueryClientProvider client={queryClient}>
          <AccountContext value={accountServices}>
            <AppContent />
          </AccountContext>
        </QueryClientProvider>
      </DatabasesContext>
    </Provider>
  );
}
