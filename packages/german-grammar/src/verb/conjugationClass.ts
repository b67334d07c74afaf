import { appendDentalEnding, getVerbStem } from './stems';
import type { PrincipalParts } from './verbParts';

type ConjugationClass = 'weak' | 'strong' | 'mixed' | 'irregular';

const IRREGULAR_INFINITIVES = ['haben', 'sein', 'tun', 'werden'];

/** True for wissen and the modal verbs, whose singular has no present endings: ich kann, er kann. */
export function isPreteritePresent({ baseInfinitive, present }: PrincipalParts): boolean {
  return baseInfinitive !== 'werden' && present.every((form) => !form.endsWith('t'));
}

/** Classifies a verb by the preferred variants of its principal parts. */
export function getConjugationClass(parts: PrincipalParts): ConjugationClass {
  if (IRREGULAR_INFINITIVES.includes(parts.baseInfinitive) || isPreteritePresent(parts)) {
    return 'irregular';
  }
  const [preterite = ''] = parts.preterite;
  const [participle = ''] = parts.participle2;
  if (!preterite.endsWith('te')) {
    return 'strong';
  }
  const weakPreterite = `${appendDentalEnding(getVerbStem(parts.baseInfinitive))}e`;
  return preterite === weakPreterite && participle.endsWith('t') ? 'weak' : 'mixed';
}
