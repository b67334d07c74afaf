import type { Government } from '../government';

export interface AdjectiveParts {
  lemma: string;
  /** The attributive stem that takes the endings: `hoh`, `teur`, `dunkl`, `leis`. */
  stem: string;
  /** Preferred first: `älter`. Empty if the adjective is not comparable. */
  comparatives: string[];
  /** Stems, preferred first: `ältest`. Empty if the adjective is not comparable. */
  superlatives: string[];
  isIndeclinable: boolean;
  government: Government[];
}
