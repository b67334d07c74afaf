import { CASES, COLUMNS, type Column, type Gender, type GrammaticalCase } from './categories';

/** One value per case and column. */
export type CaseTable = Record<GrammaticalCase, Record<Column, string>>;

type Row = [masculine: string, feminine: string, neuter: string, plural: string];

function createRow([masculine, feminine, neuter, plural]: Row): Record<Column, string> {
  return { masculine, feminine, neuter, plural };
}

function createTable(nominative: Row, accusative: Row, dative: Row, genitive: Row): CaseTable {
  return {
    nominative: createRow(nominative),
    accusative: createRow(accusative),
    dative: createRow(dative),
    genitive: createRow(genitive),
  };
}

export const DEFINITE_ARTICLES = createTable(
  ['der', 'die', 'das', 'die'],
  ['den', 'die', 'das', 'die'],
  ['dem', 'der', 'dem', 'den'],
  ['des', 'der', 'des', 'der'],
);

export const DEFINITE_PRONOUNS = createTable(
  ['der', 'die', 'das', 'die'],
  ['den', 'die', 'das', 'die'],
  ['dem', 'der', 'dem', 'denen'],
  ['dessen', 'deren', 'dessen', 'deren'],
);

export const DER_WORD_ENDINGS = createTable(
  ['er', 'e', 'es', 'e'],
  ['en', 'e', 'es', 'e'],
  ['em', 'er', 'em', 'en'],
  ['es', 'er', 'es', 'er'],
);

export const EIN_WORD_ENDINGS = createTable(
  ['', 'e', '', 'e'],
  ['en', 'e', '', 'e'],
  ['em', 'er', 'em', 'en'],
  ['es', 'er', 'es', 'er'],
);

export const ADJECTIVE_DECLENSIONS = ['strong', 'weak', 'mixed'] as const;
type AdjectiveDeclension = (typeof ADJECTIVE_DECLENSIONS)[number];

export const ADJECTIVE_ENDINGS: Record<AdjectiveDeclension, CaseTable> = {
  strong: createTable(
    ['er', 'e', 'es', 'e'],
    ['en', 'e', 'es', 'e'],
    ['em', 'er', 'em', 'en'],
    ['en', 'er', 'en', 'er'],
  ),
  weak: createTable(
    ['e', 'e', 'e', 'en'],
    ['en', 'e', 'e', 'en'],
    ['en', 'en', 'en', 'en'],
    ['en', 'en', 'en', 'en'],
  ),
  mixed: createTable(
    ['er', 'e', 'es', 'en'],
    ['en', 'e', 'es', 'en'],
    ['en', 'en', 'en', 'en'],
    ['en', 'en', 'en', 'en'],
  ),
};

export const COLUMN_BY_GENDER: Record<Gender, Column> = {
  m: 'masculine',
  f: 'feminine',
  n: 'neuter',
};

export const GENDER_BY_COLUMN: Record<Column, Gender | undefined> = {
  masculine: 'm',
  feminine: 'f',
  neuter: 'n',
  plural: undefined,
};

/** The 16 cells of a `CaseTable`, row by row. */
export const TABLE_CELLS = CASES.flatMap((grammaticalCase) =>
  COLUMNS.map((column) => ({ grammaticalCase, column })),
);
