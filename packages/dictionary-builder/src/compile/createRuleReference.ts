import type { RuleReference } from '@wortfarbe/dictionary';

import type { NounRow } from '../content/nounRows';
import type { ArticleRule, RuleMatch } from '../rules';

function findEnding({ lemma, compoundHead }: NounRow, rule: ArticleRule): string | undefined {
  if (rule.gender === null) {
    return compoundHead?.toLowerCase();
  }
  const match = rule.kind === 'ending' ? rule.pattern?.exec(lemma.toLowerCase())?.[0] : undefined;
  // A pattern may also match the letters before the suffix that the slug names.
  const namedSuffix = rule.slug.replace(/^ending-/, '');
  return match?.endsWith(namedSuffix) ? namedSuffix : match;
}

/** Adds to `match` the end of the lemma that triggers its rule. */
export function createRuleReference(
  noun: NounRow,
  match: RuleMatch,
  rules: readonly ArticleRule[],
): RuleReference {
  const rule = rules.find(({ slug }) => slug === match.slug);
  const ending = rule && findEnding(noun, rule);
  const isAtEnd = ending && noun.lemma.toLowerCase().endsWith(ending);
  return { ...match, ending: isAtEnd ? noun.lemma.slice(-ending.length) : null };
}
