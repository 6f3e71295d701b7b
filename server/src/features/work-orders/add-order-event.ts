import type { NewOrderEvent, WorkOrderDetail } from '@domain/api/work-orders';
import { findMove, outcomeOfMove } from '@domain/work-orders/moves';
import { orderRights } from '@domain/work-orders/rights';
import { timeWorked } from '@domain/work-orders/time-worked';
import { omit } from 'es-toolkit';
import { createOnce, type Created } from '../../platform/create-once';
import { requireOwned } from '../../platform/ownership';
import { forbidden, invalid } from '../../platform/refusal';
import type { MemberChange } from '../../platform/scope';
import { findActiveTeamMember } from '../../store/queries/assignment';
import { selectTimeline } from '../../store/queries/work-order-detail';
import { updateRow } from '../../store/rows';
import { wakeScheduleOfOrder } from '../../store/queries/schedules';
import { notify, type Message } from '../notifications/notify';
import { teamManagers } from '../notifications/recipients';
import { assignWorkOrder } from './assign-work-order';
import { requireInCharge } from './check-order-fields';
import {
  conflictOver,
  describeWorkOrder,
  requireOrder,
  type CallersOrder,
} from './describe-work-order';
import { requireStepsAnswered } from './order-checklist';
import { commented, moved, needsAssignee } from './order-messages';
import { returnOrdersToTeam } from './return-orders-to-team';
import { addToTimelines, reviseOrder } from './timeline';

type EventOf<Type> = Extract<NewOrderEvent, { type: Type }>;

async function notifyFollowers(
  change: MemberChange,
  order: CallersOrder,
  message: Message,
): Promise<void> {
  const owners = order.createdBy ? [order.createdBy] : await teamManagers(change, [order.teamId]);
  await notify(change, [order.assigneeId, ...owners], message);
}

async function comment(
  change: MemberChange,
  order: CallersOrder,
  event: EventOf<'comment'>,
): Promise<void> {
  const { caller } = change;
  await addToTimelines(change, caller.id, [{ ...event, workOrderId: order.id }]);
  await notifyFollowers(change, order, commented(order, caller.displayName, event.text));
}

/** A finished order keeps its team and assignee, which may be gone by the time it is reopened. */
async function releaseIfOrphaned(change: MemberChange, id: string): Promise<void> {
  const order = await requireOrder(change, id);
  const { teamId, assigneeId } = order;
  if (!teamId) return;
  const team = await requireOwned(change, 'teams', teamId);
  if (team.archivedAt !== null) {
    await reviseOrder(change, order, { teamId: null, assigneeId: null }, { type: 'assigned' });
    const message = needsAssignee(order, `Its team, ${team.name}, has been archived.`);
    await notify(change, await teamManagers(change, []), message);
  } else if (assigneeId && !(await findActiveTeamMember(change.db, teamId, assigneeId))) {
    await returnOrdersToTeam(change, assigneeId, teamId);
  }
}

async function recordTimeWorked({ db }: MemberChange, order: CallersOrder): Promise<void> {
  const events = await selectTimeline(db, order.id);
  const { startedAt, worked } = timeWorked({ ...order, events });
  await updateRow(db, 'workOrders', order.id, { startedAt, timeWorked: worked });
}

async function changeStatus(
  change: MemberChange,
  order: CallersOrder,
  event: EventOf<'status'>,
): Promise<void> {
  const { caller, now } = change;
  requireInCharge(caller, order);
  const move = findMove(order.status, event.toStatus);
  if (!move) {
    const problem = `An order can't go from ${order.status} to ${event.toStatus}`;
    throw invalid({ toStatus: problem }, 'invalid_move');
  }
  if (!orderRights(caller, order).moves.includes(move)) throw forbidden();
  const text = event.text?.length ? event.text : null;
  if (move.needsText && !text) {
    throw invalid({ text: move.name === 'complete' ? 'Write a resolution note' : 'Give a reason' });
  }
  if (move.name === 'complete') await requireStepsAnswered(change, order);

  await reviseOrder(
    change,
    order,
    { ...outcomeOfMove(move.to, text, now), escalateAt: null, escalateTo: null },
    { ...omit(event, ['fromAssigneeId']), text },
  );
  await recordTimeWorked(change, order);
  await notifyFollowers(change, order, moved(order, caller.displayName, move, text));
  if (order.source === 'schedule') await wakeScheduleOfOrder(change.db, order.id, now);
  if (move.name === 'reopen') await releaseIfOrphaned(change, order.id);
}

function isOutdated(event: NewOrderEvent, order: CallersOrder): boolean {
  if (event.type === 'comment') return false;
  if (event.type === 'status' && event.fromStatus !== order.status) return true;
  return event.fromAssigneeId !== undefined && event.fromAssigneeId !== order.assigneeId;
}

async function apply(
  change: MemberChange,
  order: CallersOrder,
  event: NewOrderEvent,
): Promise<void> {
  // Before rights, so that someone whose order was taken away hears what happened to it.
  if (isOutdated(event, order)) throw await conflictOver(change, order);
  switch (event.type) {
    case 'status':
      return changeStatus(change, order, event);
    case 'comment':
      return comment(change, order, event);
    case 'assigned':
      return assignWorkOrder(change, order, event);
  }
}

export async function addOrderEvent(
  change: MemberChange,
  orderId: string,
  event: NewOrderEvent,
): Promise<Created<WorkOrderDetail>> {
  const order = await requireOrder(change, orderId);
  return createOnce(change, 'workOrderEvents', event.id, {
    create: id => apply(change, order, { ...event, id }),
    async read(id) {
      const detail = await describeWorkOrder(change, orderId);
      // An id that another order's event has must not pass for a replay: this one would be lost.
      if (!detail.events.some(stored => stored.id === id)) throw invalid({ id: 'Already in use' });
      return detail;
    },
  });
}
