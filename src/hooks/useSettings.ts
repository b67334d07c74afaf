import type { DisplayLanguages } from '@wortfarbe/dictionary';
import { useDatabases } from '../database/DatabasesContext';
import { saveSettings, type Settings } from '../database/settings';
import { useAppSelector, useAppStore } from '../store/hooks';
import { settingsChanged } from '../store/settingsSlice';
import { useShowSaveError } from './useShowSaveError';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useAppSelector((state) => state.settings[key]);
}

export function useDisplayLanguages(): DisplayLanguages {
  return {
    translationLanguage: useSetting('translationLanguage'),
    interfaceLanguage: useSetting('interfaceLanguage'),
  };
}

/** Returns a function that applies `changes` at once and then stores them. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const store = useAppStore();
  const { userDatabase } = useDatabases();
  const showSaveError = useShowSaveError();
  return (changes) => {
    store.dispatch(settingsChanged(changes));
    saveSettings(userDatabase, store.getState().settings).catch(showSaveError);
  };
}
