import type { ScheduleUnit } from '@domain/api/schedules';
import { DAY } from '@domain/durations';
import { type Zone, zoneNamed } from '../../platform/time-zones';

interface Rhythm {
  every: number;
  unit: ScheduleUnit;
  firstDueAt: number;
  restartedAt: number | null;
  timeZone: string;
}

const startOfDay = (wall: number): number => Math.floor(wall / DAY) * DAY;

/** Stops at a short month's last day. A page needs 600 of these, for which Luxon takes 4 ms. */
function addMonths(wall: number, count: number): number {
  const date = new Date(wall);
  const day = date.getUTCDate();
  date.setUTCMonth(date.getUTCMonth() + count);
  return date.getUTCDate() === day ? date.getTime() : date.setUTCDate(0);
}

const lengths: Record<ScheduleUnit, { days: number; months: number }> = {
  day: { days: 1, months: 0 },
  week: { days: 7, months: 0 },
  month: { days: 0, months: 1 },
  year: { days: 0, months: 12 },
};
const MEAN_DAYS_A_MONTH = 365.2425 / 12;

/**
 * The due times of a schedule, numbered by turn. Each is counted from the start, on the site's
 * wall clock, so neither a short month nor a clock change carries over into the next.
 */
export class Series {
  readonly #zone: Zone;
  readonly #start: number;

  constructor(private readonly rhythm: Rhythm) {
    this.#zone = zoneNamed(rhythm.timeZone);
    const first = this.#toWall(rhythm.firstDueAt);
    const restart = this.#toWall(rhythm.restartedAt ?? rhythm.firstDueAt);
    this.#start = startOfDay(restart) + first - startOfDay(first);
  }

  /** The completion that restarts a series is its turn 0, and is not itself due. */
  get firstTurn(): number {
    return this.rhythm.restartedAt === null ? 0 : 1;
  }

  dueAt(turn: number): number {
    const { every, unit, firstDueAt } = this.rhythm;
    if (turn === 0) return firstDueAt;
    const { days, months } = lengths[unit];
    const count = turn * every;
    return this.#fromWall(addMonths(this.#start, count * months) + count * days * DAY);
  }

  opensAt(turn: number, leadDays: number): number {
    const dueAt = this.dueAt(turn);
    return leadDays === 0 ? dueAt : this.#fromWall(this.#toWall(dueAt) - leadDays * DAY);
  }

  firstTurnAfter(time: number): number {
    const { every, unit } = this.rhythm;
    const { days, months } = lengths[unit];
    const interval = every * (days + months * MEAN_DAYS_A_MONTH) * DAY;
    let turn = Math.max(this.firstTurn, Math.floor((this.#toWall(time) - this.#start) / interval));
    while (this.dueAt(turn) <= time) turn += 1;
    return turn;
  }

  firstTurnAfterDayOf(time: number): number {
    return this.firstTurnAfter(this.#fromWall(startOfDay(this.#toWall(time)) + DAY - 1));
  }

  #toWall(at: number): number {
    return at + this.#zone.offsetAt(at);
  }

  /** A repeated hour gives its first pass, and a skipped one moves forward. */
  #fromWall(wall: number): number {
    return this.#zone.instantsAt(wall)[0] ?? wall - this.#zone.offsetAt(wall - DAY);
  }
}
