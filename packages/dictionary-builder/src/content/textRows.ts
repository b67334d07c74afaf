import path from 'node:path';

import { LANGUAGES, type Language } from '@wortfarbe/dictionary';
import { z } from 'zod';

import { textCell } from './commonColumns';
import { getScriptName, isInScript } from './scripts';
import { ContentError, readTsvDirectory, type Located } from './tsv';

export interface TextRow {
  key: string;
  language: Language;
  text: string;
}

const BRACKETED_GERMAN = /\[[^[\]]+\]/g;

function createRowSchema(language: Language) {
  const text = textCell
    .refine(
      (cell) => !/[[\]]/.test(cell.replace(BRACKETED_GERMAN, '')),
      'must have paired square brackets',
    )
    .refine(
      (cell) => isInScript(cell.replace(BRACKETED_GERMAN, ''), language),
      `must be in ${getScriptName(language)} script`,
    );
  return z.object({ key: textCell, text }).transform((row): TextRow => ({ ...row, language }));
}

function readLanguageTexts(contentDirectory: string, language: Language): Located<TextRow>[] {
  const directory = path.join(contentDirectory, 'texts', language);
  const rows = readTsvDirectory(directory, createRowSchema(language));
  const seenKeys = new Set<string>();
  for (const { row, location } of rows) {
    if (seenKeys.has(row.key)) {
      throw new ContentError(location, 'key must be unique', row.key);
    }
    seenKeys.add(row.key);
  }
  return rows;
}

export function readTexts(contentDirectory: string): Located<TextRow>[] {
  return LANGUAGES.flatMap((language) => readLanguageTexts(contentDirectory, language));
}
