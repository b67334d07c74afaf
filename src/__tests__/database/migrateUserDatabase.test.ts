import { openNodeDatabase } from '@wortfarbe/dictionary-builder';
import { migrateUserDatabase } from '../../database/migrateUserDatabase';

const firstMigration = ['CREATE TABLE notes (text TEXT)', `INSERT INTO notes VALUES ('kept')`];

async function createMigratedDatabase() {
  const database = openNodeDatabase(':memory:');
  await migrateUserDatabase(database, [firstMigration]);
  return database;
}

test('only pending migrations run', async () => {
  const database = await createMigratedDatabase();
  await migrateUserDatabase(database, [firstMigration, [`INSERT INTO notes VALUES ('added')`]]);
  expect(await database.query('SELECT text FROM notes')).toEqual([
    { text: 'kept' },
    { text: 'added' },
  ]);
});

test('a migration that fails midway changes nothing', async () => {
  const database = await createMigratedDatabase();
  await expect(
    migrateUserDatabase(database, [firstMigration, ['DELETE FROM notes', 'DELETE FROM missing']]),
  ).rejects.toMatchObject({ message: 'no such table: missing' });
  expect(await database.query('SELECT text FROM notes')).toEqual([{ text: 'kept' }]);
});

test('a database from a newer release is refused', async () => {
  await expect(migrateUserDatabase(await createMigratedDatabase(), [])).rejects.toThrow(
    'user database version 1 is newer than supported version 0',
  );
});
