import type { ScheduleUnit } from '@domain/api/schedules';
import { DAY, MINUTE } from '@domain/durations';
import { LRUCache } from 'lru-cache';
import { DateTime, IANAZone } from 'luxon';

interface Rhythm {
  every: number;
  unit: ScheduleUnit;
  firstDueAt: number;
  restartedAt: number | null;
  timeZone: string;
}

// Each offset costs a call to Intl, and a page of schedules asks for the same ones many times.
const offsets = new LRUCache<string, number, { timeZone: string; at: number }>({
  max: 10_000,
  memoMethod: (_key, _stale, { context }) =>
    IANAZone.create(context.timeZone).offset(context.at) * MINUTE,
});

/**
 * The due times of a schedule, numbered by turn. Each is counted from the start, on the site's
 * wall clock, so neither a short month nor a clock change carries over into the next.
 */
export class Series {
  readonly #start: DateTime;

  constructor(private readonly rhythm: Rhythm) {
    const first = this.#toWall(rhythm.firstDueAt);
    const { year, month, day } = this.#toWall(rhythm.restartedAt ?? rhythm.firstDueAt);
    this.#start = first.set({ year, month, day });
  }

  /** The completion that restarts a series is its turn 0, and is not itself due. */
  get firstTurn(): number {
    return this.rhythm.restartedAt === null ? 0 : 1;
  }

  dueAt(turn: number): number {
    const { every, unit, firstDueAt } = this.rhythm;
    return turn === 0 ? firstDueAt : this.#fromWall(this.#start.plus({ [unit]: turn * every }));
  }

  opensAt(turn: number, leadDays: number): number {
    const dueAt = this.dueAt(turn);
    return leadDays === 0 ? dueAt : this.#fromWall(this.#toWall(dueAt).minus({ days: leadDays }));
  }

  firstTurnAfter(time: number): number {
    const { every, unit } = this.rhythm;
    const elapsed = this.#toWall(time).diff(this.#start, unit).get(unit);
    let turn = Math.max(this.firstTurn, Math.floor(elapsed / every));
    while (this.dueAt(turn) <= time) turn += 1;
    return turn;
  }

  firstTurnAfterDayOf(time: number): number {
    return this.firstTurnAfter(this.#fromWall(this.#toWall(time).endOf('day')));
  }

  #offsetAt(at: number): number {
    const { timeZone } = this.rhythm;
    return offsets.memo(`${timeZone} ${at}`, { context: { timeZone, at } });
  }

  #toWall(at: number): DateTime {
    return DateTime.fromMillis(at + this.#offsetAt(at), { zone: 'utc' });
  }

  /** A repeated hour gives its first pass, and a skipped one moves forward. */
  #fromWall(wall: DateTime): number {
    const reading = wall.toMillis();
    const before = reading - this.#offsetAt(reading - DAY);
    const after = reading - this.#offsetAt(reading + DAY);
    if (before === after) return before;
    return [before, after].find(at => at + this.#offsetAt(at) === reading) ?? before;
  }
}
