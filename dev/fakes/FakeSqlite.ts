import type { Database } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import type { SqlDatabase, Sqlite, SqlValue } from '@/platform/storage';

/** Real SQLite, compiled to WebAssembly and held in memory. */
export class FakeSqlite implements Sqlite {
  readonly databases = new Map<string, Database>();
  private readonly openNames = new Set<string>();

  async openDatabase(name: string): Promise<SqlDatabase> {
    const database = this.databases.get(name) ?? new (await initSqlJs()).Database();
    database.run('pragma foreign_keys = on');
    this.databases.set(name, database);
    this.openNames.add(name);

    let isOpen = true;
    function getConnection(): Database {
      if (!isOpen) throw new Error(`Database ${name} is closed`);
      return database;
    }

    return {
      async queryRows<Row>(sql: string, params?: SqlValue[]) {
        const [{ columns, values } = { columns: [], values: [] }] = getConnection().exec(
          sql,
          params,
        );
        return values.map(
          (row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])) as Row,
        );
      },
      async runStatement(sql, params = []) {
        getConnection().run(sql, params);
      },
      async runTransaction(statements) {
        getConnection().run('begin');
        try {
          for (const { sql, params = [] } of statements) database.run(sql, params);
          database.run('commit');
        } catch (error) {
          database.run('rollback');
          throw error;
        }
      },
      close: async () => {
        isOpen = false;
        this.openNames.delete(name);
      },
    };
  }

  async deleteDatabase(name: string): Promise<void> {
    const database = this.databases.get(name);
    if (!database || this.openNames.has(name))
      throw new Error(`Database ${name} is missing or still open`);
    database.close();
    this.databases.delete(name);
  }
}
