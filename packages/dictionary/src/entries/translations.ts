import { LANGUAGES } from '../classifications';
import type { Database } from '../database';
import { getLanguageById, getLanguageId } from '../languageIds';
import { SENSE_SEPARATOR } from '../schema';
import { selectRows, sql } from '../sql';
import type { Entry } from './types';

/** Resolves to the translations in every language that has some, by rank. */
export async function loadTranslations(
  database: Database,
  ranks: readonly number[],
): Promise<Map<number, Entry['translations']>> {
  const rows = await selectRows<{ languageId: number; rank: number; text: string }>(
    database,
    sql`SELECT language_id AS languageId, rank, text FROM translations
      WHERE language_id IN (${LANGUAGES.map(getLanguageId)}) AND rank IN (${ranks})`,
  );
  const translationsByRank = new Map<number, Entry['translations']>();
  for (const { languageId, rank, text } of rows) {
    const translations = translationsByRank.get(rank) ?? {};
    translations[getLanguageById(languageId)] = text.split(SENSE_SEPARATOR);
    translationsByRank.set(rank, translations);
  }
  return translationsByRank;
}
