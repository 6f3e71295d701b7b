import { HOUR, MINUTE } from '@domain/durations';
import fc from 'fast-check';

/** `npm test` runs the short form of these tests, and `npm run faults` the full one. */
export const isFullForm = process.env.FAULTS === 'full';

const seed = Number(process.env.SEED ?? 1);

export const patiently = { timeout: isFullForm ? HOUR : 3 * MINUTE };

export function sized<Size>(short: Size, full: Size): Size {
  return isFullForm ? full : short;
}

/** The same values at every run with one seed. */
export function draw<Value>(arbitrary: fc.Arbitrary<Value>, count: number): Value[] {
  return fc.sample(fc.noBias(arbitrary), { seed, numRuns: count });
}

export function report(figures: Record<string, unknown>): void {
  if (isFullForm) console.info(figures);
}
