export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  executeSql(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export interface DatabaseFileService {
  /** Opens the app's database file, creating it if absent. Foreign keys and WAL are off, as in SQLite. */
  open(): Promise<SqlConnection>;
  /** Copies the closed database file for sharing, and returns the copy's URI. */
  exportCopy(): Promise<string>;
  /** Renames the closed database file, which is never deleted, so that the next `open` starts an empty one. */
  replace(): Promise<void>;
}
