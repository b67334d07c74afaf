import { isPreteritePresent } from './conjugationClass';
import type { ImperativePerson } from './formKeys';
import { addVowelEnding, splitInfinitive, splitThirdPerson } from './simpleTenses';
import { getVerbStem, hasUnstressedStemSyllable, needsLinkingE } from './stems';
import type { VerbParts } from './verbParts';
import { addEndings, type VerbWord } from './verbWord';

type ImperativeParadigm = Record<ImperativePerson, VerbWord[]>;

const SEIN_IMPERATIVE: ImperativeParadigm = {
  du: addEndings('sei', ''),
  wir: addEndings('sei', 'en'),
  ihr: addEndings('sei', 'd'),
  Sie: addEndings('sei', 'en'),
};

/** Verbs that change e to i keep the change and take no ending: lies, nimm. Werden does not. */
function findRaisedStem({ baseInfinitive, present }: VerbParts): string | undefined {
  const { stem } = splitThirdPerson(present[0] ?? '', baseInfinitive);
  const isRaised = stem !== getVerbStem(baseInfinitive) && /ie?[^aeiouäöü]+$/.test(stem);
  return isRaised && !['werden', 'wissen'].includes(baseInfinitive) ? stem : undefined;
}

function getSingularImperative(parts: VerbParts): VerbWord[] {
  const { baseInfinitive } = parts;
  const raisedStem = findRaisedStem(parts);
  if (raisedStem) {
    // `siehe` introduces a reference in a text: siehe Seite 3.
    const isPlainSehen =
      baseInfinitive === 'sehen' && !parts.particle && !parts.complement && !parts.reflexiveCase;
    return isPlainSehen ? addEndings(raisedStem, '', 'e') : addEndings(raisedStem, '');
  }
  const stem = getVerbStem(baseInfinitive);
  // Stems in d or t need no linking -e if they change their vowel: halte or halt, but arbeite.
  if (needsLinkingE(stem) && !parts.present.includes(`${stem}et`) && baseInfinitive !== 'werden') {
    return addEndings(stem, 'e', '');
  }
  const requiresEnding =
    needsLinkingE(stem) ||
    hasUnstressedStemSyllable(baseInfinitive) ||
    isPreteritePresent(parts) ||
    /([^e]ig|ie)$/.test(stem);
  if (requiresEnding) {
    return addVowelEnding(baseInfinitive);
  }
  return addEndings(stem, '', 'e');
}

/** Returns null for a verb that has no imperative: modal verbs and those without a du form. */
export function conjugateImperative(parts: VerbParts): ImperativeParadigm | null {
  const { baseInfinitive } = parts;
  if (parts.kind !== 'full' || (isPreteritePresent(parts) && baseInfinitive !== 'wissen')) {
    return null;
  }
  if (baseInfinitive === 'sein') {
    return SEIN_IMPERATIVE;
  }
  const stem = getVerbStem(baseInfinitive);
  const plural = [splitInfinitive(baseInfinitive)];
  return {
    du: getSingularImperative(parts),
    wir: plural,
    ihr: addEndings(stem, needsLinkingE(stem) ? 'et' : 't'),
    Sie: plural,
  };
}
