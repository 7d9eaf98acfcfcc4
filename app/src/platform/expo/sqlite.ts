import { defaultDatabaseDirectory, deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import pLimit from 'p-limit';
import type { Sqlite } from '../storage';
import { fileSystem } from './fileSystem';

export const sqlite: Sqlite = {
  async openDatabase(name) {
    const database = await openDatabaseAsync(name);
    // Sync baselines and asset ids describe this phone, and would be wrong on a restored one.
    await fileSystem.excludeFromBackup(encodeURI(`file://${defaultDatabaseDirectory}`));
    await database.execAsync('pragma journal_mode = wal; pragma foreign_keys = on');
    // withTransactionAsync would include any statement that runs while the transaction is open.
    const runExclusively = pLimit(1);

    return {
      queryRows: (sql, params = []) => runExclusively(() => database.getAllAsync(sql, params)),
      async runStatement(sql, params = []) {
        await runExclusively(() => database.runAsync(sql, params));
      },
      runTransaction: (statements) =>
        runExclusively(() =>
          database.withTransactionAsync(async () => {
            for (const { sql, params = [] } of statements) await database.runAsync(sql, params);
          }),
        ),
      close: () => runExclusively(() => database.closeAsync()),
    };
  },
  deleteDatabase: (name) => deleteDatabaseAsync(name),
};
