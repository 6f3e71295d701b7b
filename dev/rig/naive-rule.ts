import { MINUTE } from '@domain/durations';
import type { Reading } from '@domain/rules/condition';
import fc from 'fast-check';

interface Stored extends Reading {
  /** Late, and not judged yet. */
  pending: boolean;
  /** May be the first reading of the live run. */
  counted: boolean;
}

interface NaiveAlert {
  startedAt: number;
  firedAt: number;
  endedAt: number | null;
  peak: number;
  late: boolean;
}

const isWarm = (reading: Reading): boolean => reading.value > 8;

/**
 * The rule "above 8" for one sensor, decided by rescanning every stored reading each time. It shares
 * no code with the evaluator, so that property tests can hold one against the other.
 */
export class NaiveRule {
  readonly alerts: NaiveAlert[] = [];
  readonly stored: Stored[] = [];

  constructor(private readonly rule: { sustainMinutes: number; reportsOnChange: boolean }) {}

  receive(request: Reading[]): void {
    const newest = this.stored.at(-1)?.recordedAt ?? -Infinity;
    const liveSince = this.liveRun()[0]?.recordedAt ?? Infinity;
    const fresh = request
      .filter(reading => !this.stored.some(old => old.recordedAt === reading.recordedAt))
      .sort((a, b) => a.recordedAt - b.recordedAt);

    const late = fresh.filter(reading => reading.recordedAt < newest);
    for (const reading of late) this.store({ ...reading, pending: true, counted: false });
    const interruption = late.findLast(r => !isWarm(r) && r.recordedAt > liveSince);
    for (const reading of this.stored) {
      if (interruption && reading.recordedAt > interruption.recordedAt) reading.counted = true;
    }

    for (const reading of fresh.slice(late.length)) this.receiveInOrder(reading);
  }

  judgeLateReadings(): void {
    for (const { readings, end } of this.runs()) {
      const [startedAt, endedAt] = [readings[0]?.recordedAt, end?.recordedAt ?? null];
      if (startedAt === undefined || ![...readings, end].some(r => r?.pending)) continue;
      const known = this.alerts.find(
        alert => alert.startedAt < (endedAt ?? Infinity) && startedAt < (alert.endedAt ?? Infinity),
      );
      if (known) known.peak = Math.max(known.peak, ...readings.map(reading => reading.value));
      else this.raiseIfHeld(readings, endedAt, true);
    }
    for (const reading of this.stored) Object.assign(reading, { pending: false, counted: true });
  }

  private receiveInOrder(reading: Reading): void {
    const active = this.alerts.find(alert => alert.endedAt === null);
    const before = this.liveRun();
    this.store({ ...reading, pending: false, counted: true });

    if (active && isWarm(reading)) active.peak = Math.max(active.peak, reading.value);
    else if (active) active.endedAt = reading.recordedAt;
    else if (isWarm(reading)) this.raiseIfHeld(this.liveRun(), null, false);
    else this.raiseIfHeld(before, reading.recordedAt, false);
  }

  private raiseIfHeld(run: Stored[], endedAt: number | null, late: boolean): void {
    const startedAt = run[0]?.recordedAt;
    if (startedAt === undefined) return;
    const due = startedAt + this.rule.sustainMinutes * MINUTE;
    let firedAt = run.find(reading => reading.recordedAt >= due)?.recordedAt;
    if (this.rule.reportsOnChange && (firedAt ?? endedAt ?? -Infinity) >= due) firedAt = due;
    if (firedAt === undefined) return;

    const peak = Math.max(...run.map(reading => reading.value));
    this.alerts.push({ startedAt, firedAt, endedAt, peak, late });
    this.alerts.sort((a, b) => a.startedAt - b.startedAt);
  }

  private store(reading: Stored): void {
    this.stored.push(reading);
    this.stored.sort((a, b) => a.recordedAt - b.recordedAt);
  }

  private liveRun(): Stored[] {
    const tail = this.stored.slice(this.stored.findLastIndex(reading => !isWarm(reading)) + 1);
    const first = tail.findIndex(reading => reading.counted);
    return first === -1 ? [] : tail.slice(first);
  }

  private *runs(): Generator<{ readings: Stored[]; end?: Stored }> {
    let readings: Stored[] = [];
    for (const reading of this.stored) {
      if (isWarm(reading)) {
        readings.push(reading);
      } else {
        yield { readings, end: reading };
        readings = [];
      }
    }
    yield { readings };
  }
}

/** Requests that mostly move forward in time, but also reach back and repeat earlier instants. */
export function arbitraryDeliveries(
  origin = 0,
): fc.Arbitrary<{ readings: Reading[]; thenQuiet: boolean }[]> {
  const reading = fc.record({
    offset: fc.integer({ min: -14, max: 6 }),
    value: fc.constantFrom(4, 8, 9, 9.5, 10, 11, 12),
  });
  const delivery = fc.record({
    readings: fc.uniqueArray(reading, { selector: r => r.offset, minLength: 1, maxLength: 5 }),
    thenQuiet: fc.boolean(),
  });
  return fc.array(delivery, { minLength: 4, maxLength: 12 }).map(deliveries =>
    deliveries.map(({ readings, thenQuiet }, index) => ({
      thenQuiet,
      readings: readings.map(({ offset, value }) => ({
        value,
        recordedAt: origin + (14 + index * 5 + offset) * MINUTE,
      })),
    })),
  );
}
