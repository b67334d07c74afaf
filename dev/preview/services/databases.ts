import initializeSqlite, { type Database as WasmDatabase } from '@sqlite.org/sqlite-wasm';
import type { Database } from '@wortfarbe/dictionary';

const sqlitePromise = initializeSqlite();

function wrapConnection(connection: WasmDatabase): Database {
  return {
    async query<Row>(sql: string, parameters: Parameters<Database['query']>[1] = []) {
      // Android binds every SELECT parameter as text, and null as an empty string.
      const bind = parameters.map((value) => String(value ?? ''));
      const rows = connection.exec({ sql, bind, rowMode: 'object', returnValue: 'resultRows' });
      return rows.map((row) => ({ ...row }) as Row);
    },
    async executeBatch(statements) {
      connection.transaction(() => {
        for (const { sql, parameters = [] } of statements) {
          connection.exec({ sql, bind: parameters });
        }
      });
    },
    async close() {
      connection.close();
    },
  };
}

async function fetchDictionaryAsset(fileName: string): Promise<Response> {
  const response = await fetch(`/dictionary/${fileName}`, { cache: 'no-cache' });
  if (!response.ok) {
    throw new Error(`GET ${response.url} returned status ${response.status}`);
  }
  return response;
}

/** Loads the dictionary file that the phone builds bundle into memory. */
export async function openDictionary(): Promise<Database> {
  const { fileName } = await (await fetchDictionaryAsset('manifest.json')).json();
  const bytes = await (await fetchDictionaryAsset(fileName)).arrayBuffer();
  const { oo1, capi, wasm } = await sqlitePromise;
  const connection = new oo1.DB();
  connection.checkRc(
    capi.sqlite3_deserialize(
      connection,
      'main',
      wasm.allocFromTypedArray(bytes),
      bytes.byteLength,
      bytes.byteLength,
      capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_READONLY,
    ),
  );
  return wrapConnection(connection);
}

/** Opens a database whose pages are stored in `localStorage`. */
export async function openUserDatabase(): Promise<Database> {
  const { oo1 } = await sqlitePromise;
  return wrapConnection(new oo1.JsStorageDb('local'));
}
