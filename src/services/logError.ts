/** Logs `operation` and the class of `error`. The message is omitted because it can quote the reader's text. */
export function logError(operation: string, error: unknown): void {
  const errorName = error instanceof Error ? error.name : typeof error;
  // eslint-disable-next-line no-console -- The app's only log statement.
  console.warn(`${operation} failed: ${errorName}`);
}
