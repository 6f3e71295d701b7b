const FIRST_DELAY_MS = 500;
const LONGEST_DELAY_MS = 30_000;

/** Doubles with each failure, and is spread so that a shift's phones do not all return at once. */
export function backoffDelay(failures: number): number {
  const delay = Math.min(FIRST_DELAY_MS * 2 ** failures, LONGEST_DELAY_MS);
  return delay * (0.5 + Math.random() / 2);
}
