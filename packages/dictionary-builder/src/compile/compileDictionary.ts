import { DICTIONARY_FORMAT, DICTIONARY_SCHEMA, TRAILER_SCHEMA } from '@wortfarbe/dictionary';
import Sqlite, { type Database as Connection } from 'better-sqlite3';

import { readContent, type Content } from '../content/readContent';
import { validateReferences } from '../content/validateReferences';
import { matchArticleRules } from '../rules';
import { createAnnotator } from './annotateEntries';
import { filterNouns, rankEntries } from './rankEntries';
import { createRowWriter } from './rowWriter';
import { writeCompoundParts } from './writeCompoundParts';
import { writeEntries, writeEntryDetails, writeTexts } from './writeEntries';
import { writeForms } from './writeForms';
import { writeArticleRules, writeCategories, writeQuizNouns } from './writeNounTables';
import { writeLemmaSuffixes, writeTerms } from './writeTerms';
import { writeTranslations } from './writeTranslations';

/** Twice the default, which leaves less space unused after the long rows of translation_blocks. */
const PAGE_SIZE_BYTES = 8192;

function writeTables(connection: Connection, content: Content): void {
  const entries = rankEntries(content);
  const nouns = filterNouns(entries);
  const ruleMatches = matchArticleRules(nouns, content.rules);
  writeEntries(connection, entries);
  writeEntryDetails(connection, entries, createAnnotator(content, entries, ruleMatches));
  writeTexts(connection, content);
  writeCategories(connection, content, nouns);
  writeQuizNouns(connection, nouns);
  writeArticleRules(connection, content, nouns, ruleMatches);
  writeTranslations(connection, entries);
  writeTerms(connection, entries);
  writeLemmaSuffixes(connection, entries);
  writeForms(connection, content, entries);
  writeCompoundParts(connection, entries);
}

function appendTrailer(filePath: string, version: string): void {
  const connection = new Sqlite(filePath);
  connection.exec(TRAILER_SCHEMA);
  createRowWriter(connection, 'trailer')(DICTIONARY_FORMAT, version);
  connection.close();
}

/** Validates the content and writes it to `filePath`, which must not exist. */
export function compileDictionary(
  contentDirectory: string,
  filePath: string,
  version: string,
): void {
  const content = readContent(contentDirectory);
  validateReferences(content);
  const connection = new Sqlite(':memory:');
  connection.pragma(`page_size = ${PAGE_SIZE_BYTES}`);
  connection.exec(DICTIONARY_SCHEMA);
  connection.transaction(writeTables)(connection, content);
  connection.prepare('VACUUM INTO ?').run(filePath);
  connection.close();
  appendTrailer(filePath, version);
}
