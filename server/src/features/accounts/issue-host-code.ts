import type { Services } from '../../platform/services';
import { deleteQuotaUses } from '../../store/queries/quota-uses';
import { changeSignIn, issueCode } from './sign-in-codes';
import { codesSentTo, wrongCodesFor } from './sign-in-quotas';

/** A code that the host hands over in person. It also lifts a lock-out of that address. */
export function issueHostCode(services: Services, email: string): Promise<string> {
  return changeSignIn(services, email, async (db, now) => {
    await deleteQuotaUses(db, wrongCodesFor(email).key);
    await deleteQuotaUses(db, codesSentTo(email).key);
    return issueCode(db, email, now);
  });
}
