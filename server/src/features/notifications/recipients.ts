import { memoize, uniq } from 'es-toolkit';
import type { View } from '../../platform/scope';
import { selectLeaders } from '../../store/queries/recipients';

function idsOf(members: { id: string }[]): string[] {
  return uniq(members.map(({ id }) => id));
}

/**
 * Each team's own Managers, or else all Managers, or else the Admins, so that news always reaches
 * someone. With no team at all it starts from all Managers.
 */
export async function teamManagers(
  { db, orgId }: View,
  teamIds: readonly (string | null)[],
): Promise<string[]> {
  const leaders = await selectLeaders(db, orgId);
  const managers = leaders.filter(({ role }) => role === 'manager');
  if (managers.length === 0) return idsOf(leaders);
  const byTeam = teamIds.map(id => managers.filter(({ teamId }) => id && teamId === id));
  const hasOwn = byTeam.length > 0 && byTeam.every(own => own.length > 0);
  return idsOf(hasOwn ? byTeam.flat() : managers);
}

export type ManagerFinder = (teamIds: readonly (string | null)[]) => Promise<string[]>;

/** `teamManagers` for a loop, which asks once for each set of teams. */
export function managerFinder(view: View): ManagerFinder {
  return memoize<ManagerFinder>(teamIds => teamManagers(view, teamIds), { getCacheKey: String });
}

export async function activeAdmins({ db, orgId }: View): Promise<string[]> {
  const leaders = await selectLeaders(db, orgId);
  return idsOf(leaders.filter(({ role }) => role === 'admin'));
}
