import type { Membership } from '@domain/api/accounts';
import { can, type Permission } from '@domain/permissions';
import { useAppSelector } from '../redux/hooks';
import {
  selectAccount,
  selectGate,
  selectMember,
  selectMemberships,
} from '../redux/session/selectors';

export const useGate = () => useAppSelector(selectGate);

export const useServerUrl = () => useAppSelector(state => state.session.serverUrl);

/** The signed-in account with its invitations, or `null` until it has loaded. */
export const useAccount = () => useAppSelector(selectAccount);

/** One for each organisation that the account can switch to. */
export const useMemberships = () => useAppSelector(selectMemberships);

/** For the screens behind the gate, where there always is a member. */
export function useMember(): Membership {
  const member = useAppSelector(selectMember);
  if (!member) {
    throw new Error('useMember was called before an organisation was joined.');
  }
  return member;
}

export const useOrganization = () => useMember().organization;

export const useTimeZone = () => useOrganization().timeZone;

export const useCan = (permission: Permission) => can(useMember().role, permission);
