export interface VerbTerm {
  infinitive: string;
  complement: string | null;
  isReflexive: boolean;
}

const INFINITIVE_PATTERN = /^([a-zäöüß]*[aeiouyäöü][a-zäöüß]*e[lr]?n|[a-z]*(tun|knien)|sein)$/;

const PLACEHOLDER = String.raw`(?:jd[mns]?\.|jm?dn?\.|etw\.?|etwas|jemande?[mns]?)`;
const PREPOSITION = 'an|auf|aus|bei|für|gegen|in|mit|nach|über|um|unter|von|vor|zu';

/** An object slot such as `jdn.`, `jdm./etw.` or `mit etw.` */
const OBJECT_SLOT_PATTERN = new RegExp(
  `(?<=^| )(?:(?:${PREPOSITION})(?:/\\S+)? )?${PLACEHOLDER}(?:/\\S+)?(?= |$)`,
  'g',
);

/** Words that change with the subject or open a clause, so that the phrase is not fixed. */
const VARIABLE_WORD_PATTERN = /^(sein|ihr|mein|dein)(e[mnrs]?)?$|^(sich|es|wie|und|oder|nicht)$/;
const MAX_COMPLEMENT_WORD_COUNT = 3;

/** Splits a source's `term`, or returns null if it does not end in an infinitive. */
export function normalizeVerbTerm(term: string): VerbTerm | null {
  const words = term
    .replace(/\([^)]*\)/g, '')
    .replace(OBJECT_SLOT_PATTERN, '')
    .trim()
    .split(/\s+/);
  const infinitive = words.pop() ?? '';
  if (!INFINITIVE_PATTERN.test(infinitive)) {
    return null;
  }
  const isReflexive = words[0] === 'sich';
  const complementWords = isReflexive ? words.slice(1) : words;
  const isFixedPhrase =
    complementWords.length <= MAX_COMPLEMENT_WORD_COUNT &&
    complementWords.every((word) => /^\p{L}+$/u.test(word) && !VARIABLE_WORD_PATTERN.test(word));
  return isFixedPhrase
    ? { infinitive, complement: complementWords.join(' ') || null, isReflexive }
    : { infinitive, complement: null, isReflexive: false };
}
