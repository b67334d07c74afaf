import { encodeFacets } from '../facets';
import { bindInteger, sql, type SqlFragment } from '../sql';
import type { SearchFilters } from './types';

export function hasFilters({ gender, wordType, cefr, category }: SearchFilters): boolean {
  return [gender, wordType, cefr, category].some((value) => value !== undefined);
}

export function createFacetCondition(table: SqlFragment, filters: SearchFilters): SqlFragment {
  const { gender, wordType, cefr } = filters;
  const bits = encodeFacets([gender, wordType, cefr].filter((facet) => facet !== undefined));
  return bits === 0 ? sql`1` : sql`${table}.facets & ${bindInteger(bits)} = ${bindInteger(bits)}`;
}

export function createFilterCondition(table: SqlFragment, filters: SearchFilters): SqlFragment {
  const facetCondition = createFacetCondition(table, filters);
  if (filters.category === undefined) {
    return facetCondition;
  }
  // The unary plus stops the planner from driving the lookup by the category's nouns.
  return sql`${facetCondition} AND +${table}.rank IN
    (SELECT rank FROM category_nouns WHERE category = ${filters.category})`;
}
