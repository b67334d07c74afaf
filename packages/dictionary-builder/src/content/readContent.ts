import path from 'node:path';

import { z } from 'zod';

import { readArticleRules, type ArticleRule } from '../rules';
import { textCell } from './commonColumns';
import { readAllEntries, type ContentEntry } from './entryRows';
import { cellExampleRowSchema } from './pronounRows';
import { spellingRowSchema } from './spellingRows';
import { readTexts, type TextRow } from './textRows';
import {
  coreTranslationRowSchema,
  exampleRowSchema,
  importedTranslationRowSchema,
} from './translationRows';
import { readTsvDirectory, readTsvFile, type Located } from './tsv';

const categoryRowSchema = z.object({
  slug: z.string().regex(/^[a-z][a-z-]*$/, 'must be lower-case words joined by hyphens'),
  icon: textCell,
});

export interface Content {
  entries: Located<ContentEntry>[];
  coreTranslations: Located<z.infer<typeof coreTranslationRowSchema>>[];
  importedTranslations: Located<z.infer<typeof importedTranslationRowSchema>>[];
  examples: Located<z.infer<typeof exampleRowSchema>>[];
  cellExamples: Located<z.infer<typeof cellExampleRowSchema>>[];
  spellings: Located<z.infer<typeof spellingRowSchema>>[];
  categories: Located<z.infer<typeof categoryRowSchema>>[];
  texts: Located<TextRow>[];
  rules: ArticleRule[];
}

/** Reads every content file and checks each row on its own. */
export function readContent(directory: string): Content {
  const readRows = <Row>(subdirectory: string, schema: z.ZodType<Row>) =>
    readTsvDirectory(path.join(directory, subdirectory), schema);
  return {
    entries: readAllEntries(directory),
    coreTranslations: readRows('translations/core', coreTranslationRowSchema),
    importedTranslations: readRows('translations/imported', importedTranslationRowSchema),
    examples: readRows('examples', exampleRowSchema),
    cellExamples: readRows('cell-examples', cellExampleRowSchema),
    spellings: readRows('spellings', spellingRowSchema),
    categories: readTsvFile(path.join(directory, 'categories.tsv'), categoryRowSchema),
    texts: readTexts(directory),
    rules: readArticleRules(directory),
  };
}
