import type { ScheduleUnit } from '@domain/api/schedules';
import { DAY } from '@domain/durations';
import { DateTime } from 'luxon';
import { type Zone, zoneNamed } from '../../platform/time-zones';

interface Rhythm {
  every: number;
  unit: ScheduleUnit;
  firstDueAt: number;
  restartedAt: number | null;
  timeZone: string;
}

/**
 * The due times of a schedule, numbered by turn. Each is counted from the start, on the site's
 * wall clock, so neither a short month nor a clock change carries over into the next.
 */
export class Series {
  readonly #zone: Zone;
  readonly #start: DateTime;

  constructor(private readonly rhythm: Rhythm) {
    this.#zone = zoneNamed(rhythm.timeZone);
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

  #toWall(at: number): DateTime {
    return DateTime.fromMillis(at + this.#zone.offsetAt(at), { zone: 'utc' });
  }

  /** A repeated hour gives its first pass, and a skipped one moves forward. */
  #fromWall(wall: DateTime): number {
    const reading = wall.toMillis();
    return this.#zone.instantsAt(reading)[0] ?? reading - this.#zone.offsetAt(reading - DAY);
  }
}
