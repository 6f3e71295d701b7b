import { useMemo } from 'react';
import { useAppDispatch } from '../redux/hooks';
import { organizationChosen } from '../redux/session/slice';
import { loadAccount, signOut } from '../redux/session/thunks';

export function useSessionActions() {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      /** Kept changes are sent when the same member next signs in on this phone. */
      signOut: (unsentChanges: 'keep' | 'discard') => dispatch(signOut(unsentChanges)),
      switchOrganization: (organizationId: string) => {
        dispatch(organizationChosen(organizationId));
      },
      /** Reloads the profile, memberships and invitations, then moves to `organizationId` if given. */
      reloadAccount: (organizationId?: string) => dispatch(loadAccount(organizationId)),
    }),
    [dispatch],
  );
}
