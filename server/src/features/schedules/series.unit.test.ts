import { scheduleUnits } from '@domain/api/schedules';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { Series } from './series';

const anyRhythm = fc.record({
  every: fc.integer({ min: 1, max: 14 }),
  unit: fc.constantFrom(...scheduleUnits),
  // Around the end of a month, where months differ.
  firstDueAt: fc
    .tuple(fc.nat(48), fc.integer({ min: -3, max: 1 }), fc.nat(23))
    .map(([month, day, hour]) => Date.UTC(2027, month, day, hour)),
});

test("every turn falls where Luxon's calendar puts it, and is found again from its time", () => {
  const agrees = fc.property(anyRhythm, fc.nat(100), (rhythm, turn) => {
    const series = new Series({ ...rhythm, restartedAt: null, timeZone: 'UTC' });
    const dueAt = DateTime.fromMillis(rhythm.firstDueAt, { zone: 'utc' })
      .plus({ [rhythm.unit]: turn * rhythm.every })
      .toMillis();
    expect(series.dueAt(turn)).toBe(dueAt);
    expect(series.firstTurnAfter(dueAt - 1)).toBe(turn);
    expect(series.firstTurnAfter(dueAt)).toBe(turn + 1);
  });
  fc.assert(agrees, { seed: 1, numRuns: 1000 });
});
