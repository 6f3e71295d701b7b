import { DAY, HOUR, MINUTE } from '@domain/durations';
import type { Quota } from '../../platform/quota';

/** Generous, so that a whole shift behind one address can sign in together. */
export function callsFrom(ip: string): Quota {
  return {
    key: `sign-in-calls:${ip}`,
    limit: 300,
    window: MINUTE,
    description: 'sign-in calls a minute from one IP address',
  };
}

export function codesSentTo(email: string): Quota {
  return {
    key: `codes-sent:${email}`,
    limit: 10,
    window: HOUR,
    description: 'codes an hour for one e-mail address',
  };
}

export function wrongCodesFor(email: string): Quota {
  return {
    key: `wrong-codes:${email}`,
    limit: 20,
    window: DAY,
    description: 'wrong codes a day for one e-mail address',
  };
}
