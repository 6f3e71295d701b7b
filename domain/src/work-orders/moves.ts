import { liveStatuses, type OrderStatus, type OrNewer } from '../vocabulary';

export type MoveName = 'start' | 'pause' | 'resume' | 'complete' | 'cancel' | 'reopen';

export interface StatusMove {
  name: MoveName;
  from: readonly OrderStatus[];
  to: OrderStatus;
  /** Completing takes a resolution note, and cancelling a reason. */
  needsText: boolean;
}

const statusMoves: readonly StatusMove[] = [
  { name: 'start', from: ['open'], to: 'in_progress', needsText: false },
  { name: 'pause', from: ['in_progress'], to: 'on_hold', needsText: false },
  { name: 'resume', from: ['on_hold'], to: 'in_progress', needsText: false },
  { name: 'complete', from: ['in_progress'], to: 'completed', needsText: true },
  { name: 'cancel', from: liveStatuses, to: 'cancelled', needsText: true },
  { name: 'reopen', from: ['completed', 'cancelled'], to: 'open', needsText: false },
];

export function movesFrom(status: OrNewer<OrderStatus>): StatusMove[] {
  return statusMoves.filter(move => move.from.some(from => from === status));
}

export function findMove(
  from: OrNewer<OrderStatus>,
  to: OrNewer<OrderStatus>,
): StatusMove | undefined {
  return movesFrom(from).find(move => move.to === to);
}

export function isLive(status: OrNewer<OrderStatus>): boolean {
  return liveStatuses.some(live => live === status);
}

export function isOverdue(
  { status, dueAt }: { status: OrNewer<OrderStatus>; dueAt: number | null },
  now: number,
): boolean {
  return isLive(status) && dueAt !== null && dueAt < now;
}

interface Outcome {
  status: OrderStatus;
  resolutionNote: string | null;
  cancelReason: string | null;
  completedAt: number | null;
}

/** The fields that a move sets on its order. Reopening therefore clears the earlier ending. */
export function outcomeOfMove(status: OrderStatus, text: string | null, at: number): Outcome {
  return {
    status,
    resolutionNote: status === 'completed' ? text : null,
    cancelReason: status === 'cancelled' ? text : null,
    completedAt: status === 'completed' ? at : null,
  };
}
