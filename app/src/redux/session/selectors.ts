import { createSelector } from '@reduxjs/toolkit';
import type { Caller } from '../../api/types';
import type { SessionState } from './slice';

interface State {
  session: SessionState;
}

type Gate = 'signed-out' | 'setup' | 'main';

export const selectAccount = ({ session }: State) => session.account;

export const selectIsSignedIn = ({ session }: State): boolean => session.email !== null;

export const selectMemberships = createSelector(
  selectAccount,
  account => account?.memberships.filter(member => member.status === 'active') ?? [],
);

export function selectMember(state: State) {
  const memberships = selectMemberships(state);
  return (
    memberships.find(member => member.orgId === state.session.organizationId) ?? memberships.at(0)
  );
}

/** Names whose data this is. A member belongs to one organisation, so the id stands for both. */
export function selectScope(state: State): string | null {
  const member = selectMember(state);
  return member ? `${state.session.serverUrl} ${member.id}` : null;
}

export function selectCaller(state: State): Caller | null {
  const { serverUrl, email } = state.session;
  return serverUrl && email
    ? { serverUrl, email, organizationId: selectMember(state)?.orgId }
    : null;
}

export function selectGate(state: State): Gate {
  if (!selectIsSignedIn(state)) {
    return 'signed-out';
  }
  return selectMember(state) ? 'main' : 'setup';
}
