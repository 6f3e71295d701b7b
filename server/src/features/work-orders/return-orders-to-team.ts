import { capitalize, sortBy, uniq } from 'es-toolkit';
import { requireOwned } from '../../platform/ownership';
import type { MemberChange } from '../../platform/scope';
import { unassignLiveOrders, type NamedOrder } from '../../store/queries/work-orders';
import { notifyEach, type Delivery, type Message } from '../notifications/notify';
import { teamManagers } from '../notifications/recipients';
import { isPressing, needsAssignee } from './order-messages';
import { addToTimelines } from './timeline';

const nameList = new Intl.ListFormat('en-GB');

function describeReturn(first: NamedOrder, orders: NamedOrder[], memberName: string): Message {
  if (orders.length === 1 || !first.teamId) return needsAssignee(first, `${memberName} had it.`);
  const teamNames = uniq(orders.flatMap(({ teamName }) => teamName ?? []));
  const title = `${orders.length} orders need an assignee`;
  const facts = sortBy(orders.filter(isPressing), ['number']).map((order): [string, string] => [
    capitalize(order.priority),
    `#${order.number} ${order.title}`,
  ]);
  return {
    kind: 'assigned',
    title,
    body: `The orders that ${memberName} had went back to ${nameList.format(teamNames)}.`,
    targetType: 'team',
    targetId: first.teamId,
    mail: facts.length > 0 ? { subject: title, facts } : undefined,
  };
}

/** Unassigns the live orders of a member who was deactivated, or those of a team that they left. */
export async function returnOrdersToTeam(
  change: MemberChange,
  memberId: string,
  leftTeamId?: string,
): Promise<void> {
  const orders = await unassignLiveOrders(change.db, memberId, leftTeamId);
  if (orders.length === 0) return;
  await addToTimelines(
    change,
    change.caller.id,
    orders.map(({ id, teamId }) => ({ workOrderId: id, type: 'assigned', teamId })),
  );

  const ordersByManager = new Map<string, NamedOrder[]>();
  for (const teamId of uniq(orders.map(order => order.teamId))) {
    const ofTeam = orders.filter(order => order.teamId === teamId);
    for (const id of await teamManagers(change, [teamId])) {
      ordersByManager.set(id, [...(ordersByManager.get(id) ?? []), ...ofTeam]);
    }
  }
  const { displayName } = await requireOwned(change, 'members', memberId);
  await notifyEach(
    change,
    [...ordersByManager].flatMap(([id, theirs]): Delivery[] =>
      theirs[0] ? [[[id], describeReturn(theirs[0], theirs, displayName)]] : [],
    ),
  );
}
