import type { ArticleRule } from '@wortfarbe/dictionary';

/** Rounds down, so that only a rule without exceptions shows 100. */
export function getReliabilityPercentage({
  nounCount,
  exceptionCount,
}: Pick<ArticleRule, 'nounCount' | 'exceptionCount'>): number {
  return nounCount === 0 ? 0 : Math.floor((100 * (nounCount - exceptionCount)) / nounCount);
}
