import type { Frequencies } from '../sources/frequencies';
import { cleanTranslation } from './cleanTranslation';
import { appendToGroup, type PartOfSpeech, type TargetEntry } from './targetEntries';

/** One German gloss in the first sense of a Japanese word. */
interface JmdictGloss {
  german: string;
  gender: string | null;
  japanese: string;
  partsOfSpeech: PartOfSpeech[];
  /** Position of the gloss within the sense, from 0. */
  glossIndex: number;
  /** True if JMdict gives the word a priority tag, such as `ichi1` or `news1`. */
  isCommon: boolean;
  hasOneSense: boolean;
}

export type JmdictIndex = ReadonlyMap<string, JmdictGloss[]>;

const PART_OF_SPEECH_PATTERNS: [PartOfSpeech, RegExp][] = [
  ['n', /\(noun \(common\)/],
  ['v', /\((Godan|Ichidan|suru) verb/],
  ['adj', /\((adjective|adjectival nouns)/],
  ['adv', /\(adverb \(/],
];
const RESTRICTED_USAGE_PATTERN =
  /Note: .*(archai|obsolete|obscure|rare|slang|vulgar|derogatory|sensitive|honorific|humble|abbreviation|colloquial)/;

function selectSpelling(headline: string, isUsuallyKana: boolean): string {
  const spellings = headline.replace(/\/[^/]*\/|\[\w+\]|\([^)]*\)/g, '').split(',');
  const kanaSpelling = spellings.find((spelling) => !/\p{Script=Han}/u.test(spelling));
  return ((isUsuallyKana ? kanaSpelling : spellings[0]) ?? '').trim();
}

/** Parses one entry of the FreeDict edition of JMdict. */
function parseJmdictEntry(text: string): JmdictGloss[] {
  if (RESTRICTED_USAGE_PATTERN.test(text)) {
    return [];
  }
  const [headline = '', ...lines] = text.trimEnd().split('\n');
  const senses = (lines.at(-1) ?? '')
    .replace(/^\s*Note: word usually written using kana alone/, '')
    .split(/\(\d+\) /)
    .filter((sense) => sense.trim() !== '');
  const japanese = selectSpelling(headline, text.includes('usually written using kana'));
  const partsOfSpeech = PART_OF_SPEECH_PATTERNS.filter(([, pattern]) => pattern.test(text)).map(
    ([partOfSpeech]) => partOfSpeech,
  );
  return (senses[0] ?? '').split(', ').flatMap((gloss, glossIndex) => {
    const [, gender = null, german] = /^(?:\(([mfn])\) )?([\p{L} -]+)$/u.exec(gloss.trim()) ?? [];
    const isCommon = /\[(ichi|news|spec|gai)\d\]/.test(headline);
    const hasOneSense = senses.length === 1;
    return german
      ? [{ german, gender, japanese, partsOfSpeech, glossIndex, isCommon, hasOneSense }]
      : [];
  });
}

export function indexJmdict(entryTexts: readonly string[]): JmdictIndex {
  const index = new Map<string, JmdictGloss[]>();
  for (const gloss of entryTexts.flatMap(parseJmdictEntry)) {
    appendToGroup(index, gloss.german, gloss);
  }
  return index;
}

/**
 * Returns the best Japanese word, if any: one that `confirmedWords` holds, else one whose first gloss
 * is the lemma and that either has a priority tag, or has one sense and is in `vocabulary`.
 */
export function selectJmdictTranslations(
  entry: TargetEntry,
  index: JmdictIndex,
  confirmedWords: readonly string[],
  vocabulary: Frequencies,
): string[] {
  const glosses = (index.get(entry.lemma) ?? []).filter(
    ({ partsOfSpeech, gender, japanese }) =>
      partsOfSpeech.includes(entry.partOfSpeech) &&
      (gender === null || entry.genders.some((entryGender) => entryGender === gender)) &&
      cleanTranslation(japanese, 'ja', entry) !== null,
  );
  const agreedWord = confirmedWords.find((word) =>
    glosses.some(({ japanese }) => japanese === word),
  );
  if (agreedWord !== undefined) {
    return [agreedWord];
  }
  if (entry.isAmbiguous || confirmedWords.length > 0) {
    return [];
  }
  const getZipf = ({ japanese }: JmdictGloss) => vocabulary.get(japanese) ?? 0;
  return glosses
    .filter((gloss) => gloss.glossIndex === 0)
    .filter((gloss) => gloss.isCommon || (gloss.hasOneSense && getZipf(gloss) > 0))
    .sort(
      (left, right) =>
        Number(right.isCommon) - Number(left.isCommon) || getZipf(right) - getZipf(left),
    )
    .slice(0, 1)
    .map(({ japanese }) => japanese);
}
