// Ding is licensed under the GPL: it only checks facts, and its English side is never read.
import { readFileSync } from 'node:fs';
import { GENDERS, type Gender } from '@wortfarbe/german-grammar';

export interface DingTerm {
  /** The German term without annotations. */
  text: string;
  /** The grammar tags of the term, such as `m`, `pl`, `vt` or `adj`. */
  tags: string[];
}

/** The terms of one line, by `|`-separated group. A group of plurals follows its singulars. */
export type DingLine = DingTerm[][];

export interface DingNoun {
  genders: Set<Gender>;
  plurals: Set<string>;
}

const ANNOTATION_PATTERN = /\([^)]*\)|\[[^\]]*\]|<[^>]*>| \/[^/]+\//g;
const TERM_SEPARATOR_PATTERN = /;(?![^{]*\})/;

function parseDingTerm(term: string): DingTerm {
  const tags = /\{([^}]*)\}/.exec(term)?.[1]?.split(/[,;] ?/) ?? [];
  const text = term.replace(/\{[^}]*\}/g, '').replace(/\s+/g, ' ');
  return { text: text.trim(), tags };
}

export function parseDingLine(line: string): DingLine {
  const [germanSide = ''] = line.split(' :: ');
  return germanSide
    .split(' | ')
    .map((group) => group.replace(ANNOTATION_PATTERN, '').split(TERM_SEPARATOR_PATTERN))
    .map((terms) => terms.map(parseDingTerm));
}

export function readDingLines(path: string): DingLine[] {
  return readFileSync(path, 'utf8')
    .split('\n')
    .filter((line) => line !== '' && !line.startsWith('#'))
    .map(parseDingLine);
}

export function readDingTerms(path: string): DingTerm[] {
  return readDingLines(path).flat(2);
}

function removeUmlauts(word: string): string {
  return word.normalize('NFD').replaceAll('\u0308', '');
}

/** Ding does not link a plural to its singular, so the two are paired by their stem. */
function isPluralOf(plural: string, singular: string): boolean {
  const stem = removeUmlauts(singular).replace(/(?<=..)(us|um|os|on|is|en|ex|ix|[aeo])$/, '');
  const foldedPlural = removeUmlauts(plural);
  const isFeminineDerivative = plural.endsWith('innen') && !singular.endsWith('in');
  return (
    foldedPlural.startsWith(stem) && plural.length <= singular.length + 3 && !isFeminineDerivative
  );
}

export function collectDingNouns(lines: DingLine[]): Map<string, DingNoun> {
  const nouns = new Map<string, DingNoun>();
  for (const groups of lines) {
    groups.forEach((terms, groupIndex) => {
      const pluralTerms = (groups[groupIndex + 1] ?? []).filter((term) => term.tags.includes('pl'));
      for (const { text, tags } of terms) {
        const genders = GENDERS.filter((gender) => tags.includes(gender));
        if (text.includes(' ') || (genders.length === 0 && !tags.includes('pl'))) continue;
        const noun = nouns.get(text) ?? { genders: new Set(), plurals: new Set() };
        nouns.set(text, noun);
        genders.forEach((gender) => noun.genders.add(gender));
        pluralTerms
          .filter((plural) => genders.length > 0 && isPluralOf(plural.text, text))
          .forEach((plural) => noun.plurals.add(plural.text));
      }
    });
  }
  return nouns;
}
