import type { TwoWayUse } from '@wortfarbe/german-grammar';

import type { Language, LocalizedText } from '../classifications';
import type { Database } from '../database';
import { bindLanguageId, getLanguageById, getLanguageId } from '../languageIds';
import { selectRows, sql } from '../sql';

/** The keys of the `text_keys` table and of the content files under texts/. */
export const textKeys = {
  category: (slug: string) => `category.${slug}`,
  ruleTitle: (slug: string) => `rule.${slug}.title`,
  ruleExplanation: (slug: string) => `rule.${slug}.explanation`,
  note: (entryId: number) => `note.${entryId}`,
  kindUsage: (kind: string) => `pronounKind.${kind}.usage`,
  kindMistake: (kind: string) => `pronounKind.${kind}.mistake`,
  /** `position` counts an entry's rows in examples/ from 1. Their English is in that row. */
  example: (entryId: number, position: number) => `example.${entryId}.${position}`,
  cellExample: (entryId: number, formKey: string) => `cellExample.${entryId}.${formKey}`,
  /** Their English is in the entry's row in prepositions/. */
  twoWayExample: (entryId: number, use: TwoWayUse) => `twoWayExample.${entryId}.${use}`,
};

type Texts = ReadonlyMap<string, LocalizedText>;

/** Loads each of `keys` in `language`, or in English where that language lacks it. */
export async function loadTexts(
  database: Database,
  keys: readonly string[],
  language: Language,
): Promise<Texts> {
  if (keys.length === 0) {
    return new Map();
  }
  const languageId = bindLanguageId(language);
  const rows = await selectRows<{ key: string; languageId: number; text: string }>(
    database,
    sql`SELECT key, language_id AS languageId, text
      FROM text_keys CROSS JOIN texts ON key_id = text_keys.id
      WHERE key IN (${keys}) AND language_id IN (${getLanguageId('en')}, ${languageId})
      ORDER BY language_id = ${languageId}`,
  );
  return new Map(
    rows.map((row) => [row.key, { text: row.text, language: getLanguageById(row.languageId) }]),
  );
}

/** For the texts whose presence the build guarantees. */
export function getRequiredText(texts: Texts, key: string): LocalizedText {
  const text = texts.get(key);
  if (!text) {
    throw new RangeError(`key must name a text of the dictionary; received "${key}"`);
  }
  return text;
}
