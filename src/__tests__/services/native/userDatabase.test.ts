import type { Database } from '@wortfarbe/dictionary';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { openUserDatabase } from '../../../services/native/userDatabase';
import { installSqliteModule } from './installSqliteModule';

const insertStar = (id: number) => ({ sql: 'INSERT INTO stars VALUES (?)', parameters: [id] });

describe.each(['android', 'ios'] as const)('an open user database on %s', (platform) => {
  let database: Database;

  beforeEach(async () => {
    installSqliteModule(platform);
    database = await openUserDatabase();
    await database.executeBatch([{ sql: 'CREATE TABLE stars (id INTEGER PRIMARY KEY)' }]);
  });
  afterEach(() => database.close());

  it('returns the rows that match the parameters', async () => {
    await database.executeBatch([insertStar(1), insertStar(2)]);

    expect(await database.query('SELECT id FROM stars WHERE id > ?', [1])).toEqual([{ id: 2 }]);
  });

  it('returns an empty array when no row matches', async () => {
    expect(await database.query('SELECT id FROM stars')).toEqual([]);
  });

  it('rejects an invalid query with the SQLite message', async () => {
    await expect(database.query('SELECT id FROM words')).rejects.toEqual(
      new Error('no such table: words'),
    );
  });

  it('rolls back a whole batch when one statement fails', async () => {
    const batch = database.executeBatch([insertStar(1), insertStar(1), insertStar(2)]);

    await expect(batch).rejects.toThrow('UNIQUE constraint failed');
    expect(await database.query('SELECT id FROM stars')).toEqual([]);
  });

  it('runs concurrent calls in call order', async () => {
    const [, rows] = await Promise.all([
      database.executeBatch([insertStar(1)]),
      database.query('SELECT id FROM stars'),
      database.executeBatch([insertStar(2)]),
    ]);

    expect(rows).toEqual([{ id: 1 }]);
  });

  it('keeps its rows when it is opened again', async () => {
    await database.executeBatch([insertStar(7)]);
    await database.close();

    database = await openUserDatabase();

    expect(await database.query('SELECT id FROM stars')).toEqual([{ id: 7 }]);
  });
});

it('rejects and keeps the file when the user database is corrupt', async () => {
  const { sqliteModule } = installSqliteModule('android');
  const filePath = path.join(sqliteModule.databaseDirectory, 'user-data.sqlite');
  writeFileSync(filePath, 'not a SQLite file');

  await expect(openUserDatabase()).rejects.toThrow('Could not open database');

  expect(readFileSync(filePath, 'utf8')).toBe('not a SQLite file');
});
