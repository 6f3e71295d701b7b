/** No counter gets this far. Devices send such values, like the largest float, to signal a fault. */
export const COUNTER_LIMIT = 1e12;

/** A smaller fall is rounding or a correction, and the count follows it down. */
const RESET_BELOW = 0.9;

/** The sum of the two is all that a counting sensor has counted. */
interface Tally {
  lastCount: number;
  lostByResets: number;
}

/**
 * A 0 is passed over, because devices also send it while they start up. The next count tells
 * whether the counter began again or went on from where it was.
 */
export function noteCount(tally: Tally, value: number): void {
  if (value <= 0 || value > COUNTER_LIMIT) return;
  if (value < tally.lastCount * RESET_BELOW) tally.lostByResets += tally.lastCount;
  tally.lastCount = value;
}
