import { invalid, Refusal } from '../../platform/refusal';
import type { Account, Caller } from '../../platform/scope';
import type { Services } from '../../platform/services';
import { selectMemberships } from '../../store/queries/accounts';

/** Read at every request, so that a new role or a deactivation holds at once. */
export async function identifyCaller(
  { store }: Services,
  account: Account,
  orgId: string | undefined,
): Promise<Caller> {
  const memberships = await selectMemberships(store.read, account.id);
  const [caller, another] = memberships.filter(
    member => member.status === 'active' && (!orgId || member.orgId === orgId.toLowerCase()),
  );
  if (!caller) {
    throw new Refusal(403, 'not_a_member', 'You are not an active member of this organisation.');
  }
  if (another) {
    throw invalid(
      { 'X-Organization-Id': 'Name one of your organisations' },
      'organization_required',
    );
  }
  return caller;
}
