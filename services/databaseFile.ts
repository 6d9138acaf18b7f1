export type SqlValue = string | number | Uint8Array | null;

export interface SqlConnection {
  /** Runs one or more statements that take no parameters and return no rows. */
  executeScript(script: string): Promise<void>;
  /** Runs one statement. Each row is an array of values in column order. */
  executeQuery(query: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export interface DatabaseFile {
  openConnection(): Promise<SqlConnection>;
  /** Renames the closed file, so that the next connection creates an empty database. */
  archiveFile(): Promise<void>;
}
