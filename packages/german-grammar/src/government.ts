import type { GrammaticalCase } from './categories';

/** A complement that a word requires: `helfen` + dative, `stolz auf` + accusative. */
export interface Government {
  preposition: string | null;
  grammaticalCase: GrammaticalCase;
}
