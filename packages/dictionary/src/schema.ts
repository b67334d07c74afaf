import type { Database } from './database';

/** Identifies a dictionary file with the tables below. Increment it when they change. */
export const DICTIONARY_FORMAT = 'wortfarbe-dictionary-1';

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
  id INTEGER PRIMARY KEY, ipa TEXT, grammar_fields_id INTEGER NOT NULL,
  grammar_values TEXT NOT NULL, annotations TEXT NOT NULL
);
CREATE TABLE grammar_fields (id INTEGER PRIMARY KEY, names TEXT NOT NULL);
CREATE TABLE translations (
  language TEXT, rank INTEGER, facets INTEGER NOT NULL, text TEXT NOT NULL, folded_text TEXT,
  PRIMARY KEY (language, rank)
) WITHOUT ROWID;
CREATE TABLE texts (
  key TEXT, language TEXT, text TEXT NOT NULL, PRIMARY KEY (key, language)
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
  language TEXT, key TEXT, rank INTEGER, facets INTEGER NOT NULL, sense INTEGER NOT NULL,
  shared_length INTEGER NOT NULL, letter_mask INTEGER NOT NULL, PRIMARY KEY (language, key, rank)
) WITHOUT ROWID;
CREATE TABLE term_initials (
  language TEXT, letter TEXT, PRIMARY KEY (language, letter)
) WITHOUT ROWID;
CREATE TABLE lemma_suffixes (
  key TEXT, rank INTEGER, facets INTEGER NOT NULL, shared_length INTEGER NOT NULL,
  PRIMARY KEY (key, rank)
) WITHOUT ROWID;
CREATE TABLE translation_blocks (
  language TEXT NOT NULL, first_rank INTEGER NOT NULL, last_rank INTEGER NOT NULL,
  facets INTEGER NOT NULL, folded_text TEXT NOT NULL
);
CREATE UNIQUE INDEX translation_blocks_by_rank ON translation_blocks (language, first_rank);
CREATE TABLE form_keys (id INTEGER PRIMARY KEY, form_key TEXT NOT NULL);
CREATE TABLE forms (
  key TEXT, rank INTEGER, form_key_id INTEGER, spelling TEXT,
  PRIMARY KEY (key, rank, form_key_id, spelling)
) WITHOUT ROWID;
CREATE TABLE compound_parts (
  key TEXT, rank INTEGER, role TEXT, spelling TEXT, frequency INTEGER NOT NULL,
  PRIMARY KEY (key, rank, role)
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
