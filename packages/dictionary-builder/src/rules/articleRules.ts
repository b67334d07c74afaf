import path from 'node:path';

import { GENDERS } from '@wortfarbe/german-grammar';
import { z } from 'zod';

import { createEnumCell, createListCell, textCell } from '../content/commonColumns';
import { readTsvFile } from '../content/tsv';
import { NOUN_FEATURES } from './nounFeatures';

const patternCell = z.string().transform((cell, context) => {
  try {
    return cell === '' ? null : new RegExp(cell, 'u');
  } catch {
    context.addIssue('must be a regular expression');
    return z.NEVER;
  }
});

const articleRuleSchema = z.object({
  slug: textCell,
  kind: createEnumCell(['ending', 'meaning', 'formation']),
  /** Null for the compound rule, whose gender is that of the last noun. */
  gender: createEnumCell(['', ...GENDERS]).transform((cell) => (cell === '' ? null : cell)),
  /** `simple` leaves compounds to the compound rule. */
  scope: createEnumCell(['all', 'simple']),
  /** Tested on the lowercase lemma of the noun, or of its last noun if it is a compound. */
  pattern: patternCell,
  /** Words that `pattern` matches by accident, such as Sprung for -ung or `die gang`. */
  exclusion: patternCell,
  /** The lemmas that the rule is limited to. An article selects a homonym: `die Kiefer`. */
  members: createListCell(textCell),
  features: createListCell(createEnumCell(NOUN_FEATURES)),
  /** The endings that the rule's title names. */
  endings: createListCell(textCell),
  /** This rule does not apply to a noun that one of these rules applies to. */
  overridden_by: createListCell(textCell),
});

export type ArticleRule = z.infer<typeof articleRuleSchema>;

/** Returns the rules in order of precedence. */
export function readArticleRules(contentDirectory: string): ArticleRule[] {
  const filePath = path.join(contentDirectory, 'article-rules.tsv');
  return readTsvFile(filePath, articleRuleSchema).map(({ row }) => row);
}
