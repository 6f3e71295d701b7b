import { requireOwned } from '../../platform/ownership';
import { notFound } from '../../platform/refusal';
import { changeOrganization, type Account, type Change } from '../../platform/scope';
import type { Services } from '../../platform/services';
import type { Row } from '../../store/db';
import { findRow } from '../../store/rows';

/** An invitee is no member yet: their address on the invitation is what lets them in. */
export interface InviteeChange extends Change {
  account: Account;
  invitation: Row<'invitations'>;
}

export async function changeAsInvitee<Result>(
  services: Services,
  account: Account,
  invitationId: string,
  useCase: (change: InviteeChange) => Promise<Result>,
): Promise<Result> {
  const addressed = await findRow(services.store.read, 'invitations', invitationId);
  if (addressed?.email !== account.email) throw notFound();
  return changeOrganization(services, addressed.orgId, async change => {
    const invitation = await requireOwned(change, 'invitations', invitationId);
    return useCase({ ...change, account, invitation });
  });
}
