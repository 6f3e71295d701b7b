import type { MemberChange } from '../../platform/scope';
import { type Message, notify } from '../notifications/notify';
import { teamManagers } from '../notifications/recipients';
import type { CallersOrder } from './describe-work-order';

export async function notifyFollowers(
  change: MemberChange,
  order: CallersOrder,
  message: Message,
): Promise<void> {
  const owners = order.createdBy ? [order.createdBy] : await teamManagers(change, [order.teamId]);
  await notify(change, [order.assigneeId, ...owners], message);
}
