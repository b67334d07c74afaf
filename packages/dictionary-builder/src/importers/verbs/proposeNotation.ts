import {
  CORE_PARTICLES,
  INSEPARABLE_PREFIXES,
  IS_SEPARABLE_BY_DUAL_PREFIX,
  NOTATION_BY_INFINITIVE,
  OTHER_PARTICLES,
} from './affixes';
import { IRREGULAR_VERBS } from './verbNotation';

type InfinitiveSet = Pick<ReadonlySet<string>, 'has'>;

const PREFIXES_BY_LENGTH = [
  ...CORE_PARTICLES,
  ...OTHER_PARTICLES,
  ...IS_SEPARABLE_BY_DUAL_PREFIX.keys(),
  ...INSEPARABLE_PREFIXES,
].sort((left, right) => right.length - left.length);

/** A valid syllable onset, a stem vowel, and an infinitive ending after it. */
const ROOT_PATTERN =
  /^(sch[lmnrw]?|s[pt][lr]?|sk|pf[lr]?|[bfgkp][lr]|[dtw]r|[gk]n|zw|qu|[cpt]h|[b-df-hj-np-tvwz])?[aeiouyäöü].*e[lr]?n$/;

/** Roots that are transitive and weak after most prefixes (aufhängen, verhängen). */
const WEAK_AFTER_PREFIX = new Set(['hängen']);

/** Excludes the chance spellings of a prefix: bei-ßen, an-alysieren, be-ugen. */
function isPlausibleRoot(prefix: string, remainder: string): boolean {
  const isInseparable = INSEPARABLE_PREFIXES.includes(prefix);
  const isLoanword = remainder.endsWith('ieren') && prefix.length <= 2;
  const completesDiphthong = /[eiu]$/.test(prefix) && /^(i|u[^mnr]|e[^hinr])/.test(remainder);
  const isSuffix = /^(ig|el|er)e?n$/.test(remainder);
  const isProductive =
    isInseparable || CORE_PARTICLES.includes(prefix) || IS_SEPARABLE_BY_DUAL_PREFIX.has(prefix);
  return (
    isProductive && ROOT_PATTERN.test(remainder) && !isLoanword && !completesDiphthong && !isSuffix
  );
}

function isSeparable(prefix: string, ipa: string | null): boolean {
  const defaultReading = IS_SEPARABLE_BY_DUAL_PREFIX.get(prefix);
  if (defaultReading === undefined) {
    return !INSEPARABLE_PREFIXES.includes(prefix);
  }
  return ipa?.includes('ˈ') ? ipa.startsWith('ˈ') : defaultReading;
}

/**
 * Proposes the boundary marks of `infinitive` (see parseVerbNotation) from its spelling, the
 * `attestedInfinitives` that it may contain, and the stress in `ipa`. The result needs review.
 */
export function proposeNotation(
  infinitive: string,
  attestedInfinitives: InfinitiveSet,
  ipa: string | null = null,
): string {
  const listedNotation = NOTATION_BY_INFINITIVE.get(infinitive);
  if (listedNotation) {
    return listedNotation;
  }
  if (IRREGULAR_VERBS.has(infinitive)) {
    return `*${infinitive}`;
  }
  const prefixes = PREFIXES_BY_LENGTH.filter((prefix) => infinitive.startsWith(prefix));
  const prefix =
    prefixes.find((candidate) => attestedInfinitives.has(infinitive.slice(candidate.length))) ??
    prefixes.find((candidate) => isPlausibleRoot(candidate, infinitive.slice(candidate.length)));
  if (!prefix) {
    return infinitive;
  }
  const remainder = infinitive.slice(prefix.length);
  const remainderNotation = WEAK_AFTER_PREFIX.has(remainder)
    ? proposeNotation(remainder, attestedInfinitives).replace('*', '')
    : proposeNotation(remainder, attestedInfinitives);
  if (isSeparable(prefix, ipa)) {
    return `${prefix}/${remainderNotation}`;
  }
  // A particle inside an inseparable prefix marks a weak verb made from a noun: beauftragen.
  return /[/+]/.test(remainderNotation)
    ? `${prefix}_${remainder}`
    : `${prefix}_${remainderNotation.replace(/^_/, '')}`;
}
