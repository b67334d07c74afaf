export { readArticleRules, type ArticleRule } from './articleRules';
export { matchArticleRules, type NounRuleMatches } from './matchArticleRules';
export type { RuleNoun } from './nounFeatures';
