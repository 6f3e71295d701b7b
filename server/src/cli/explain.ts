import { resolve } from 'node:path';

/** An error and its causes, for a person at a terminal. */
export function explain(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const { code, path } = error as NodeJS.ErrnoException;
  if (code === 'ENOENT' && path) return `There is no file or folder at ${resolve(path)}.`;
  // Node reports a host with several addresses as a list of failures without a message.
  const causes: unknown[] = error instanceof AggregateError ? error.errors : [error.cause];
  return [error.message, ...causes.filter(Boolean).map(explain)].filter(Boolean).join('\n');
}
