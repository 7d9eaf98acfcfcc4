import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import pLimit from 'p-limit';
import type { Sqlite } from '../storage';

export const sqlite: Sqlite = {
  async openDatabase(name) {
    const database = await openDatabaseAsync(name);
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
