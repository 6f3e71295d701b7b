import { invalid, Refusal } from '../../platform/refusal';
import type { Caller } from '../../platform/scope';
import type { Row } from '../../store/db';

/** Memberships are read at every request, so that a new role or a deactivation holds at once. */
export function identifyCaller(memberships: Row<'members'>[], orgId: string | undefined): Caller {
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
