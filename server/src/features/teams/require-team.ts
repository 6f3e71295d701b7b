import { requireReferenced } from '../../platform/ownership';
import { invalid } from '../../platform/refusal';
import type { View } from '../../platform/scope';
import type { Row } from '../../store/db';

/** The team that a field of the body names, if it can still be given people or work. */
export async function requireWorkingTeam(
  view: View,
  id: string,
  field = 'teamId',
): Promise<Row<'teams'>> {
  const team = await requireReferenced(view, 'teams', id, field);
  if (team.archivedAt) throw invalid({ [field]: 'This team is archived' });
  return team;
}
