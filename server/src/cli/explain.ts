/** An error and its causes, for a person at a terminal. */
export function explain(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  // Node reports a host with several addresses as a list of failures without a message.
  const causes: unknown[] = error instanceof AggregateError ? error.errors : [error.cause];
  return [error.message, ...causes.filter(Boolean).map(explain)].filter(Boolean).join('\n');
}
