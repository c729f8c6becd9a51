import { migrateDatabase, MIGRATIONS } from '../../src/core/migrateDatabase';
import { getSideRemainingMs } from '../../src/grill/timer/ItemTimer';
import { createTestDatabase } from '../support/createTestDatabase';
import { launchTestApp } from '../support/TestApp';

const readVersion = (database) =>
  database.executeStatement({ sql: 'PRAGMA user_version' })[0].user_version;

it('migrates an empty database to the latest version', async () => {
  const database = await createTestDatabase();
  migrateDatabase(database, MIGRATIONS);
  expect(readVersion(database)).toBe(MIGRATIONS.length);
});

it('rolls back a migration that fails', async () => {
  const database = await createTestDatabase();
  const migrations = [['CREATE TABLE first (id)'], ['CREATE TABLE second (id)', 'INVALID']];

  expect(() => migrateDatabase(database, migrations)).toThrow('syntax error');

  expect(readVersion(database)).toBe(1);
  expect(database.executeStatement({ sql: 'SELECT name FROM sqlite_master' })).toEqual([
    { name: 'first' },
  ]);
});

it('rejects a database from a later release', async () => {
  const database = await createTestDatabase();
  database.executeStatement({ sql: 'PRAGMA user_version = 99' });
  expect(() => migrateDatabase(database, MIGRATIONS)).toThrow('received 99');
});

it.each(MIGRATIONS.slice(1).map((_, index) => index + 1))(
  'keeps the remaining time of an item that was stored in version %i',
  async (version) => {
    const database = await createTestDatabase();
    const startedAtMs = new Date('2027-06-05T16:59').getTime();
    migrateDatabase(database, MIGRATIONS.slice(0, 1));
    database.executeStatement({
      sql: `INSERT INTO grill_items VALUES ('item', 'steak', 'medium', 'medium', 1, '', 4, 300000, 100,
      'cooking', 1, 0, 1, 240000, 240000, 480000, 0, 0, 0, ?, ?, NULL)`,
      params: [startedAtMs, startedAtMs],
    });
    migrateDatabase(database, MIGRATIONS.slice(0, version));

    const app = await launchTestApp({
      now: '2027-06-05T17:00',
      platform: { openDatabase: database.openDatabase },
    });

    expect(getSideRemainingMs(app.getItem('item'), app.services.core.clock.getNowMs())).toBe(
      180_000,
    );
  },
);
