import type { Language } from '../classifications';
import type { Database } from '../database';
import { selectRows, sql, type SqlFragment } from '../sql';
import { selectSummaries } from './summaries';
import { getRequiredText, loadTexts, textKeys } from './texts';
import type { Category, EntrySummary } from './types';

async function selectCategories(
  database: Database,
  condition: SqlFragment,
  language: Language,
): Promise<Category[]> {
  const rows = await selectRows<Omit<Category, 'name'>>(
    database,
    sql`SELECT slug, icon, askable_noun_count AS askableNounCount FROM categories
      WHERE ${condition} ORDER BY slug`,
  );
  const keys = rows.map(({ slug }) => textKeys.category(slug));
  const texts = await loadTexts(database, keys, language);
  return rows.map((row) => ({ ...row, name: getRequiredText(texts, textKeys.category(row.slug)) }));
}

/** Ordered by slug. */
export function listCategories(database: Database, language: Language): Promise<Category[]> {
  return selectCategories(database, sql`1`, language);
}

/** Keeps the order of `slugs`. */
export async function loadCategories(
  database: Database,
  slugs: readonly string[],
  language: Language,
): Promise<Category[]> {
  if (slugs.length === 0) {
    return [];
  }
  const categories = await selectCategories(database, sql`slug IN (${slugs})`, language);
  return categories.sort((left, right) => slugs.indexOf(left.slug) - slugs.indexOf(right.slug));
}

/** Ordered by level, then frequency. */
export async function listCategoryNouns(
  database: Database,
  slug: string,
  language: Language,
): Promise<EntrySummary[]> {
  const condition = sql`rank IN (SELECT rank FROM category_nouns WHERE category = ${slug})
    ORDER BY rank`;
  return [...(await selectSummaries(database, condition, language)).values()];
}
