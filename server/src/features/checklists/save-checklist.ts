import type {
  Checklist,
  ChecklistPatch,
  NewChecklist,
  NewStep,
  Step,
} from '@domain/api/checklists';
import { foldCase } from '@domain/fold-case';
import { archivedColumn, archiveMove } from '../../platform/archiving';
import { createOnce, type Created } from '../../platform/create-once';
import { requireOwned } from '../../platform/ownership';
import type { Change } from '../../platform/scope';
import { stepsOf } from '../../store/queries/checklists';
import { insertRow, updateRow } from '../../store/rows';
import { readChecklist } from './read-checklists';

function toStep({ label, kind, required = true, ...range }: NewStep): Step {
  return { label, kind, required, min: null, max: null, unit: '', ...(kind === 'number' && range) };
}

function columnsOf({ name, steps }: NewChecklist): Record<'name' | 'foldedName' | 'steps', string> {
  return { name, foldedName: foldCase(name), steps: JSON.stringify(steps.map(toStep)) };
}

export function createChecklist(change: Change, fields: NewChecklist): Promise<Created<Checklist>> {
  const { db, orgId, now } = change;
  return createOnce(change, 'checklists', fields.id, {
    async create(id) {
      await insertRow(db, 'checklists', { ...columnsOf(fields), id, orgId, createdAt: now });
      change.announce({ type: 'changed', resource: 'checklists' });
    },
    read: id => readChecklist(change, id),
  });
}

export async function editChecklist(
  change: Change,
  id: string,
  { archived, ...patch }: ChecklistPatch,
): Promise<Checklist> {
  const row = await requireOwned(change, 'checklists', id);
  const move = archiveMove(row, archived);
  await updateRow(change.db, 'checklists', id, {
    ...columnsOf({ name: row.name, steps: stepsOf(row), ...patch }),
    ...(move && archivedColumn(change, move)),
  });
  change.announce({ type: 'changed', resource: 'checklists' });
  return readChecklist(change, id);
}
