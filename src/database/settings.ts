import { CEFR_LEVELS, LANGUAGES, type Database, type Language } from '@wortfarbe/dictionary';
import { z } from 'zod';
import { QUIZ_LENGTHS, SETUP_SOURCE_KINDS } from '../quiz/types';
import { buildAppStateStatement, loadAppState } from './appState';

const SETTINGS_KEY = 'settings';

/** A missing or invalid field takes its default, and leaves the other fields as they are. */
function createSettingsSchema(deviceLanguage: Language) {
  return z.object({
    interfaceLanguage: z.enum(LANGUAGES).catch(deviceLanguage),
    translationLanguage: z.enum(LANGUAGES).catch(deviceLanguage === 'de' ? 'en' : deviceLanguage),
    searchLanguage: z.enum(LANGUAGES).catch('de'),
    theme: z.enum(['light', 'dark', 'system']).catch('system'),
    voiceRate: z.number().min(0.5).max(1.5).catch(1),
    favouritesOrder: z.enum(['added', 'alphabetical']).catch('added'),
    quizSourceKind: z.enum(SETUP_SOURCE_KINDS).catch('cefr'),
    quizLevel: z.enum(CEFR_LEVELS).catch('A1'),
    quizCategory: z.string().nullable().catch(null),
    quizLength: z.literal(QUIZ_LENGTHS).catch(10),
    isAutoplayOn: z.boolean().catch(true),
    waitsAfterMistake: z.boolean().catch(false),
  });
}

export type Settings = z.infer<ReturnType<typeof createSettingsSchema>>;

export function parseSettings(storedValue: unknown, deviceLanguage: Language): Settings {
  return createSettingsSchema(deviceLanguage).parse(storedValue ?? {});
}

export async function loadSettings(
  database: Database,
  deviceLanguage: Language,
): Promise<Settings> {
  return parseSettings(await loadAppState(database, SETTINGS_KEY), deviceLanguage);
}

export function saveSettings(database: Database, settings: Settings): Promise<void> {
  return database.executeBatch([buildAppStateStatement(SETTINGS_KEY, settings)]);
}
