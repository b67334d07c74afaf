export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  parameters?: readonly SqlValue[];
}

/** A SQLite connection. Android binds every `query` parameter as text and returns no BLOB. */
export interface Database {
  query<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
  /** Runs all statements in one transaction. */
  executeBatch(statements: readonly SqlStatement[]): Promise<void>;
  close(): Promise<void>;
}
