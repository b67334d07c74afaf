import type { SqlStatement } from '@wortfarbe/dictionary';
import { buildAppStateStatement } from './appState';

const CLOCK_OFFSET_KEY = 'serverClockOffsetMs';

/**
 * The `updated_at` of a local edit: the device's time, which is the expression's one parameter,
 * corrected to the server's clock, and always above `previousUpdatedAtSql`.
 */
export function buildUpdatedAtSql(previousUpdatedAtSql: string): string {
  const offsetSql = `SELECT CAST(value AS INTEGER) FROM app_state WHERE key = '${CLOCK_OFFSET_KEY}'`;
  return `max(CAST(? AS INTEGER) + coalesce((${offsetSql}), 0), coalesce(${previousUpdatedAtSql} + 1, 0))`;
}

export function buildClockOffsetStatement(offsetMs: number): SqlStatement {
  return buildAppStateStatement(CLOCK_OFFSET_KEY, offsetMs);
}
