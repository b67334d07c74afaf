import type { Annotations } from '@wortfarbe/dictionary';
import { getDeclensionGroup, isSeparableVerb, type PronounParts } from '@wortfarbe/german-grammar';

import type { Content } from '../content/readContent';
import type { NounRuleMatches } from '../rules';
import { groupBy } from './groupBy';
import type { RankedEntry } from './rankEntries';

function getPronounParts(entry: RankedEntry): PronounParts | null {
  const { wordType, grammar } = entry;
  return wordType === 'pronoun' || wordType === 'article' || wordType === 'question'
    ? grammar
    : null;
}

function getDeclensionGroupKey(entry: RankedEntry): string | null {
  const parts = getPronounParts(entry);
  return parts && getDeclensionGroup(parts);
}

function getBaseVerbLemma({ wordType, grammar }: RankedEntry): string | null {
  return wordType === 'verb' && isSeparableVerb(grammar) ? grammar.baseInfinitive : null;
}

function omitEmpty<Item>(items: Item[] | undefined): Item[] | undefined {
  return items?.length ? items : undefined;
}

/** Returns a function from an entry to its annotations. Related entries keep the order of `entries`. */
export function createAnnotator(
  content: Content,
  entries: readonly RankedEntry[],
  ruleMatches: ReadonlyMap<number, NounRuleMatches>,
): (entry: RankedEntry) => Annotations {
  const examplesById = groupBy(content.examples, ({ row }) => row.id);
  const cellExamplesById = groupBy(content.cellExamples, ({ row }) => row.id);
  const entriesByLemma = groupBy(entries, ({ lemma }) => lemma);
  const verbsByBaseLemma = groupBy(entries, getBaseVerbLemma);
  const decliningPronouns = entries.filter((entry) => getDeclensionGroupKey(entry) !== null);
  const pronounsByGroup = groupBy(decliningPronouns, getDeclensionGroupKey);

  return (entry) => {
    const listOtherIds = (group: RankedEntry[] | undefined) =>
      omitEmpty(group?.filter((other) => other !== entry).map(({ id }) => id));
    const cellExamples = cellExamplesById
      .get(entry.id)
      ?.map(({ row }) => [row.formKey, row.german]);
    return {
      labels: omitEmpty(entry.labels),
      categories: entry.wordType === 'noun' ? entry.categories : undefined,
      rule: ruleMatches.get(entry.id)?.primary,
      examples: examplesById
        .get(entry.id)
        ?.map(({ row: { german, english } }) => ({ german, english })),
      cellExamples: cellExamples && Object.fromEntries(cellExamples),
      pronounKind: getPronounParts(entry)?.kind,
      homonymIds: listOtherIds(entriesByLemma.get(entry.lemma)),
      separableVerbIds:
        entry.wordType === 'verb' ? listOtherIds(verbsByBaseLemma.get(entry.lemma)) : undefined,
      declinesAlikeIds: listOtherIds(pronounsByGroup.get(getDeclensionGroupKey(entry))),
    };
  };
}
