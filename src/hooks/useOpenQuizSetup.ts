import { useNavigation } from '@react-navigation/native';
import type { Settings } from '../database/settings';
import type { AppNavigation } from '../navigation/types';
import { useUpdateSettings } from './useSettings';

/** Returns a function that opens Quiz Setup from any screen, with `choice` selected. */
export function useOpenQuizSetup(): (choice?: Partial<Settings>) => void {
  const navigation = useNavigation<AppNavigation>();
  const updateSettings = useUpdateSettings();
  return (choice) => {
    if (choice) {
      updateSettings(choice);
    }
    navigation.navigate(
      'Tabs',
      { screen: 'QuizTab', params: { screen: 'QuizSetup', pop: true } },
      { pop: true },
    );
  };
}
