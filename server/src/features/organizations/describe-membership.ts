import type { Membership } from '@domain/api/accounts';
import type { Db, Row } from '../../store/db';
import { getOrganization } from '../../store/queries/organizations';

export async function describeMembership(db: Db, member: Row<'members'>): Promise<Membership> {
  return {
    ...member,
    alertMail: Boolean(member.alertMail),
    organization: await getOrganization(db, member.orgId),
  };
}
