import type { OrderEvent } from '../api/work-orders';

type Moment = Pick<OrderEvent, 'toStatus' | 'actorId' | 'at' | 'deviceAt'>;

interface TimeWorked {
  startedAt: number | null;
  /** In milliseconds, over the spells in progress that have ended. */
  worked: number;
  /** When the spell that is still going on began. */
  runningSince: number | null;
}

/** The phone's time if it is possible: not before `earliest`, nor after the server heard of it. */
export function believedTime(
  { at, deviceAt }: Pick<Moment, 'at' | 'deviceAt'>,
  earliest: number,
): number {
  return deviceAt !== null && deviceAt >= earliest && deviceAt <= at ? deviceAt : at;
}

function lengthOfSpell(start: Moment, end: Moment, earliest: number): number {
  // A clock that is wrong still measures a length, unless it was set in between.
  if (start.actorId === end.actorId && start.deviceAt !== null && end.deviceAt !== null) {
    const measured = end.deviceAt - start.deviceAt;
    if (measured >= 0 && measured <= end.at - earliest) return measured;
  }
  const from = believedTime(start, earliest);
  return Math.max(0, believedTime(end, from) - from);
}

/** How long an order has been in progress, from its timeline, oldest first. */
export function timeWorked(order: { createdAt: number; events: Moment[] }): TimeWorked {
  let startedAt = Infinity;
  let worked = 0;
  let start: Moment | undefined;

  for (const event of order.events) {
    if (event.toStatus === 'in_progress') {
      start = event;
      startedAt = Math.min(startedAt, believedTime(event, order.createdAt));
    } else if (event.toStatus !== null && start) {
      worked += lengthOfSpell(start, event, order.createdAt + worked);
      startedAt = Math.min(startedAt, event.at - worked);
      start = undefined;
    }
  }
  return {
    startedAt: startedAt === Infinity ? null : startedAt,
    worked,
    runningSince: start ? believedTime(start, order.createdAt + worked) : null,
  };
}
