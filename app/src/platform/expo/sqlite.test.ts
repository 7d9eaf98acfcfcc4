import { openDatabaseAsync } from 'expo-sqlite';
import { fileSystem } from './fileSystem';
import { sqlite } from './sqlite';

jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/Documents/SQLite',
  openDatabaseAsync: jest.fn(),
}));
jest.mock('./fileSystem', () => ({ fileSystem: { excludeFromBackup: jest.fn() } }));

async function openDatabase() {
  const executedSql = [];
  jest.mocked(openDatabaseAsync).mockResolvedValue({
    async execAsync() {},
    runAsync: async (sql) => executedSql.push(sql),
    async withTransactionAsync(runStatements) {
      executedSql.push('begin');
      await runStatements();
      executedSql.push('commit');
    },
  });
  return { database: await sqlite.openDatabase('account.db'), executedSql };
}

it("excludes the databases from the phone's cloud backup", async () => {
  await openDatabase();
  expect(fileSystem.excludeFromBackup).toHaveBeenCalledWith('file:///Documents/SQLite');
});

it('keeps a concurrent statement out of an open transaction', async () => {
  const { database, executedSql } = await openDatabase();

  await Promise.all([
    database.runTransaction([{ sql: 'first' }, { sql: 'second' }]),
    database.runStatement('concurrent'),
  ]);

  expect(executedSql).toEqual(['begin', 'first', 'second', 'commit', 'concurrent']);
});
