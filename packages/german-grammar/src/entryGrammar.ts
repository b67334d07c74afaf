import type { AdjectiveParts } from './adjective/adjectiveParts';
import type { NounParts } from './noun/nounParts';
import type { PronounParts } from './pronoun/pronounParts';
import type { VerbParts } from './verb';
import type {
  AdverbGrammar,
  ConjunctionGrammar,
  InterjectionGrammar,
  NumberGrammar,
  ParticleGrammar,
  PrepositionGrammar,
} from './wordClasses';

export interface GrammarByWordType {
  noun: NounParts;
  verb: VerbParts;
  adjective: AdjectiveParts;
  adverb: AdverbGrammar;
  pronoun: PronounParts;
  preposition: PrepositionGrammar;
  conjunction: ConjunctionGrammar;
  article: PronounParts;
  particle: ParticleGrammar;
  interjection: InterjectionGrammar;
  question: PronounParts;
  number: NumberGrammar;
}

/** The fields of a dictionary entry that determine its forms, discriminated by `wordType`. */
export type EntryGrammar = {
  [Type in keyof GrammarByWordType]: {
    wordType: Type;
    lemma: string;
    grammar: GrammarByWordType[Type];
  };
}[keyof GrammarByWordType];
