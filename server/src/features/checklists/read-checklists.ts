import type { ArchivableQuery } from '@domain/api/archiving';
import type { Checklist } from '@domain/api/checklists';
import type { Page } from '@domain/api/paging';
import { requireOwned } from '../../platform/ownership';
import type { View } from '../../platform/scope';
import type { Row } from '../../store/db';
import { selectChecklistPage, stepsOf } from '../../store/queries/checklists';

const describeChecklist = (row: Row<'checklists'>): Checklist => ({ ...row, steps: stepsOf(row) });

export async function listChecklists(view: View, query: ArchivableQuery): Promise<Page<Checklist>> {
  const page = await selectChecklistPage(view.db, view.orgId, query);
  return { ...page, items: page.items.map(describeChecklist) };
}

export async function readChecklist(view: View, id: string): Promise<Checklist> {
  return describeChecklist(await requireOwned(view, 'checklists', id));
}
