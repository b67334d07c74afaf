import { readFileSync } from 'node:fs';
import { GENDERS, type Gender } from '@wortfarbe/german-grammar';
import { parse } from 'csv-parse/sync';

export interface WiktionarySingular {
  gender: Gender;
  genitives: string[];
  accusative: string | undefined;
}

export interface WiktionaryNoun {
  lemma: string;
  isProperName: boolean;
  isAdjectival: boolean;
  /** One per gender or declension variant, in source order. Empty for a plural-only noun. */
  singulars: WiktionarySingular[];
  plurals: string[];
}

type CsvRow = Record<string, string>;

const PROPER_NAME_PATTERN = /Toponym|Vorname|Nachname|Eigenname|Straßenname/;
const NON_WORD_PATTERN = /Wortverbindung|Redewendung|Buchstabe|Affix|Gebundenes Lexem/;
const VARIANT_SUFFIXES = ['', ' 1', ' 2', ' 3', ' 4'];

function readCells(row: CsvRow, column: string, suffixes: string[]): string[] {
  const cells = suffixes.map((suffix) => row[column + suffix] ?? '');
  return [...new Set(cells.filter((cell) => /^\p{L}[\p{L}-]*$/u.test(cell)))];
}

function readSingulars(row: CsvRow): WiktionarySingular[] {
  return VARIANT_SUFFIXES.flatMap((suffix) => {
    const gender = GENDERS.find((value) => value === row[`genus${suffix}`]);
    if (gender === undefined) return [];
    const ownSuffixes = suffix === '' ? [...VARIANT_SUFFIXES, '*', ' schwach'] : [suffix, '', '*'];
    return {
      gender,
      genitives: readCells(row, 'genitiv singular', ownSuffixes),
      accusative: readCells(row, 'akkusativ singular', ownSuffixes)[0],
    };
  });
}

function convertRow(row: CsvRow): WiktionaryNoun {
  const { lemma = '', pos = '' } = row;
  const weakNominative = row['nominativ singular schwach'];
  return {
    lemma: weakNominative || lemma,
    isProperName: PROPER_NAME_PATTERN.test(pos),
    isAdjectival: Boolean(weakNominative),
    singulars: readSingulars(row),
    plurals: readCells(row, 'nominativ plural', [...VARIANT_SUFFIXES, '*', ' schwach']),
  };
}

/** Reads `nouns.csv` of the german-nouns package. A lemma has one record per homonym. */
export function readWiktionaryNouns(path: string): WiktionaryNoun[] {
  const rows: CsvRow[] = parse(readFileSync(path), { columns: true });
  return rows.filter((row) => !NON_WORD_PATTERN.test(row.pos ?? '')).map(convertRow);
}
