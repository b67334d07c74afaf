import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDatabases } from '../database/DatabasesContext';
import { markProgressStaleAfterUpdate } from '../database/refreshNounProgress';
import { useSetting } from '../hooks/useSettings';
import { useRefreshUserData } from '../hooks/useUserData';
import { getDirection } from '../i18n/languages';
import { useServices } from '../services/ServicesContext';

export function useAppLifecycle(): void {
  const { layoutDirection, setNativeTheme } = useServices();
  const { userDatabase, dictionary } = useDatabases();
  const refreshUserData = useRefreshUserData();
  const isRtl = getDirection(useSetting('interfaceLanguage')) === 'rtl';
  const theme = useSetting('theme');

  // Only stores the direction for the next start. A restart here could loop.
  useEffect(() => layoutDirection.setRtl(isRtl), [layoutDirection, isRtl]);

  useEffect(() => {
    setNativeTheme?.(theme);
  }, [setNativeTheme, theme]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    // A failed check stores nothing, so the next start repeats it.
    markProgressStaleAfterUpdate(userDatabase, dictionary).then(refreshUserData, refreshUserData);
  }, [userDatabase, dictionary, refreshUserData]);
}
