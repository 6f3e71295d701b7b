import { DAY, HOUR, MINUTE } from '../durations';
import type { Priority } from '../vocabulary';

const timeAllowed: Record<Priority, number> = {
  urgent: 4 * HOUR,
  high: 24 * HOUR,
  medium: 72 * HOUR,
  low: 7 * DAY,
};

/** When an order that a rule opens now is due. */
export function dueAtFor(priority: Priority, now: number): number {
  return now + timeAllowed[priority];
}

/** The first moment at which a rule may open another order. */
export function cooldownEndsAt(rule: {
  lastFiredAt: number | null;
  cooldownMinutes: number;
}): number {
  // With no cooldown nothing waits, even if another server's clock runs ahead of this one's.
  if (rule.lastFiredAt === null || rule.cooldownMinutes === 0) return 0;
  return rule.lastFiredAt + rule.cooldownMinutes * MINUTE;
}
