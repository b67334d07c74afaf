export { readArticleRules, type ArticleRule } from './articleRules';
export { matchArticleRules, type NounRuleMatches, type RuleMatch } from './matchArticleRules';
export type { RuleNoun } from './nounFeatures';
