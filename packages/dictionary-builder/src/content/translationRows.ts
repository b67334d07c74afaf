import { LANGUAGES, type Language } from '@wortfarbe/dictionary';
import { z } from 'zod';

import { createListCell, idCell, textCell } from './commonColumns';
import { getScriptName, isInScript } from './scripts';

export type Translations = Partial<Record<Language, string[]>>;

/** English is a column of the entry files. */
const COLUMN_LANGUAGES = LANGUAGES.filter((language) => language !== 'en');

function createRowSchema(minSenseCount: number) {
  const languageColumns = COLUMN_LANGUAGES.map((language) => {
    const senseCell = textCell.refine(
      (sense) => isInScript(sense, language),
      `must be in ${getScriptName(language)} script`,
    );
    return [language, createListCell(senseCell, minSenseCount)] as const;
  });
  return z
    .object({ id: idCell, lemma: textCell, ...Object.fromEntries(languageColumns) })
    .transform(({ id, lemma, ...cells }) => {
      const filledCells = Object.entries<string[]>(cells).filter(([, senses]) => senses.length > 0);
      return { id, lemma, translations: Object.fromEntries(filledCells) as Translations };
    });
}

export const coreTranslationRowSchema = createRowSchema(1);
export const importedTranslationRowSchema = createRowSchema(0);

export const exampleRowSchema = z.object({
  id: idCell,
  lemma: textCell,
  german: z.string().regex(/^[^*]*(\*[^*]+\*[^*]*)+$/, 'must mark at least one form as *form*'),
  english: textCell,
});
