import { openNodeDatabase } from '..';

it('binds query parameters as text, as Android does', async () => {
  const database = openNodeDatabase(':memory:');
  expect(await database.query('SELECT ? AS number, ? AS missing', [7, null])).toEqual([
    { number: '7', missing: '' },
  ]);
});

it('keeps the types of batch parameters', async () => {
  const database = openNodeDatabase(':memory:');
  await database.executeBatch([
    { sql: 'CREATE TABLE items (value)' },
    { sql: 'INSERT INTO items VALUES (?), (?), (?)', parameters: [7, 0.5, null] },
  ]);
  expect(await database.query('SELECT typeof(value) AS type FROM items')).toEqual([
    { type: 'integer' },
    { type: 'real' },
    { type: 'null' },
  ]);
});

it('rolls back a batch that fails', async () => {
  const database = openNodeDatabase(':memory:');
  const batch = database.executeBatch([
    { sql: 'CREATE TABLE items (value)' },
    { sql: 'INSERT INTO missing VALUES (1)' },
  ]);
  await expect(batch).rejects.toMatchObject({ message: 'no such table: missing' });
  expect(await database.query('SELECT name FROM sqlite_master')).toEqual([]);
});
