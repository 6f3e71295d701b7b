import { chunk, pick, sumBy } from 'es-toolkit';
import { expect } from 'vitest';
import { test } from '../../../test/plant';
import { realSeries } from '../../../test/real-series';

/** Sends the readings in order, and checks that a back-test over them agrees with live ingest. */
async function replay(org, probe, readings) {
  const replies = [];
  for (const part of chunk(readings, 700)) replies.push(await probe.post(part));
  await org.server.pass(60_000);
  const alerts = await probe.alerts();

  const backtest = await org.admin.create('/workflow-rules/backtest', {
    ...pick(probe.rule, ['sensorId', 'comparator', 'threshold', 'sustainMinutes']),
    since: new Date(readings[0].recordedAt),
    until: new Date(readings.at(-1).recordedAt),
  });
  expect(backtest.alerts).toMatchObject(
    alerts.map(alert => pick(alert, ['startedAt', 'firedAt', 'endedAt', 'peak'])),
  );
  return {
    tally: [sumBy(replies, reply => reply.accepted), sumBy(replies, reply => reply.duplicates)],
    firings: alerts.map(({ firedAt }) => firedAt.slice(0, 16)),
  };
}

test("a vaccine fridge's log gives its logger's own alarms, and one order", async ({
  org,
  plant,
  skip,
}) => {
  const fridge = await plant.addFridge({ sustainMinutes: 60 });
  const { tally, firings } = await replay(org, fridge, realSeries('fridge-tag.txt', skip));

  expect(tally).toEqual([10_653, 0]);
  expect(firings).toHaveLength(20);
  expect(firings.filter(time => !/05-2[456]/.test(time))).toEqual([
    '2022-05-02T10:36',
    '2022-05-03T10:36',
    '2022-05-05T11:01',
    '2022-05-12T13:31',
    '2022-05-16T11:26',
    '2022-05-17T13:06',
    '2022-05-30T16:21',
    '2022-06-03T16:31',
    '2022-06-06T13:36',
    '2022-06-07T14:56',
  ]);
  expect(await plant.orders()).toHaveLength(1);
});

test("a machine's temperatures, whose clock steps back once, give seven alerts", async ({
  org,
  plant,
  skip,
}) => {
  const machine = await plant.addFridge({ comparator: 'lt', threshold: 50, sustainMinutes: 30 });
  const readings = realSeries('nab-machine-temperature.csv', skip);
  const { tally, firings } = await replay(org, machine, readings);

  expect(tally).toEqual([22_683, 12]);
  expect(firings).toHaveLength(7);
  expect([firings[0], firings[6]]).toEqual(['2013-12-10T10:20', '2014-02-07T21:45']);
});
