import type { Government } from '../government';

export const AUXILIARIES = ['haben', 'sein'] as const;
export type Auxiliary = (typeof AUXILIARIES)[number];

/**
 * What selects the auxiliary of a verb that takes both.
 * - `object`: haben with an accusative object, sein without one (fahren, brechen).
 * - `movement`: sein for a change of location, haben for the activity itself (schwimmen, tanzen).
 * - `region`: haben in the north, sein in southern Germany, Austria and Switzerland (stehen).
 * - `free`: both are standard with no difference in meaning (altern).
 */
export const AUXILIARY_RULES = ['object', 'movement', 'region', 'free'] as const;
export type AuxiliaryRule = (typeof AUXILIARY_RULES)[number];

/**
 * - `modal`: has no imperative.
 * - `impersonal`: its only subject is `es` (regnen).
 * - `thirdPerson`: its subject is a thing or an event, singular or plural (geschehen).
 */
export const VERB_KINDS = ['full', 'modal', 'impersonal', 'thirdPerson'] as const;
export type VerbKind = (typeof VERB_KINDS)[number];

export const REFLEXIVE_CASES = ['accusative', 'dative'] as const;
export type ReflexiveCase = (typeof REFLEXIVE_CASES)[number];

/** Principal parts of the base verb, without particle. Lists hold variants, preferred first. */
export interface PrincipalParts {
  /** `stehen` for aufstehen, `bereiten` for vorbereiten, `fahren` for Rad fahren. */
  baseInfinitive: string;
  /** Third person singular: `steht`. */
  present: string[];
  /** Third person singular: `stand`. */
  preterite: string[];
  /** Third person singular: `stünde`, `stände`. */
  subjunctive2: string[];
  /** `gestanden`. */
  participle2: string[];
}

export interface VerbParts extends PrincipalParts {
  /** Words of a fixed phrase that are written apart from the verb: `Rad`, `außer Kraft`. */
  complement: string | null;
  /** As written at the end of a main clause: `auf`; `wieder her` for wiederherstellen. */
  particle: string | null;
  /**
   * True if the particle precedes ge- and zu but stays attached to finite forms:
   * notlanden (ich notlande, notgelandet), missverstehen (misszuverstehen).
   */
  isParticleBound: boolean;
  reflexiveCase: ReflexiveCase | null;
  /** One or two, preferred first. */
  auxiliaries: Auxiliary[];
  /** Set exactly if `auxiliaries` has two items. */
  auxiliaryRule: AuxiliaryRule | null;
  kind: VerbKind;
  government: Government[];
}

export function isSeparableVerb(parts: VerbParts): boolean {
  return parts.particle !== null && !parts.isParticleBound;
}
