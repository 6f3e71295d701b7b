import type { NewOrderEvent } from '@domain/api/work-orders';
import { findMove, outcomeOfMove } from '@domain/work-orders/moves';
import { orderRights } from '@domain/work-orders/rights';
import { believedTime, timeWorked } from '@domain/work-orders/time-worked';
import { omit } from 'es-toolkit';
import { requireOwned } from '../../platform/ownership';
import { forbidden, invalid } from '../../platform/refusal';
import type { MemberChange } from '../../platform/scope';
import { findActiveTeamMember } from '../../store/queries/assignment';
import { wakeScheduleOfOrder } from '../../store/queries/schedules';
import { selectTimeline } from '../../store/queries/work-order-detail';
import { notify } from '../notifications/notify';
import { teamManagers } from '../notifications/recipients';
import { requireInCharge } from './check-order-fields';
import { type CallersOrder, requireOrder } from './describe-work-order';
import { followMovedAssets } from './follow-moved-assets';
import { notifyFollowers } from './notify-followers';
import { requireStepsAnswered } from './order-checklist';
import { moved, needsAssignee } from './order-messages';
import { returnOrdersToTeam } from './return-orders-to-team';
import { reviseOrder } from './timeline';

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

export async function changeStatus(
  change: MemberChange,
  order: CallersOrder,
  event: Extract<NewOrderEvent, { type: 'status' }>,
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

  // Work finished without signal is not late for having been sent late.
  const times = { at: now, deviceAt: event.deviceAt ?? null };
  const doneAt = believedTime(times, order.startedAt ?? order.createdAt);
  const earlier = await selectTimeline(change.db, order.id);
  const events = [...earlier, { ...times, toStatus: move.to, actorId: caller.id }];
  const { startedAt, worked } = timeWorked({ ...order, events });
  await reviseOrder(
    change,
    order,
    {
      ...outcomeOfMove(move.to, text, doneAt),
      startedAt,
      timeWorked: worked,
      escalateAt: null,
      escalateTo: null,
    },
    { ...omit(event, ['fromAssigneeId']), text },
  );
  await notifyFollowers(change, order, moved(order, caller.displayName, move, text));
  if (order.source === 'schedule') await wakeScheduleOfOrder(change.db, order.id, now);
  if (move.name === 'reopen') {
    await followMovedAssets(change);
    await releaseIfOrphaned(change, order.id);
  }
}
