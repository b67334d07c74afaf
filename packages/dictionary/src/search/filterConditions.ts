import { encodeFacets } from '../facets';
import { bindInteger, sql, type SqlFragment } from '../sql';
import type { SearchFilters } from './types';

export function hasFilters({ gender, wordType, cefr }: SearchFilters): boolean {
  return [gender, wordType, cefr].some((value) => value !== undefined);
}

export function createFilterCondition(table: SqlFragment, filters: SearchFilters): SqlFragment {
  const { gender, wordType, cefr } = filters;
  const bits = encodeFacets([gender, wordType, cefr].filter((facet) => facet !== undefined));
  return bits === 0 ? sql`1` : sql`${table}.facets & ${bindInteger(bits)} = ${bindInteger(bits)}`;
}
