import type { VerbParts } from './verbParts';

type InfinitiveParts = Pick<
  VerbParts,
  'baseInfinitive' | 'particle' | 'complement' | 'reflexiveCase'
>;

/** The particle as it is written in front of the verb: `wiederher` for `wieder her`. */
export function getAttachedParticle(parts: Pick<VerbParts, 'particle'>): string {
  return (parts.particle ?? '').split(' ').join('');
}

/** The citation form: `aufstehen`, `sich beeilen`, `sich Mühe geben`. */
export function formatVerbLemma(parts: InfinitiveParts): string {
  const verb = getAttachedParticle(parts) + parts.baseInfinitive;
  return [parts.reflexiveCase && 'sich', parts.complement, verb].filter(Boolean).join(' ');
}
