import { HOUR } from '@domain/durations';
import type { Timer } from '../../platform/timers';
import { deleteExpiredQuotaUses } from '../../store/queries/quota-uses';
import { deletePairsIssuedBefore } from '../../store/queries/sessions';
import { deleteExpiredSignInCodes } from '../../store/queries/sign-in-codes';
import { REFRESH_LIFETIME, SESSIONS_LOCK } from './sessions';

export const forgetExpiredSignIns: Timer = {
  name: 'forget expired sign-ins',
  every: HOUR,
  run: ({ store, clock }) =>
    store.write(SESSIONS_LOCK, async db => {
      const now = clock.now();
      await deleteExpiredQuotaUses(db, now);
      await deleteExpiredSignInCodes(db, now);
      await deletePairsIssuedBefore(db, now - REFRESH_LIFETIME);
    }),
};
