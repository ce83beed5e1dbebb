export type SqlValue = string | number | null;

/** One open SQLite connection. Every call finalizes its statement before it returns. */
export interface SqlExecutor {
  /** Runs one statement and returns its rows, each as an array of column values. */
  execute(sql: string, parameters?: SqlValue[]): SqlValue[][];
  close(): void;
}
