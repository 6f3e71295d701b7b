import { invalid } from '../../platform/refusal';

export interface Period {
  since: number;
  until: number;
}

/** Without `until` the period has no end, since a device's clock may run a little ahead. */
export function requirePeriod(asked: Partial<Period>, now: number, usualLength: number): Period {
  const { since = (asked.until ?? now) - usualLength, until = Infinity } = asked;
  if (until < since) throw invalid({ until: 'Must not be before since' });
  return { since, until };
}
