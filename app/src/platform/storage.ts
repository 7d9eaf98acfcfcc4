/** The Keychain or Keystore. A key has only letters, digits, ".", "-" and "_". */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Android cannot read a value of 2 MB or more. */
export interface KeyValueStorage {
  listKeys(): Promise<readonly string[]>;
  /** Returns the values in the order of `keys`. */
  getItems(keys: string[]): Promise<(string | null)[]>;
  setItems(items: [key: string, value: string][]): Promise<void>;
  removeItems(keys: string[]): Promise<void>;
}

export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  params?: SqlValue[];
}

/** Each `sql` string holds one statement. */
export interface SqlDatabase {
  queryRows<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  runStatement(sql: string, params?: SqlValue[]): Promise<void>;
  runTransaction(statements: SqlStatement[]): Promise<void>;
  close(): Promise<void>;
}

export interface Sqlite {
  openDatabase(name: string): Promise<SqlDatabase>;
  /** The database must exist and be closed. */
  deleteDatabase(name: string): Promise<void>;
}
