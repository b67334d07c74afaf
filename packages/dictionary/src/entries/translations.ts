import { LANGUAGES, type Language } from '../classifications';
import type { Database } from '../database';
import { SENSE_SEPARATOR } from '../schema';
import { selectRows, sql } from '../sql';
import type { Entry } from './types';

/** Resolves to the translations in every language that has some, by rank. */
export async function loadTranslations(
  database: Database,
  ranks: readonly number[],
): Promise<Map<number, Entry['translations']>> {
  const rows = await selectRows<{ language: Language; rank: number; text: string }>(
    database,
    sql`SELECT language, rank, text FROM translations
      WHERE language IN (${LANGUAGES}) AND rank IN (${ranks})`,
  );
  const translationsByRank = new Map<number, Entry['translations']>();
  for (const { language, rank, text } of rows) {
    const translations = translationsByRank.get(rank) ?? {};
    translations[language] = text.split(SENSE_SEPARATOR);
    translationsByRank.set(rank, translations);
  }
  return translationsByRank;
}
