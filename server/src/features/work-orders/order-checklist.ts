import { can } from '@domain/permissions';
import { stepsToAnswer } from '@domain/work-orders/steps';
import { randomUUID } from 'node:crypto';
import { requireInUse } from '../../platform/archiving';
import { requireOwned } from '../../platform/ownership';
import { forbidden, invalid, unacceptable } from '../../platform/refusal';
import type { Change, MemberChange, View } from '../../platform/scope';
import type { Row } from '../../store/db';
import { toFlag } from '../../store/flag';
import { deleteOrderSteps, selectOrderSteps, stepsOf } from '../../store/queries/checklists';
import { insertRows, updateRow } from '../../store/rows';

interface WithChecklist {
  checklistId?: string | null;
}

/** For whatever can carry a checklist. It may keep one that has since been archived. */
export async function checkChecklist(
  view: View,
  { checklistId }: WithChecklist,
  before?: WithChecklist,
): Promise<void> {
  if (!checklistId || checklistId === before?.checklistId) return;
  await requireInUse(view, 'checklists', checklistId, 'checklistId');
}

export async function copyChecklist(
  change: Change,
  workOrderId: string,
  checklistId: string,
): Promise<void> {
  const { db, orgId } = change;
  const checklist = await requireOwned(change, 'checklists', checklistId);
  await updateRow(db, 'workOrders', workOrderId, { checklistId, checklistName: checklist.name });
  await insertRows(
    db,
    'orderSteps',
    stepsOf(checklist).map((step, position) => ({
      ...step,
      id: randomUUID(),
      orgId,
      workOrderId,
      position,
      required: toFlag(step.required),
    })),
  );
}

export async function replaceChecklist(
  change: MemberChange,
  order: Row<'workOrders'>,
  checklistId: string | null,
): Promise<void> {
  const { db, caller } = change;
  if (!can(caller.role, 'manageOrders')) throw forbidden('Ask a Manager to change the checklist.');
  if ((await selectOrderSteps(db, order)).some(step => step.answer)) {
    throw invalid({ checklistId: "This order's checklist has answers, so it can't be changed" });
  }
  await checkChecklist(change, { checklistId });
  await deleteOrderSteps(db, order.id);
  if (checklistId) await copyChecklist(change, order.id, checklistId);
  else await updateRow(db, 'workOrders', order.id, { checklistId, checklistName: null });
}

export async function requireStepsAnswered({ db }: View, order: Row<'workOrders'>): Promise<void> {
  const [first, ...others] = stepsToAnswer(await selectOrderSteps(db, order));
  if (!first) return;
  const rest = others.length > 0 ? ` and ${others.length} more` : '';
  const message = `Answer the required steps first: “${first.label}”${rest}.`;
  throw unacceptable('steps', 'checklist_incomplete', message);
}
