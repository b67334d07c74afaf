import {
  loadDictionaryVersion,
  loadEntrySummaries,
  type Database,
  type EntrySummary,
  type SqlStatement,
} from '@wortfarbe/dictionary';
import { computeDueAt } from '../quiz/schedule';
import { countScore } from '../utils/score';
import { buildAppStateStatement, loadAppState } from './appState';

/** Bounds the work between two awaits, so that a large pull does not block the interface. */
const BATCH_NOUN_COUNT = 100;
const DICTIONARY_VERSION_KEY = 'progressDictionaryVersion';

interface StaleNoun {
  id: number;
  ownerId: string;
  entryId: number;
  answers: { isCorrect: boolean; answeredAt: number }[];
}

type StaleAnswerRow = Omit<StaleNoun, 'answers'> & {
  isCorrect: number | null;
  answeredAt: number | null;
};

async function loadStaleNouns(database: Database): Promise<StaleNoun[]> {
  const rows = await database.query<StaleAnswerRow>(
    `SELECT stale.id AS id, stale.owner_id AS ownerId, stale.entry_id AS entryId,
            answer.is_correct AS isCorrect, answer.answered_at AS answeredAt
     FROM (SELECT * FROM stale_nouns ORDER BY id DESC LIMIT ${BATCH_NOUN_COUNT}) AS stale
     LEFT JOIN quiz_answers AS answer INDEXED BY quiz_answers_by_noun
       ON answer.owner_id = stale.owner_id AND answer.entry_id = stale.entry_id
     ORDER BY answer.answered_at, answer.is_correct`,
  );
  const nounsById = new Map<number, StaleNoun>();
  for (const { id, ownerId, entryId, isCorrect, answeredAt } of rows) {
    const noun = nounsById.get(id) ?? { id, ownerId, entryId, answers: [] };
    nounsById.set(id, noun);
    if (answeredAt !== null) {
      noun.answers.push({ isCorrect: isCorrect === 1, answeredAt });
    }
  }
  return [...nounsById.values()];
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

/** Recomputes the schedule and statistics of each noun whose answers changed. Returns their count. */
export async function refreshNounProgress(
  database: Database,
  dictionary: Database,
): Promise<number> {
  let refreshedCount = 0;
  let staleNouns = await loadStaleNouns(database);
  while (staleNouns.length > 0) {
    const entries = await loadEntrySummaries(
      dictionary,
      staleNouns.map((noun) => noun.entryId),
      'en',
    );
    const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
    await database.executeBatch(
      staleNouns.flatMap((noun) => buildProgressStatements(noun, entriesById.get(noun.entryId))),
    );
    refreshedCount += staleNouns.length;
    staleNouns = await loadStaleNouns(database);
  }
  return refreshedCount;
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
