import type { NounParts } from '@wortfarbe/german-grammar';

interface CompoundLexicon {
  nounsByLemma: ReadonlyMap<string, NounParts[]>;
  /** Lowercase words and inflected forms that can start a compound. */
  modifiers: ReadonlySet<string>;
}

const LINKING_ELEMENTS = ['', 's', 'es', 'n', 'en', 'e', 'er', 'ens'];
/** Endings that a word loses as a modifier: Schule → Schulhof, waschen → Waschmaschine. */
const DROPPED_ENDINGS = ['e', 'en', 'n'];
/**
 * These derive a noun from a prefixed verb (Besuch, Ausgang) instead of forming a compound.
 * The optional -s rejects splits such as Her|s|teller.
 */
const PREFIX_PATTERN =
  /^(ab|an|auf|aus|be|bei|dar|de|dis|durch|ein|ent|er|ex|fort|ge|her|hin|in|inter|kom|kon|miss|mit|nach|per|prä|pro|re|sub|trans|über|um|un|unter|ur|ver|vor|weg|wider|zer|zu|zurück|zusammen)s?$/;
/** Nouns that are spelt like a suffix. */
const SUFFIX_PATTERN = /^(ion|ode|schaft)$/;
const SHORT_WORDS = ['ei', 'öl'];

function isLongEnough(word: string): boolean {
  return word.length > 2 || SHORT_WORDS.includes(word);
}

function isModifier(text: string, modifiers: ReadonlySet<string>, endings: string[]): boolean {
  return LINKING_ELEMENTS.filter((element) => text.endsWith(element))
    .map((element) => text.slice(0, text.length - element.length))
    .filter(isLongEnough)
    .some((stem) => endings.some((ending) => modifiers.has(stem + ending)));
}

function inflectsAlike(compound: NounParts, head: NounParts): boolean {
  const sharesGender = compound.genders.some((gender) => head.genders.includes(gender));
  const sharesPlural = compound.plurals.some((plural) =>
    head.plurals.some((headPlural) => plural.toLowerCase().endsWith(headPlural.toLowerCase())),
  );
  const lacksPlural = compound.plurals.length === 0 || head.plurals.length === 0;
  return sharesGender && (sharesPlural || lacksPlural) && compound.declension === head.declension;
}

function findLongestHead(
  noun: NounParts,
  lexicon: CompoundLexicon,
  acceptsModifier: (text: string) => boolean,
): string | null {
  const word = noun.lemma.toLowerCase();
  for (let start = 2; start < word.length; start++) {
    const modifier = word.slice(0, start);
    const ending = word.slice(start);
    const headLemma = ending.charAt(0).toUpperCase() + ending.slice(1);
    if (
      isLongEnough(ending) &&
      !PREFIX_PATTERN.test(modifier) &&
      !SUFFIX_PATTERN.test(ending) &&
      lexicon.nounsByLemma.get(headLemma)?.some((head) => inflectsAlike(noun, head)) &&
      (modifier.endsWith('-') || acceptsModifier(modifier))
    ) {
      return headLemma;
    }
  }
  return null;
}

/**
 * Returns the longest last noun that inflects like `noun`, or null if `noun` is no compound.
 * A complete modifier wins over a shortened one: Wasser|zähler, not Wass|erzähler.
 */
export function findCompoundHead(noun: NounParts, lexicon: CompoundLexicon): string | null {
  const { modifiers } = lexicon;
  return (
    findLongestHead(noun, lexicon, (text) => isModifier(text, modifiers, [''])) ??
    findLongestHead(noun, lexicon, (text) => isModifier(text, modifiers, DROPPED_ENDINGS))
  );
}
