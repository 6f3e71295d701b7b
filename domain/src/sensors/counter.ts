/** No counter gets this far. Devices send such values, like the largest float, to signal a fault. */
export const COUNTER_LIMIT = 1e12;

/** A smaller fall is rounding or a correction, and the count follows it down. */
const RESET_BELOW = 0.9;

/** What a counting sensor had reached, if its next value shows that it has started again. */
export function lostByReset(previous: number | null, next: number): number {
  const isCount = previous !== null && previous > 0 && previous < COUNTER_LIMIT;
  return isCount && next >= 0 && next < previous * RESET_BELOW ? previous : 0;
}
