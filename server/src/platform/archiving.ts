import type { Row } from '../store/db';
import { requireReferenced } from './ownership';
import { invalid } from './refusal';
import type { View } from './scope';

type Archivable = 'sites' | 'assets' | 'sensors' | 'checklists';

/** The row that a field of the body names, which must not be archived. */
export async function requireInUse<Table extends Archivable>(
  view: View,
  table: Table,
  id: string,
  field: string,
): Promise<Row<Table>> {
  const row = await requireReferenced(view, table, id, field);
  const { name, archivedAt } = row as Row<Archivable>;
  if (archivedAt !== null) throw invalid({ [field]: `${name} is archived. Restore it first.` });
  return row;
}

export type ArchiveMove = 'archived' | 'restored';

/** What a patch's `archived` does to a row, if anything. */
export function archiveMove(
  row: { archivedAt: number | null },
  archived: boolean | undefined,
): ArchiveMove | undefined {
  if (archived === undefined || archived === (row.archivedAt !== null)) return undefined;
  return archived ? 'archived' : 'restored';
}

export function archivedColumn({ now }: View, move: ArchiveMove): { archivedAt: number | null } {
  return { archivedAt: move === 'archived' ? now : null };
}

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
