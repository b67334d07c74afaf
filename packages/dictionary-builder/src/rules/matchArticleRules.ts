import { ARTICLE_BY_GENDER, type Gender } from '@wortfarbe/german-grammar';

import type { ArticleRule } from './articleRules';
import { hasFeature, type RuleNoun } from './nounFeatures';
import { hasSeveralSyllables } from './syllables';

interface RuleMatch {
  slug: string;
  isException: boolean;
  /** The end of the lemma that triggers the rule: a suffix, or a compound's last noun. */
  ending: string | null;
}

export interface NounRuleMatches {
  /** The rule that the entry and the quiz show. */
  primary: RuleMatch;
  /** Every rule that applies, in order of precedence. */
  matches: RuleMatch[];
}

/** Returns `word` alone and after each article of the noun, which tells homonyms apart. */
function listNames(word: string, { grammar: { genders } }: RuleNoun): string[] {
  return [word, ...genders.map((gender) => `${ARTICLE_BY_GENDER[gender]} ${word}`)];
}

function isMember(noun: RuleNoun, members: string[]): boolean {
  return listNames(noun.grammar.lemma, noun).some((name) => members.includes(name));
}

function matchesPattern(noun: RuleNoun, rule: ArticleRule, pattern: RegExp): boolean {
  const { lemma, declension } = noun.grammar;
  const word = (noun.compoundHead ?? lemma).toLowerCase();
  // An adjectival noun's -e is an inflection. An acronym and a monosyllable have no suffix.
  if (declension === 'adjectival' || lemma === lemma.toUpperCase()) return false;
  if (rule.kind === 'ending' && !hasSeveralSyllables(word)) return false;
  return pattern.test(word) && !listNames(word, noun).some((name) => rule.exclusion?.test(name));
}

function appliesToNoun(rule: ArticleRule, noun: RuleNoun): boolean {
  return (
    (rule.scope === 'all' || noun.compoundHead === null) &&
    rule.features.every((feature) => hasFeature(noun, feature)) &&
    (rule.members.length === 0 || isMember(noun, rule.members)) &&
    (rule.pattern === null || matchesPattern(noun, rule, rule.pattern))
  );
}

function listApplicableRules(noun: RuleNoun, rules: ArticleRule[]): ArticleRule[] {
  const candidates = rules.filter((rule) => appliesToNoun(rule, noun));
  return candidates.filter(
    (rule) => !candidates.some((other) => rule.overridden_by.includes(other.slug)),
  );
}

function findEnding(rule: ArticleRule, { grammar: { lemma }, compoundHead }: RuleNoun) {
  return rule.gender === null && compoundHead !== null
    ? lemma.slice(-compoundHead.length)
    : (rule.endings.find((ending) => lemma.endsWith(ending)) ?? null);
}

function collectGendersByLemma(nouns: RuleNoun[]): Map<string, Gender[]> {
  const gendersByLemma = new Map<string, Gender[]>();
  for (const { lemma, genders } of nouns.map((noun) => noun.grammar)) {
    gendersByLemma.set(lemma, [...(gendersByLemma.get(lemma) ?? []), ...genders]);
  }
  return gendersByLemma;
}

/** Returns the matches by noun id. Nouns without an article of their own or a rule are absent. */
export function matchArticleRules(
  nouns: RuleNoun[],
  rules: ArticleRule[],
): Map<number, NounRuleMatches> {
  const gendersByLemma = collectGendersByLemma(nouns);
  const matchesById = new Map<number, NounRuleMatches>();
  for (const noun of nouns) {
    const { genders, isPluralOnly, takesNoArticle } = noun.grammar;
    if (isPluralOnly || takesNoArticle) continue;
    const headGenders = gendersByLemma.get(noun.compoundHead ?? '') ?? genders;
    const matches = listApplicableRules(noun, rules).map((rule) => {
      const expectedGenders = rule.gender === null ? headGenders : [rule.gender];
      const isException = !genders.some((gender) => expectedGenders.includes(gender));
      return { slug: rule.slug, isException, ending: findEnding(rule, noun) };
    });
    const [primary] = matches;
    if (primary) matchesById.set(noun.id, { primary, matches });
  }
  return matchesById;
}
