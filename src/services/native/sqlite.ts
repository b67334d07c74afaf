import type { Database, SqlValue } from '@wortfarbe/dictionary';
import SQLite, { type DatabaseParams, type SQLiteDatabase } from 'react-native-sqlite-storage';

// The library's promise mode resolves `openDatabase` before the file is open and drops the error,
// so this module uses its callback mode.

/** The library reports a failure as an Error, a string or a plain `{ message }` object. */
function convertToError(failure: unknown): Error {
  const isObject = typeof failure === 'object' && failure !== null;
  return new Error(String(isObject && 'message' in failure ? failure.message : failure));
}

function callLibrary<Result = void>(
  start: (onSuccess: (result: Result) => void, onFailure: (failure: unknown) => void) => void,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    start(resolve, (failure) => reject(convertToError(failure)));
  });
}

function wrapConnection(connection: SQLiteDatabase): Database {
  return {
    async query<Row>(sql: string, parameters: readonly SqlValue[] = []) {
      // The callback receives the result set first; the published typings declare a transaction.
      const resultSet = await callLibrary<unknown>((onSuccess, onFailure) =>
        connection.executeSql(sql, [...parameters], onSuccess, onFailure),
      );
      return (resultSet as SQLite.ResultSet).rows.raw() as Row[];
    },
    async executeBatch(statements) {
      await callLibrary<unknown>((onSuccess, onFailure) =>
        connection.transaction(
          (transaction) => {
            for (const { sql, parameters = [] } of statements) {
              void transaction.executeSql(sql, [...parameters]);
            }
          },
          onFailure,
          onSuccess,
        ),
      );
    },
    async close() {
      await callLibrary((onSuccess, onFailure) => connection.close(onSuccess, onFailure));
    },
  };
}

export async function openDatabase(options: DatabaseParams): Promise<Database> {
  return wrapConnection(
    await callLibrary<SQLiteDatabase>((onSuccess, onFailure) =>
      // The library adds properties to the options object.
      SQLite.openDatabase({ ...options }, onSuccess, onFailure),
    ),
  );
}

/** Closes and deletes the file. Rejects if it does not exist. */
export function deleteDatabase(name: string): Promise<void> {
  return callLibrary((onSuccess, onFailure) =>
    SQLite.deleteDatabase({ name, location: 'default' }, onSuccess, onFailure),
  );
}
