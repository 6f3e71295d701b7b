import { SECOND } from '@domain/durations';
import { randomUUID } from 'node:crypto';
import type { Db } from '../store/db';
import { lock } from '../store/dialects/lock';
import { countQuotaUses } from '../store/queries/quota-uses';
import { insertRow } from '../store/rows';
import { Refusal } from './refusal';

/** A limit over a sliding window. It is counted in the database, so it holds across processes. */
export interface Quota {
  key: string;
  limit: number;
  window: number;
  /** Completes "The limit is 10 …". */
  description: string;
}

/** Records one use and returns its id, or refuses with 429. */
export async function spendQuota(transaction: Db, quota: Quota, now: number): Promise<string> {
  await lock(transaction, `quota:${quota.key}`);
  const { count, firstExpiresAt } = await countQuotaUses(transaction, quota.key, now);
  if (count >= quota.limit) {
    const message = `The limit is ${quota.limit} ${quota.description}. Try again later.`;
    const retryAfterSeconds = Math.ceil(((firstExpiresAt ?? now) - now) / SECOND);
    throw new Refusal(429, 'rate_limited', message, { retryAfterSeconds });
  }
  const id = randomUUID();
  await insertRow(transaction, 'quotaUses', { id, key: quota.key, expiresAt: now + quota.window });
  return id;
}
