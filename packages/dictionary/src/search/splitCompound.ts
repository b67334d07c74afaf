import type { Database } from '../database';
import { selectRows, sql } from '../sql';
import { foldLetters } from '../text/foldText';
import { SpellingDistance, getSpellingDistance } from '../text/spellingDistance';

/** `nounStem` is a noun without its final -e (Schul-); `other` is uninflected (Hoch-, Vor-). */
export const COMPOUND_ROLES = ['noun', 'plural', 'nounStem', 'verbStem', 'other'] as const;
export type CompoundRole = (typeof COMPOUND_ROLES)[number];

const MIN_WORD_LENGTH = 5;
const MAX_WORD_LENGTH = 80;
const MIN_PART_LENGTH = 2;
const MAX_PART_LENGTH = 24;

// A split's cost is the sum of its parts' negative log probabilities, in hundredths of a Zipf unit.
const MAX_FREQUENCY = 900;
const LINKING_ELEMENT_COST = 40;
const UNUSUAL_LINKING_COST = 120;
const MISSING_UMLAUT_COST = 150;
const MODIFIER_COSTS = { noun: 0, plural: 60, nounStem: 70, verbStem: 70, other: 100 };
const HEAD_COSTS: Partial<Record<CompoundRole, number>> = { noun: 0, plural: 120 };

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

interface PartRow {
  key: string;
  rank: number;
  role: CompoundRole;
  spelling: string;
  /** The Zipf frequency in hundredths. */
  frequency: number;
}

export interface SplitPart {
  rank: number;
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

function getRoleCost(row: PartRow, isHead: boolean, word: string): number {
  if (!isHead) {
    return MODIFIER_COSTS[row.role];
  }
  const isSuffix = SUFFIX_HOMOGRAPH.test(row.key) && DERIVATIONAL_ENDING.test(word);
  return isSuffix ? Infinity : (HEAD_COSTS[row.role] ?? Infinity);
}

/** Finds the cheapest sequence of parts that covers `word`, by dynamic programming. */
function findCheapestSplit(word: string, rows: PartRow[]): Split | undefined {
  const { letters, ranges } = foldLetters(word);
  const splitsByEnd = new Map<number, Split>([[0, { cost: 0, parts: [] }]]);
  ranges.forEach(({ start: offset }, start) => {
    const precedingSplit = splitsByEnd.get(start);
    if (!precedingSplit) {
      return;
    }
    for (const row of rows.filter(({ key }) => key !== letters && letters.startsWith(key, start))) {
      const end = start + row.key.length;
      const isHead = end === letters.length;
      const text = word.slice(offset, ranges[end - 1]?.end);
      const isMisspelled = getSpellingDistance(text, row.spelling) === SpellingDistance.folded;
      const partCost =
        MAX_FREQUENCY -
        row.frequency +
        getRoleCost(row, isHead, word) +
        (isMisspelled ? MISSING_UMLAUT_COST : 0);
      for (const linkingElement of listLinkingElements(row, letters.slice(end, -1))) {
        const cost = precedingSplit.cost + partCost + getLinkingCost(row, linkingElement, rows);
        if (cost < (splitsByEnd.get(end + linkingElement.length)?.cost ?? Infinity)) {
          const parts = [...precedingSplit.parts, { rank: row.rank, offset, text, linkingElement }];
          splitsByEnd.set(end + linkingElement.length, { cost, parts });
        }
      }
    }
  });
  return splitsByEnd.get(letters.length);
}

/** Splits all of `word` into known parts that end in a noun, or resolves to null. */
export async function splitCompound(database: Database, word: string): Promise<RankedSplit | null> {
  const { letters } = foldLetters(word);
  if (letters.length < MIN_WORD_LENGTH || letters.length > MAX_WORD_LENGTH || word.includes(' ')) {
    return null;
  }
  const rows = await selectParts(database, letters);
  const split = findCheapestSplit(word, rows);
  if (!split) {
    return null;
  }
  const nouns = rows.filter((row) => row.role === 'noun' && letters.endsWith(row.key));
  const head = nouns.find((row) => row.rank === split.parts.at(-1)?.rank);
  const homonyms = nouns.filter((row) => row.spelling === head?.spelling && row !== head);
  return { parts: split.parts, headHomonymRanks: homonyms.map((row) => row.rank) };
}
