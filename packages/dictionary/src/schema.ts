import type { Database } from './database';

/** Identifies a dictionary file with the tables below. Increment it when they change. */
export const DICTIONARY_FORMAT = 'wortfarbe-dictionary-2';

/** Separates the senses in `translations.text` and `translations.folded_text`. */
export const SENSE_SEPARATOR = '|';

/** The form key of an abbreviation or a variant spelling, which is a cell of no table. */
export const ALTERNATIVE_SPELLING_KEY = 'alternativeSpelling';

/** `rank` orders entries by level, then frequency. docs/search.md describes the search tables. */
export const DICTIONARY_SCHEMA = `
CREATE TABLE entries (
  id INTEGER PRIMARY KEY, rank INTEGER NOT NULL, facets INTEGER NOT NULL, lemma TEXT NOT NULL,
  genders TEXT NOT NULL, sort_key INTEGER NOT NULL, english TEXT NOT NULL, hyphenated_lemma TEXT
);
CREATE INDEX entries_by_rank ON entries (rank, facets);
CREATE TABLE entry_details (
  id INTEGER PRIMARY KEY, ipa TEXT, grammar_template_id INTEGER NOT NULL, grammar TEXT NOT NULL,
  annotations_template_id INTEGER NOT NULL, annotations TEXT NOT NULL
);
CREATE TABLE object_templates (id INTEGER PRIMARY KEY, template TEXT NOT NULL);
CREATE TABLE translations (
  language_id INTEGER, rank INTEGER, facets INTEGER NOT NULL, text TEXT NOT NULL, folded_text TEXT,
  PRIMARY KEY (language_id, rank)
) WITHOUT ROWID;
CREATE TABLE text_keys (id INTEGER NOT NULL, key TEXT PRIMARY KEY) WITHOUT ROWID;
CREATE TABLE texts (
  key_id INTEGER, language_id INTEGER, text TEXT NOT NULL, PRIMARY KEY (key_id, language_id)
) WITHOUT ROWID;
CREATE TABLE categories (
  slug TEXT PRIMARY KEY, icon TEXT NOT NULL, askable_noun_count INTEGER NOT NULL
) WITHOUT ROWID;
CREATE TABLE category_nouns (
  category TEXT, rank INTEGER, PRIMARY KEY (category, rank)
) WITHOUT ROWID;
CREATE TABLE article_rules (
  slug TEXT PRIMARY KEY, position INTEGER NOT NULL, kind TEXT NOT NULL, gender TEXT,
  noun_count INTEGER NOT NULL, exception_count INTEGER NOT NULL,
  example_ids TEXT NOT NULL, exception_ids TEXT NOT NULL
);
CREATE TABLE quiz_nouns (
  source TEXT, position INTEGER, id INTEGER NOT NULL, PRIMARY KEY (source, position)
) WITHOUT ROWID;
CREATE TABLE terms (
  language_id INTEGER, key TEXT, rank INTEGER, facets INTEGER NOT NULL, sense INTEGER NOT NULL,
  shared_length INTEGER NOT NULL, letter_mask INTEGER NOT NULL, PRIMARY KEY (language_id, key, rank)
) WITHOUT ROWID;
CREATE TABLE term_initials (
  language_id INTEGER, letter TEXT, PRIMARY KEY (language_id, letter)
) WITHOUT ROWID;
CREATE TABLE lemma_suffixes (
  key TEXT, rank INTEGER, facets INTEGER NOT NULL, shared_length INTEGER NOT NULL,
  PRIMARY KEY (key, rank)
) WITHOUT ROWID;
CREATE TABLE translation_blocks (
  language_id INTEGER NOT NULL, first_rank INTEGER NOT NULL, last_rank INTEGER NOT NULL,
  facets INTEGER NOT NULL, folded_text TEXT NOT NULL
);
CREATE UNIQUE INDEX translation_blocks_by_rank ON translation_blocks (language_id, first_rank);
CREATE TABLE form_keys (id INTEGER PRIMARY KEY, form_key TEXT NOT NULL);
CREATE TABLE forms (
  key TEXT, rank INTEGER, form_key_id INTEGER, spelling_prefix TEXT,
  PRIMARY KEY (key, rank, form_key_id, spelling_prefix)
) WITHOUT ROWID;
CREATE TABLE compound_parts (
  key TEXT, rank INTEGER, role_index INTEGER, spelling TEXT, frequency INTEGER NOT NULL,
  PRIMARY KEY (key, rank, role_index)
) WITHOUT ROWID;
`;

/** Created last, so that its row is at the end of the file and any truncation removes it. */
export const TRAILER_SCHEMA = 'CREATE TABLE trailer (format TEXT NOT NULL, version TEXT NOT NULL)';

/** Resolves to the content hash that the file was built from. */
export async function loadDictionaryVersion(database: Database): Promise<string> {
  const [trailer] = await database.query<{ format: string; version: string }>(
    'SELECT format, version FROM trailer',
  );
  if (trailer?.format !== DICTIONARY_FORMAT) {
    const received = JSON.stringify(trailer?.format);
    throw new Error(`Dictionary format must be "${DICTIONARY_FORMAT}"; received ${received}`);
  }
  return trailer.version;
}

/** Rejects if `database` is a truncated dictionary or another file. It reads only a few pages. */
export async function validateDictionary(database: Database): Promise<void> {
  await loadDictionaryVersion(database);
}
