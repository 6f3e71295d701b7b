import fc from 'fast-check';
import { expect, test } from 'vitest';
import { timeWorked } from './time-worked';

const statuses = { start: 'in_progress', pause: 'on_hold', end: 'completed', reopen: 'open' };

/** Each event is a move, the phone's time, the server's time and perhaps another actor. */
function measure(timeline) {
  const events = timeline.split(', ').map(event => {
    const [move, deviceAt, at, actorId = 'tomas'] = event.split(' ');
    const toStatus = statuses[move] ?? null;
    return {
      toStatus,
      actorId,
      at: Number(at),
      deviceAt: deviceAt === '_' ? null : Number(deviceAt),
    };
  });
  return timeWorked({ createdAt: 0, events });
}

test.for([
  ['an order that nobody started', 'comment 5 5, end 9 9', null, 0],
  ['work sent later', 'start 10 300, comment 20 300, end 55 300', 10, 45],
  ['a pause', 'start 10 10, pause 30 30, start 90 300, end 115 300', 10, 45],
  ['a reopened order', 'start 10 10, end 30 30, reopen 40 40, start 50 50, end 75 75', 10, 45],
  ['a client that gives no times', 'start _ 10, end _ 55', 10, 45],
  ['a slow clock', 'start -9000 10, end -8955 300', 10, 45],
  ['a fast clock', 'start 9000 300, pause 9020 300, start 9100 300, end 9125 300', 255, 45],
  ['a clock set forward during the job', 'start -9000 10, end 55 300', 10, 45],
  ['a clock set back during the job', 'start 9000 10, end 55 300', 10, 45],
  ['a second phone whose clock is fast', 'start 100 100, end 205 145 nora', 100, 45],
])('time worked allows for %s', ([, timeline, startedAt, worked]) => {
  expect(measure(timeline)).toEqual({ startedAt, worked, runningSince: null });
});

test('a spell that is still going on is given by its start', () => {
  expect(measure('start 10 10, pause 30 30, start 50 80')).toMatchObject({
    worked: 20,
    runningSince: 50,
  });
});

test('whatever the phones say, work fits between the opening and the last event', () => {
  const event = fc.record({
    toStatus: fc.constantFrom('in_progress', 'on_hold', null),
    actorId: fc.constantFrom('tomas', 'nora'),
    at: fc.nat(100),
    deviceAt: fc.option(fc.integer({ min: -200, max: 200 })),
  });
  fc.assert(
    fc.property(fc.array(event), events => {
      const { startedAt, worked } = timeWorked({
        createdAt: 0,
        events: events.toSorted((a, b) => a.at - b.at),
      });
      expect(Math.min(worked, startedAt ?? 0)).toBeGreaterThanOrEqual(0);
      expect((startedAt ?? 0) + worked).toBeLessThanOrEqual(100);
    }),
    { seed: 1, numRuns: 500 },
  );
});
