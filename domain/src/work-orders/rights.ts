import { can } from '../permissions';
import type { OrderStatus, OrNewer, Role } from '../vocabulary';
import { isLive, movesFrom, type StatusMove } from './moves';

interface Actor {
  id: string;
  role: OrNewer<Role>;
}

interface Standing {
  status: OrNewer<OrderStatus>;
  assigneeId: string | null;
  /** Whether the actor belongs to the order's team. */
  isInTeam: boolean;
}

/** What one member may do to one order as it stands. Anyone may comment. */
export interface OrderRights {
  moves: StatusMove[];
  /** Edit its fields, and reassign it within its team. */
  canEdit: boolean;
  canChangeTeam: boolean;
  canTake: boolean;
}

export function isInChargeOf(actor: Actor, order: Pick<Standing, 'assigneeId'>): boolean {
  return can(actor.role, 'manageOrders') || order.assigneeId === actor.id;
}

/** Once the order is finished, its photos are part of the record. */
export function canRemovePhoto(
  actor: Actor,
  order: Pick<Standing, 'status'>,
  photo: { memberId: string },
): boolean {
  return isLive(order.status) && (photo.memberId === actor.id || can(actor.role, 'manageOrders'));
}

export function orderRights(actor: Actor, order: Standing): OrderRights {
  const isInCharge = isInChargeOf(actor, order);
  const live = isLive(order.status);
  return {
    moves: movesFrom(order.status).filter(move =>
      move.name === 'reopen' ? can(actor.role, 'reopenOrders') : isInCharge,
    ),
    canEdit: live && isInCharge,
    canChangeTeam: live && can(actor.role, 'manageOrders'),
    canTake: live && order.assigneeId === null && order.isInTeam,
  };
}
