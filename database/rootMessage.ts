/** drizzle wraps SQLite's error in one whose message is the statement with all its parameters. */
export function getRootMessage(error: Error): string {
  return error.cause instanceof Error ? getRootMessage(error.cause) : error.message;
}
