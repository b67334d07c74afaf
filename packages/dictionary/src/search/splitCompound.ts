import type { Database } from '../database';
import { selectRows, sql } from '../sql';
import { foldLetters } from '../text/foldText';
import { SpellingDistance, getSpellingDistance } from '../text/spellingDistance';

/** `nounStem` is a noun without its final -e (Schul-); `other` is uninflected (Vor-, Drei-). */
export const COMPOUND_ROLES = [
  'noun',
  'plural',
  'nounStem',
  'verbStem',
  'adjective',
  'other',
] as const;
export type CompoundRole = (typeof COMPOUND_ROLES)[number];

const MIN_WORD_LENGTH = 5;
const MAX_WORD_LENGTH = 80;
const MIN_PART_LENGTH = 2;
const MAX_PART_LENGTH = 24;
const CAPITALIZED = /^\p{Lu}/u;

// A split's cost is the sum of its parts' negative log probabilities, in hundredths of a Zipf unit.
const MAX_FREQUENCY = 900;
const LINKING_ELEMENT_COST = 40;
const UNUSUAL_LINKING_COST = 120;
const MISSING_UMLAUT_COST = 150;
const MODIFIER_COSTS = {
  noun: 0,
  plural: 60,
  nounStem: 70,
  verbStem: 70,
  adjective: 100,
  other: 100,
};
const INFLECTED_NOUN_COST = 120;
/** For a last part that is no noun. A capital letter makes it less likely, but Linksabbiegen has one. */
const OTHER_HEAD_COSTS = { lowerCase: 100, capitalized: 250 };
/** For the unknown text before a hyphen, as in DFB-Pokal. Any single known part costs less. */
const UNKNOWN_SEGMENT_COST = 900;

/** The inflectional endings that may follow the last part. */
const HEAD_ENDINGS: Partial<Record<CompoundRole, RegExp>> = {
  noun: /^(?:e?s|n)?$/,
  plural: /^n?$/,
  adjective: /^(?:er|e?st(?=e))?(?:e[mnrs]?)?$/,
  verbStem: /^e?n(?:d(?:e[mnrs]?)?)?$/,
};

/** The linking elements of a role, each with the ending that the part must have. */
const LINKING_ELEMENTS: Partial<Record<CompoundRole, [string, RegExp][]>> = {
  noun: [
    ['s', /[^s]$/],
    ['n', /[elr]$/],
    ['ns', /e$/],
    ['nen', /in$/],
    ...['e', 'en', 'er', 'es', 'ens'].map((element): [string, RegExp] => [element, /[^e]$/]),
  ],
  nounStem: [['s', /[^s]$/]],
  verbStem: [['e', /[bdgst]$/]],
};

/** Suffixes that are spelled like the nouns Schaft, Ion, Ei, Bar, Los and Haft. */
const DERIVATIONAL_ENDING = /(?:schaft|[st]ion|e[lr]ei)(?:en)?$|^\p{Ll}.*(?:bar|los|haft)$/u;
const SUFFIX_HOMOGRAPH = /^(?:schaft|ion|ionen|ei|bar|los|haft)$/;
/** As suffixes these have lost their meanings: regenartig is not well-behaved. */
const ADJECTIVE_SUFFIX = /^(?:artig|bar|los|m(?:a|ae)ssig)$/;

interface PartRow {
  key: string;
  rank: number;
  role: CompoundRole;
  spelling: string;
  /** The Zipf frequency in hundredths. */
  frequency: number;
}

export interface SplitPart extends PartRow {
  /** The offset of `text` in the word. */
  offset: number;
  text: string;
  linkingElement: string;
}

interface Split {
  cost: number;
  parts: SplitPart[];
}

export interface RankedSplit {
  parts: SplitPart[];
  endsInNoun: boolean;
  /** Other nouns that are spelled like the last part. */
  headHomonymRanks: number[];
}

async function selectParts(database: Database, letters: string): Promise<PartRow[]> {
  const rows = await selectRows<Omit<PartRow, 'role'> & { roleIndex: number }>(
    database,
    sql`WITH RECURSIVE numbers (value) AS
        (SELECT 1 UNION ALL SELECT value + 1 FROM numbers WHERE value < ${letters.length})
      SELECT key, rank, role_index AS roleIndex, coalesce(spelling, key) AS spelling, frequency
      FROM compound_parts WHERE key IN
        (SELECT substr(${letters}, start.value, size.value) FROM numbers start, numbers size
          WHERE size.value BETWEEN ${MIN_PART_LENGTH} AND ${MAX_PART_LENGTH}
            AND start.value + size.value <= ${letters.length + 1})
      ORDER BY rank`,
  );
  return rows.map((row) => ({ ...row, role: COMPOUND_ROLES[row.roleIndex] as CompoundRole }));
}

function listLinkingElements(row: PartRow, followingLetters: string): string[] {
  const elements = (LINKING_ELEMENTS[row.role] ?? [])
    .filter(([element, ending]) => followingLetters.startsWith(element) && ending.test(row.key))
    .map(([element]) => element);
  return ['', ...elements];
}

/** -ns- is rare, and so are -e- and -er- unless the plural has them: Heldersatz is not Held-er-Satz. */
function getLinkingCost(row: PartRow, linkingElement: string, rows: PartRow[]): number {
  const isUnusual =
    row.role === 'noun' &&
    /^(?:er?|e?ns)$/.test(linkingElement) &&
    !rows.some(({ rank, key }) => rank === row.rank && key === row.key + linkingElement);
  return (linkingElement ? LINKING_ELEMENT_COST : 0) + (isUnusual ? UNUSUAL_LINKING_COST : 0);
}

function isNoun({ role }: PartRow): boolean {
  return role === 'noun' || role === 'plural';
}

function isAdjectiveSuffix(row: PartRow): boolean {
  return !isNoun(row) && ADJECTIVE_SUFFIX.test(row.key);
}

function getHeadCost(row: PartRow, ending: string, word: string): number {
  if (!HEAD_ENDINGS[isAdjectiveSuffix(row) ? 'adjective' : row.role]?.test(ending)) {
    return Infinity;
  }
  if (!isNoun(row)) {
    return CAPITALIZED.test(word) ? OTHER_HEAD_COSTS.capitalized : OTHER_HEAD_COSTS.lowerCase;
  }
  if (SUFFIX_HOMOGRAPH.test(row.key) && DERIVATIONAL_ENDING.test(word)) {
    return Infinity;
  }
  return row.role === 'noun' && ending === '' ? 0 : INFLECTED_NOUN_COST;
}

function getPartCost(row: PartRow, text: string): number {
  const isMisspelled = getSpellingDistance(text, row.spelling) === SpellingDistance.folded;
  return MAX_FREQUENCY - row.frequency + (isMisspelled ? MISSING_UMLAUT_COST : 0);
}

/** Finds the cheapest sequence of parts that covers `word`, by dynamic programming. */
function findCheapestSplit(word: string, rows: PartRow[]): Split | undefined {
  const { letters, ranges } = foldLetters(word);
  const segmentStarts = ranges.flatMap(({ start }, index) =>
    index === 0 || word[start - 1] === '-' ? [index] : [],
  );
  const splitsByEnd = new Map<number, Split>([[0, { cost: 0, parts: [] }]]);
  ranges.forEach(({ start: offset }, start) => {
    const precedingSplit = splitsByEnd.get(start);
    if (!precedingSplit) {
      return;
    }
    const extendSplit = (end: number, addedCost: number, ...addedParts: SplitPart[]) => {
      const cost = precedingSplit.cost + addedCost;
      if (cost < (splitsByEnd.get(end)?.cost ?? Infinity)) {
        splitsByEnd.set(end, { cost, parts: [...precedingSplit.parts, ...addedParts] });
      }
    };
    const nextSegmentStart = segmentStarts.find((index) => index > start);
    if (segmentStarts.includes(start) && nextSegmentStart !== undefined) {
      extendSplit(nextSegmentStart, UNKNOWN_SEGMENT_COST);
    }
    for (const row of rows.filter(({ key }) => letters.startsWith(key, start))) {
      const end = start + row.key.length;
      const text = word.slice(offset, ranges[end - 1]?.end);
      const part = { ...row, offset, text, linkingElement: '' };
      const partCost = getPartCost(row, text);
      if (start > 0) {
        extendSplit(letters.length, partCost + getHeadCost(row, letters.slice(end), word), part);
      }
      if (end < letters.length) {
        for (const linkingElement of listLinkingElements(row, letters.slice(end, -1))) {
          const cost =
            partCost + MODIFIER_COSTS[row.role] + getLinkingCost(row, linkingElement, rows);
          extendSplit(end + linkingElement.length, cost, { ...part, linkingElement });
        }
      }
    }
  });
  return splitsByEnd.get(letters.length);
}

/** Splits `word` into known parts, or resolves to null. */
export async function splitCompound(database: Database, word: string): Promise<RankedSplit | null> {
  const { letters } = foldLetters(word);
  if (letters.length < MIN_WORD_LENGTH || letters.length > MAX_WORD_LENGTH || word.includes(' ')) {
    return null;
  }
  const rows = await selectParts(database, letters);
  const parts = findCheapestSplit(word, rows)?.parts ?? [];
  const head = parts.at(-1);
  if (!head) {
    return null;
  }
  if (!isNoun(head)) {
    const endsInSuffix = parts.length > 1 && isAdjectiveSuffix(head);
    return {
      parts: endsInSuffix ? parts.slice(0, -1) : parts,
      endsInNoun: false,
      headHomonymRanks: [],
    };
  }
  const homonyms = rows.filter(
    ({ role, key, spelling, rank }) =>
      role === head.role && key === head.key && spelling === head.spelling && rank !== head.rank,
  );
  return { parts, endsInNoun: true, headHomonymRanks: homonyms.map(({ rank }) => rank) };
}
