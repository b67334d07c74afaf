import type { DisplayLanguages, Language } from '../classifications';
import type { Database } from '../database';
import { selectRows, sql, type SqlFragment } from '../sql';
import type { RuleReference } from './details';
import { loadEntrySummaries, pickByIds } from './summaries';
import { getRequiredText, loadTexts, textKeys } from './texts';
import type { ArticleRule, ArticleRuleDetails, NounRule } from './types';

async function selectRules(
  database: Database,
  condition: SqlFragment,
  language: Language,
): Promise<ArticleRule[]> {
  const rows = await selectRows<Omit<ArticleRule, 'title' | 'explanation'>>(
    database,
    sql`SELECT slug, kind, gender, noun_count AS nounCount, exception_count AS exceptionCount
      FROM article_rules WHERE ${condition} ORDER BY position`,
  );
  const keys = rows.flatMap(({ slug }) => [
    textKeys.ruleTitle(slug),
    textKeys.ruleExplanation(slug),
  ]);
  const texts = await loadTexts(database, keys, language);
  return rows.map((row) => ({
    ...row,
    title: getRequiredText(texts, textKeys.ruleTitle(row.slug)),
    explanation: getRequiredText(texts, textKeys.ruleExplanation(row.slug)),
  }));
}

/** In display order. */
export function listArticleRules(database: Database, language: Language): Promise<ArticleRule[]> {
  return selectRules(database, sql`1`, language);
}

export async function loadArticleRule(
  database: Database,
  slug: string,
  { interfaceLanguage, translationLanguage }: DisplayLanguages,
): Promise<ArticleRuleDetails | null> {
  const [rule] = await selectRules(database, sql`slug = ${slug}`, interfaceLanguage);
  const [row] = await selectRows<{ exampleIds: string; exceptionIds: string }>(
    database,
    sql`SELECT example_ids AS exampleIds, exception_ids AS exceptionIds FROM article_rules
      WHERE slug = ${slug}`,
  );
  if (!rule || !row) {
    return null;
  }
  const exampleIds: number[] = JSON.parse(row.exampleIds);
  const exceptionIds: number[] = JSON.parse(row.exceptionIds);
  const ids = [...exampleIds, ...exceptionIds];
  const nouns = await loadEntrySummaries(database, ids, translationLanguage);
  return {
    ...rule,
    examples: pickByIds(nouns, exampleIds),
    exceptions: pickByIds(nouns, exceptionIds),
  };
}

/** Resolves to one rule, or null, for each of `references`. */
export async function loadNounRules(
  database: Database,
  references: readonly (RuleReference | undefined)[],
  language: Language,
): Promise<(NounRule | null)[]> {
  const slugs = [...new Set(references.flatMap((reference) => reference?.slug ?? []))];
  const rules =
    slugs.length > 0 ? await selectRules(database, sql`slug IN (${slugs})`, language) : [];
  return references.map((reference) => {
    const rule = rules.find(({ slug }) => slug === reference?.slug);
    return rule && reference ? { ...rule, ...reference } : null;
  });
}
