import {
  loadDictionaryVersion,
  loadEntrySummaries,
  type Database,
  type EntrySummary,
  type SqlStatement,
} from '@wortfarbe/dictionary';
import { computeDueAt } from '../quiz/schedule';
import { createSerialQueue, type SerialQueue } from '../utils/createSerialQueue';
import { countScore } from '../utils/score';
import { buildAppStateStatement, loadAppState } from './appState';

/** Bounds a transaction, which every other read and write of the user database waits for. */
const BATCH_NOUN_COUNT = 100;
/** The replay yields the JavaScript thread after this long, so that touches and renders can run. */
const TIME_SLICE_MS = 8;
const DICTIONARY_VERSION_KEY = 'progressDictionaryVersion';

interface StaleNoun {
  id: number;
  ownerId: string;
  entryId: number;
  answers: { isCorrect: boolean; answeredAt: number }[];
}

type StaleNounRow = Omit<StaleNoun, 'answers'> & {
  /** Comma-separated, in no defined order. */
  missTimes: string | null;
  correctTimes: string | null;
};

const refreshQueues = new WeakMap<Database, SerialQueue>();

function buildAnswerTimesSql(isCorrect: boolean): string {
  return `SELECT group_concat(answered_at) FROM quiz_answers INDEXED BY quiz_answers_by_noun
          WHERE owner_id = stale.owner_id AND entry_id = stale.entry_id AND is_correct = ${Number(isCorrect)}`;
}

function parseAnswers(times: string | null, isCorrect: boolean): StaleNoun['answers'] {
  return times?.split(',').map((time) => ({ isCorrect, answeredAt: Number(time) })) ?? [];
}

/** Reads one row a noun, because the phones convert each row on the JavaScript thread. */
async function loadStaleNouns(database: Database): Promise<StaleNoun[]> {
  const rows = await database.query<StaleNounRow>(
    `SELECT id, owner_id AS ownerId, entry_id AS entryId,
            (${buildAnswerTimesSql(false)}) AS missTimes, (${buildAnswerTimesSql(true)}) AS correctTimes
     FROM stale_nouns AS stale ORDER BY id DESC LIMIT ${BATCH_NOUN_COUNT}`,
  );
  return rows.map(({ id, ownerId, entryId, missTimes, correctTimes }) => ({
    id,
    ownerId,
    entryId,
    answers: [...parseAnswers(missTimes, false), ...parseAnswers(correctTimes, true)].sort(
      (first, second) =>
        first.answeredAt - second.answeredAt || Number(first.isCorrect) - Number(second.isCorrect),
    ),
  }));
}

/** The statements do nothing if the noun's answers changed after they were read. */
function buildProgressStatements(
  { id, ownerId, entryId, answers }: StaleNoun,
  entry: EntrySummary | undefined,
): SqlStatement[] {
  const gender = entry?.genders[0];
  const { answerCount, correctCount } = countScore(answers);
  const progressStatement =
    entry && gender && entry.quizEligibility !== 'never' && answerCount > 0
      ? {
          sql: `INSERT OR REPLACE INTO noun_progress (owner_id, entry_id, gender, level, needs_star, answer_count, miss_count, due_at)
                SELECT owner_id, entry_id, ?, ?, ?, ?, ?, ? FROM stale_nouns WHERE id = ?`,
          parameters: [
            gender,
            entry.cefr,
            Number(entry.quizEligibility === 'whenStarred'),
            answerCount,
            answerCount - correctCount,
            computeDueAt(answers),
            id,
          ],
        }
      : {
          sql: `DELETE FROM noun_progress WHERE owner_id = ? AND entry_id = ?
                AND EXISTS (SELECT 1 FROM stale_nouns WHERE id = ?)`,
          parameters: [ownerId, entryId, id],
        };
  return [progressStatement, { sql: 'DELETE FROM stale_nouns WHERE id = ?', parameters: [id] }];
}

async function replayStaleNouns(database: Database, dictionary: Database): Promise<number> {
  let sliceStartMs = Date.now();
  let refreshedCount = 0;
  let staleNouns = await loadStaleNouns(database);
  while (staleNouns.length > 0) {
    const entries = await loadEntrySummaries(
      dictionary,
      staleNouns.map((noun) => noun.entryId),
      'en',
    );
    const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
    const statements: SqlStatement[] = [];
    for (const noun of staleNouns) {
      statements.push(...buildProgressStatements(noun, entriesById.get(noun.entryId)));
      if (Date.now() - sliceStartMs > TIME_SLICE_MS) {
        await new Promise<void>((resolve) => setTimeout(resolve, 0));
        sliceStartMs = Date.now();
      }
    }
    await database.executeBatch(statements);
    refreshedCount += staleNouns.length;
    staleNouns = await loadStaleNouns(database);
  }
  return refreshedCount;
}

/**
 * Recomputes the schedule and statistics of each noun whose answers changed. Returns their count.
 * Calls run one at a time: every write makes one, and each would repeat a running rebuild.
 */
export function refreshNounProgress(database: Database, dictionary: Database): Promise<number> {
  const enqueue = refreshQueues.get(database) ?? createSerialQueue();
  refreshQueues.set(database, enqueue);
  return enqueue(() => replayStaleNouns(database, dictionary));
}

/** A new dictionary can change a noun's gender or level, or know an id that the old one lacked. */
export async function markProgressStaleAfterUpdate(
  database: Database,
  dictionary: Database,
): Promise<void> {
  const dictionaryVersion = await loadDictionaryVersion(dictionary);
  if ((await loadAppState(database, DICTIONARY_VERSION_KEY)) !== dictionaryVersion) {
    await database.executeBatch([
      {
        sql: 'INSERT OR IGNORE INTO stale_nouns (owner_id, entry_id) SELECT DISTINCT owner_id, entry_id FROM quiz_answers',
      },
      buildAppStateStatement(DICTIONARY_VERSION_KEY, dictionaryVersion),
    ]);
  }
}
