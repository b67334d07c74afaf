import {
  LANGUAGES,
  SENSE_SEPARATOR,
  foldSense,
  getLanguageId,
  type Language,
} from '@wortfarbe/dictionary';
import type { Database as Connection } from 'better-sqlite3';

import type { RankedEntry } from './rankEntries';
import { createRowWriter, type RowWriter } from './rowWriter';

const ROWS_PER_BLOCK = 24;

interface TranslationRow {
  rank: number;
  facets: number;
  text: string;
  foldedText: string;
}

function listRows(entries: readonly RankedEntry[], language: Language): TranslationRow[] {
  return entries.flatMap(({ rank, facets, translations }) => {
    const senses = translations[language];
    if (!senses) {
      return [];
    }
    const text = senses.join(SENSE_SEPARATOR);
    const foldedText = language === 'de' ? text : senses.map(foldSense).join(SENSE_SEPARATOR);
    return [{ rank, facets, text, foldedText }];
  });
}

function writeBlocks(writeBlock: RowWriter, language: Language, rows: TranslationRow[]): void {
  for (let start = 0; start < rows.length; start += ROWS_PER_BLOCK) {
    const block = rows.slice(start, start + ROWS_PER_BLOCK);
    const ranks = block.map(({ rank }) => rank);
    const facets = block.reduce((bits, row) => bits | row.facets, 0);
    const text = block.map(({ foldedText }) => foldedText).join(SENSE_SEPARATOR);
    writeBlock(getLanguageId(language), Math.min(...ranks), Math.max(...ranks), facets, text);
  }
}

export function writeTranslations(connection: Connection, entries: readonly RankedEntry[]): void {
  const writeTranslation = createRowWriter(connection, 'translations');
  const writeBlock = createRowWriter(connection, 'translation_blocks');
  for (const language of LANGUAGES) {
    const languageId = getLanguageId(language);
    const rows = listRows(entries, language);
    for (const { rank, facets, text, foldedText } of rows) {
      writeTranslation(languageId, rank, facets, text, foldedText === text ? null : foldedText);
    }
    if (language !== 'de') {
      writeBlocks(writeBlock, language, rows);
    }
  }
}
