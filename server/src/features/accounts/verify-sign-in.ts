import type { TokenPair, VerifySignIn } from '@domain/api/accounts';
import { randomUUID } from 'node:crypto';
import { spendQuota } from '../../platform/quota';
import { invalid } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { ensureAccount } from '../../store/queries/accounts';
import { deleteRow } from '../../store/rows';
import { openSession } from './sessions';
import { changeSignIn, redeemCode } from './sign-in-codes';
import { callsFrom, wrongCodesFor } from './sign-in-quotas';

export async function verifySignIn(
  services: Services,
  attempt: VerifySignIn,
  ip: string,
): Promise<TokenPair> {
  const { email } = attempt;
  const tokens = await changeSignIn(services, email, async (db, now) => {
    await spendQuota(db, callsFrom(ip), now);
    const tryId = await spendQuota(db, wrongCodesFor(email), now);
    // Throwing here would roll back the count of wrong tries.
    if (!(await redeemCode(db, attempt, now))) return undefined;
    await deleteRow(db, 'quotaUses', tryId);
    const accountId = await ensureAccount(db, { id: randomUUID(), email, createdAt: now });
    return openSession(db, accountId, now);
  });
  if (!tokens) throw invalid({ code: 'That code is wrong or has expired' }, 'wrong_code');
  return tokens;
}
