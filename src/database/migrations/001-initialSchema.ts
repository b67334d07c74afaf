/** Queues the noun of a quiz answer for `refreshNounProgress`. A new id supersedes a running refresh. */
function buildMarkStaleSql(row: 'NEW' | 'OLD'): string {
  return `
    DELETE FROM stale_nouns WHERE owner_id = ${row}.owner_id AND entry_id = ${row}.entry_id;
    INSERT INTO stale_nouns (owner_id, entry_id) VALUES (${row}.owner_id, ${row}.entry_id);`;
}

/** Adds or subtracts a quiz answer in its quarter hour, the unit of every time zone offset. */
function buildCountAnswerSql(row: 'NEW' | 'OLD', operator: '+' | '-'): string {
  const periodStart = `${row}.answered_at / 900000 * 900000`;
  const isPeriod = `owner_id = ${row}.owner_id AND period_start = ${periodStart}`;
  return `
    INSERT INTO answer_periods (owner_id, period_start) SELECT ${row}.owner_id, ${periodStart}
      WHERE NOT EXISTS (SELECT 1 FROM answer_periods WHERE ${isPeriod});
    UPDATE answer_periods
      SET answer_count = answer_count ${operator} 1, correct_count = correct_count ${operator} ${row}.is_correct
      WHERE ${isPeriod};
    DELETE FROM answer_periods WHERE ${isPeriod} AND answer_count = 0;`;
}

const addAnswerSql = buildMarkStaleSql('NEW') + buildCountAnswerSql('NEW', '+');
const removeAnswerSql = buildMarkStaleSql('OLD') + buildCountAnswerSql('OLD', '-');

/** Times are epoch milliseconds. `owner_id` is `guest` or a user id. */
export const initialSchema = [
  `CREATE TABLE app_state (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID`,
  `CREATE TABLE favourites (
    owner_id TEXT NOT NULL,
    entry_id INTEGER NOT NULL,
    added_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    is_deleted INTEGER NOT NULL,
    is_synced INTEGER NOT NULL,
    PRIMARY KEY (owner_id, entry_id)
  ) WITHOUT ROWID`,
  `CREATE TABLE lookups (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    owner_id TEXT NOT NULL,
    entry_id INTEGER NOT NULL,
    UNIQUE (owner_id, entry_id)
  )`,
  `CREATE TABLE quiz_sessions (
    owner_id TEXT NOT NULL,
    id TEXT NOT NULL,
    source TEXT NOT NULL,
    source_value TEXT,
    length INTEGER NOT NULL,
    correct_count INTEGER NOT NULL,
    answered_count INTEGER NOT NULL,
    status TEXT NOT NULL,
    started_at INTEGER NOT NULL,
    ended_at INTEGER,
    question_ids TEXT,
    is_deleted INTEGER NOT NULL DEFAULT 0,
    is_synced INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (owner_id, id)
  )`,
  `CREATE INDEX quiz_sessions_by_start ON quiz_sessions (owner_id, is_deleted, started_at)`,
  `CREATE INDEX quiz_sessions_by_status ON quiz_sessions (owner_id, status)`,
  `CREATE TABLE quiz_answers (
    owner_id TEXT NOT NULL,
    session_id TEXT NOT NULL,
    position INTEGER NOT NULL,
    entry_id INTEGER NOT NULL,
    chosen TEXT NOT NULL,
    is_correct INTEGER NOT NULL,
    answered_at INTEGER NOT NULL,
    PRIMARY KEY (owner_id, session_id, position)
  ) WITHOUT ROWID`,
  `CREATE INDEX quiz_answers_by_noun ON quiz_answers (owner_id, entry_id, answered_at, is_correct)`,
  `CREATE TABLE sync_states (
    owner_id TEXT PRIMARY KEY,
    cursor INTEGER NOT NULL,
    last_sync_at INTEGER NOT NULL
  ) WITHOUT ROWID`,

  // The remaining tables are derived from quiz_answers and are never synced.
  `CREATE TABLE noun_progress (
    owner_id TEXT NOT NULL,
    entry_id INTEGER NOT NULL,
    gender TEXT NOT NULL,
    level TEXT NOT NULL,
    needs_star INTEGER NOT NULL,
    answer_count INTEGER NOT NULL,
    miss_count INTEGER NOT NULL,
    due_at INTEGER NOT NULL,
    PRIMARY KEY (owner_id, entry_id)
  ) WITHOUT ROWID`,
  `CREATE INDEX noun_progress_by_due ON noun_progress (owner_id, due_at, needs_star)`,
  `CREATE INDEX noun_progress_by_misses ON noun_progress (owner_id, miss_count DESC, answer_count)`,
  `CREATE INDEX noun_progress_by_group ON noun_progress (owner_id, gender, level, answer_count, miss_count)`,
  `CREATE TABLE stale_nouns (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    owner_id TEXT NOT NULL,
    entry_id INTEGER NOT NULL,
    UNIQUE (owner_id, entry_id)
  )`,
  `CREATE TABLE answer_periods (
    owner_id TEXT NOT NULL,
    period_start INTEGER NOT NULL,
    answer_count INTEGER NOT NULL DEFAULT 0,
    correct_count INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (owner_id, period_start)
  ) WITHOUT ROWID`,
  `CREATE TRIGGER quiz_answer_inserted AFTER INSERT ON quiz_answers BEGIN ${addAnswerSql} END`,
  `CREATE TRIGGER quiz_answer_deleted AFTER DELETE ON quiz_answers BEGIN ${removeAnswerSql} END`,
  `CREATE TRIGGER quiz_answer_updated AFTER UPDATE ON quiz_answers BEGIN ${removeAnswerSql} ${addAnswerSql} END`,
];
