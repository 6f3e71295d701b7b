import type { Role } from '@domain/vocabulary';
import type { Db, Row } from '../db';
import { isAnyOf } from '../dialects/is-any-of';

/** Active Managers and Admins, once for each team that they are in, or once with no team. */
export function selectLeaders(
  db: Db,
  orgId: string,
): Promise<{ id: string; role: Role; teamId: string | null }[]> {
  return db
    .selectFrom('members')
    .leftJoin('teamMembers', 'teamMembers.memberId', 'members.id')
    .select(['id', 'role', 'teamId'])
    .where('orgId', '=', orgId)
    .where('status', '=', 'active')
    .where('role', 'in', ['manager', 'admin'])
    .execute();
}

export function selectActiveRecipients(
  db: Db,
  memberIds: string[],
): Promise<Pick<Row<'members'>, 'id' | 'email' | 'alertMail'>[]> {
  return db
    .selectFrom('members')
    .select(['id', 'email', 'alertMail'])
    .where(isAnyOf(db, 'id', memberIds))
    .where('status', '=', 'active')
    .execute();
}
