import { migrateDatabase } from '@/storage/migrateDatabase';

import { createTestDatabase } from '../support/createTestDatabase';

const CREATE_TABLE = 'CREATE TABLE notes (text TEXT)';

async function createVersion1Database() {
  const database = await createTestDatabase();
  await migrateDatabase(database, [CREATE_TABLE]);
  await database.run('INSERT INTO notes VALUES (?)', ['kept']);
  return database;
}

test('only the migrations after the stored version run', async () => {
  const database = await createVersion1Database();

  await migrateDatabase(database, [CREATE_TABLE, 'ALTER TABLE notes ADD rank INTEGER DEFAULT 1']);

  expect(await database.selectRows('SELECT * FROM notes')).toEqual([{ text: 'kept', rank: 1 }]);
});

test('a failed migration changes nothing', async () => {
  const database = await createVersion1Database();

  await expect(
    migrateDatabase(database, [CREATE_TABLE, 'DELETE FROM notes; NOT SQL']),
  ).rejects.toThrow();

  expect(await database.selectRows('SELECT * FROM notes, pragma_user_version')).toEqual([
    { text: 'kept', user_version: 1 },
  ]);
});

test('a database of a newer version is refused', async () => {
  await expect(migrateDatabase(await createVersion1Database(), [])).rejects.toThrow(
    'user_version 1',
  );
});

test('a write made during a failing transaction is not rolled back with it', async () => {
  const database = await createVersion1Database();

  await Promise.allSettled([
    database.runTransaction((transaction) => transaction.execute('NOT SQL')),
    database.run('INSERT INTO notes VALUES (?)', ['concurrent']),
  ]);

  expect(await database.selectRows('SELECT text FROM notes')).toContainEqual({
    text: 'concurrent',
  });
});
