import { GENDERS } from '@wortfarbe/german-grammar';

import { CEFR_LEVELS, WORD_TYPES } from './classifications';

/** The properties of an entry that its `facets` column holds, one bit each. */
const FACETS = [
  ...CEFR_LEVELS,
  ...GENDERS,
  ...WORD_TYPES,
  'reflexive',
  'articleless',
  'sensitive',
] as const;
export type Facet = (typeof FACETS)[number];

const BIT_BY_FACET = new Map(FACETS.map((facet, index) => [facet, 2 ** index]));

function getFacetBit(facet: Facet): number {
  const bit = BIT_BY_FACET.get(facet);
  if (bit === undefined) {
    throw new RangeError(`facet must be one of ${FACETS.join(', ')}; received "${facet}"`);
  }
  return bit;
}

export function encodeFacets(facets: readonly Facet[]): number {
  return facets.reduce((bits, facet) => bits | getFacetBit(facet), 0);
}

export function hasFacet(bits: number, facet: Facet): boolean {
  return (bits & getFacetBit(facet)) !== 0;
}

/** Returns the one of the mutually exclusive `candidates` that is set in `bits`. */
export function decodeFacet<Value extends Facet>(
  bits: number,
  candidates: readonly Value[],
): Value {
  const facet = candidates.find((candidate) => hasFacet(bits, candidate));
  if (facet === undefined) {
    throw new RangeError(`bits must include one of ${candidates.join(', ')}; received ${bits}`);
  }
  return facet;
}
