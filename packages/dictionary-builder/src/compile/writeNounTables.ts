import {
  CEFR_LEVELS,
  getNounSourceKey,
  getQuizEligibility,
  type NounSource,
} from '@wortfarbe/dictionary';
import type { Database as Connection } from 'better-sqlite3';

import type { Content } from '../content/readContent';
import type { NounRuleMatches } from '../rules';
import { groupBy } from './groupBy';
import type { RankedNoun } from './rankEntries';
import { createRowWriter } from './rowWriter';

const RULE_EXAMPLE_COUNT = 12;

function filterAskableNouns(nouns: readonly RankedNoun[]): RankedNoun[] {
  return nouns.filter(({ facets }) => getQuizEligibility(facets) === 'always');
}

function groupByCategory(nouns: readonly RankedNoun[]): Map<string, RankedNoun[]> {
  const memberships = nouns.flatMap((noun) => noun.categories.map((slug) => ({ slug, noun })));
  const groups = [...groupBy(memberships, ({ slug }) => slug)];
  return new Map(groups.map(([slug, members]) => [slug, members.map(({ noun }) => noun)]));
}

export function writeCategories(
  connection: Connection,
  content: Content,
  nouns: readonly RankedNoun[],
): void {
  const writeCategory = createRowWriter(connection, 'categories');
  const writeCategoryNoun = createRowWriter(connection, 'category_nouns');
  const nounsByCategory = groupByCategory(nouns);
  for (const { row } of content.categories) {
    const members = nounsByCategory.get(row.slug) ?? [];
    writeCategory(row.slug, row.icon, filterAskableNouns(members).length);
    members.forEach(({ rank }) => writeCategoryNoun(row.slug, rank));
  }
}

/** Numbers the nouns of each quiz source from 0, so that a sample is a set of positions. */
export function writeQuizNouns(connection: Connection, nouns: readonly RankedNoun[]): void {
  const writeQuizNoun = createRowWriter(connection, 'quiz_nouns');
  const writeSource = (source: NounSource, members: readonly RankedNoun[]) =>
    filterAskableNouns(members).forEach(({ id }, position) =>
      writeQuizNoun(getNounSourceKey(source), position, id),
    );
  writeSource({ kind: 'all' }, nouns);
  for (const cefr of CEFR_LEVELS) {
    const members = nouns.filter(({ level }) => level === cefr);
    writeSource({ kind: 'cefr', cefr }, members);
  }
  for (const [category, members] of groupByCategory(nouns)) {
    writeSource({ kind: 'category', category }, members);
  }
}

export function writeArticleRules(
  connection: Connection,
  { rules }: Content,
  nouns: readonly RankedNoun[],
  ruleMatches: ReadonlyMap<number, NounRuleMatches>,
): void {
  const writeRule = createRowWriter(connection, 'article_rules');
  const matches = nouns.flatMap(
    (noun) => ruleMatches.get(noun.id)?.matches.map((match) => ({ ...match, noun })) ?? [],
  );
  const matchesBySlug = groupBy(matches, ({ slug }) => slug);
  rules.forEach(({ slug, kind, gender }, position) => {
    const members = matchesBySlug.get(slug) ?? [];
    const listNouns = (isException: boolean) =>
      members.filter((match) => match.isException === isException).map(({ noun }) => noun);
    const examples = filterAskableNouns(listNouns(false)).slice(0, RULE_EXAMPLE_COUNT);
    const exceptions = listNouns(true);
    const idLists = [examples, exceptions].map((list) => JSON.stringify(list.map(({ id }) => id)));
    writeRule(slug, position, kind, gender, members.length, exceptions.length, ...idLists);
  });
}
