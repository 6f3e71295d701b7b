import { HOUR, MINUTE, SECOND } from '@domain/durations';
import { chunk, range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect } from 'vitest';
import { test } from '../../../test/plant';

const usualLimit = { offlineAfterMinutes: undefined };
const titlesTo = async (plant, person) => (await plant.toldTo(person)).map(({ title }) => title);

test('a sensor is offline 15 minutes after the receipt of its last new reading', async ({
  server,
  plant,
}) => {
  const probe = await plant.addProbe(usualLimit);
  await probe.send('5:4');
  await server.pass(10 * MINUTE);
  await probe.send('0:4');
  await server.pass(15 * MINUTE - 1);
  await probe.send('5:4');
  expect((await probe.read()).online).toBe(true);

  await server.pass(1);
  await server.pass(HOUR);
  expect((await probe.read()).online).toBe(false);
  expect(await probe.alerts('offline')).toMatchObject([
    { startedAt: '2027-01-07T09:10:00.000Z', firedAt: '2027-01-07T09:25:00.000Z', endedAt: null },
  ]);

  await probe.send('6:4');
  expect((await probe.read()).online).toBe(true);
  expect(await probe.alerts('offline')).toMatchObject([{ endedAt: '2027-01-07T10:25:00.000Z' }]);
});

test('a longer limit, or never having reported, raises nothing', async ({ server, org, plant }) => {
  await plant.addProbe(usualLimit);
  await (await plant.addProbe({ offlineAfterMinutes: 120 })).send('4');
  await server.pass(119 * MINUTE);
  expect((await org.admin.get('/alerts')).body.total).toBe(0);
  await server.pass(MINUTE);
  expect((await org.admin.get('/alerts')).body.total).toBe(1);
});

async function findDiskFull({ services, pass }) {
  const full = Object.assign(new Error('No space left'), { code: 'ENOSPC' });
  await expect(services.store.write('test', () => Promise.reject(full))).rejects.toBe(full);
  await pass();
}

test.for([
  ['the server has been down', server => server.restart()],
  ['the disk has been full', findDiskFull],
])('after %s a sensor gets one full limit', async ([, interrupt], { server, plant }) => {
  const probe = await plant.addProbe(usualLimit);
  await probe.send('4');
  server.clock.advance(6 * HOUR);
  await interrupt(server);
  await server.pass(15 * MINUTE - 1);
  expect(await probe.alerts('offline')).toEqual([]);
  await server.pass(1);
  expect(await probe.alerts('offline')).toHaveLength(1);
});

test('sensors of a site that drop within 15 minutes share a notification', async ({
  server,
  org,
  plant,
}) => {
  const probeAt = async (site, name, offlineAfterMinutes) => {
    const asset = await org.addAsset({ siteId: site.id, name });
    await (await plant.addProbe({ assetId: asset.id, offlineAfterMinutes })).send('4');
  };
  const [quay, mill] = [await org.addSite({ name: 'Quayside' }), await org.addSite()];
  for (const limit of [15, 20, 30, 35]) await probeAt(quay, `Cooler ${limit}`, limit);
  await probeAt(mill, 'Boiler', 20);

  for (const minutes of [15, 5, 10, 5]) await server.pass(minutes * MINUTE);
  expect(await titlesTo(plant, plant.manager)).toEqual([
    '3 sensors went offline at Quayside',
    'Boiler has a sensor offline',
    'Cooler 35 has a sensor offline',
  ]);
  expect((await org.admin.get('/alerts?kind=offline')).body.total).toBe(5);
});

test('someone who has deleted the shared notification hears of the next silence afresh', async ({
  server,
  plant,
}) => {
  const { manager } = plant;
  const second = await plant.addProbe({ offlineAfterMinutes: 20 });
  for (const probe of [await plant.addProbe(usualLimit), second]) await probe.send('0:4');
  await server.pass(15 * MINUTE);
  const [{ id }] = await plant.toldTo(manager);
  await manager.patch('/notifications', { ids: [id], action: 'deleted' });

  await server.pass(5 * MINUTE);
  expect(await plant.toldTo(manager)).toMatchObject([{ targetId: second.assetId, read: false }]);
});

test('a sensor that goes silent while breaching is told of by itself', async ({
  server,
  org,
  plant,
}) => {
  const site = await org.addSite({ name: 'Quayside' });
  const { id: assetId } = await org.addAsset({ siteId: site.id, name: 'Cooler' });
  for (const value of ['4', '4', '9']) {
    await (await plant.addFridge({}, { ...usualLimit, assetId })).send(value);
  }
  await server.pass(15 * MINUTE);
  expect(await titlesTo(plant, plant.manager)).toEqual([
    '2 sensors went offline at Quayside',
    'Cooler went offline while above 8 °C',
  ]);
});

test('a sensor that comes and goes notifies at most once an hour', async ({ server, plant }) => {
  const probe = await plant.addProbe(usualLimit);
  const counts = [];
  for (const minute of range(4)) {
    await probe.send(`${minute}:4`);
    await server.pass(20 * MINUTE);
    counts.push((await plant.toldTo(plant.manager)).length);
  }
  expect(counts).toEqual([1, 1, 1, 2]);
  expect(await probe.alerts('offline')).toHaveLength(4);
});

test('a sensor that drops again and stays silent is reported when its hour is up', async ({
  server,
  plant,
}) => {
  const probe = await plant.addProbe(usualLimit);
  for (const line of ['0:4', '1:4']) {
    await probe.send(line);
    await server.pass(15 * MINUTE);
  }
  for (const wait of [45 * MINUTE - 1, 1, 2 * HOUR]) await server.pass(wait);
  expect(await plant.toldTo(plant.manager)).toMatchObject([
    { createdAt: '2027-01-07T09:15:00.000Z' },
    { createdAt: '2027-01-07T10:15:00.000Z', body: expect.stringContaining('09:15 (UTC)') },
  ]);
});

test("silence goes to the asset's team, or else to the teams of the rules", async ({
  server,
  org,
  plant,
}) => {
  const owners = await org.addTeam();
  const owner = await org.addMember('manager', { teamIds: [owners.id] });
  for (const fields of [{ name: 'Owned', teamId: owners.id }, { name: 'Unowned' }]) {
    const { id: assetId } = await org.addAsset(fields);
    await (await plant.addFridge({}, { ...usualLimit, assetId })).send('4');
  }
  await server.pass(15 * MINUTE);
  expect(await titlesTo(plant, owner)).toEqual(['Owned has a sensor offline']);
  expect(await titlesTo(plant, plant.manager)).toEqual(['Unowned has a sensor offline']);
});

test('a probe that sends only impossible values goes offline, and says why', async ({
  server,
  plant,
}) => {
  const probe = await plant.addProbe({ ...usualLimit, validMax: 125 });
  await probe.send('4');
  await server.pass(10 * MINUTE);
  await probe.send('10:327.67');
  await server.pass(5 * MINUTE);
  expect((await plant.toldTo(plant.manager))[0].body).toContain('it reported 327.67 °C');
});

test('70 sensors lose six hours and send them shuffled, twice', async ({ server, org, plant }) => {
  const deputy = await org.addMember('manager', { teamIds: [plant.team.id] });
  const { id: assetId } = await org.addAsset();
  const probes = await Promise.all(range(70).map(() => plant.addProbe({ ...usualLimit, assetId })));
  await plant.addRule({ assetId, metric: 'temperature', sustainMinutes: 30, priority: 'high' });
  const [thawed, warm] = probes;
  const lostAt = server.clock.now();
  const round = step =>
    probes.map(probe => ({
      externalDeviceId: probe.externalDeviceId,
      value:
        (probe === thawed && step > 20 && step < 40) || (probe === warm && step > 50)
          ? 12
          : step / 100,
      recordedAt: lostAt + step * 5 * MINUTE,
    }));

  await plant.gateway.create('/ingest', round(0));
  for (const minutes of [15, 45, 305]) await server.pass(minutes * MINUTE);
  await plant.gateway.create('/ingest', round(73));

  const backlog = [
    ...range(1, 73).flatMap(round),
    { externalDeviceId: 'stranger', value: 4 },
    round(100)[5],
  ];
  const anyOrder = fc.shuffledSubarray(backlog, { minLength: backlog.length });
  async function sendBacklog(seed) {
    const replies = [];
    for (const part of chunk(fc.sample(anyOrder, { seed, numRuns: 1 })[0], 200)) {
      replies.push(await plant.gateway.create('/ingest', part));
      await server.pass(2 * SECOND);
    }
    await server.pass(15 * SECOND);
    return [sumBy(replies, reply => reply.accepted), sumBy(replies, r => r.rejected.length)];
  }
  const everything = async () => ({
    orders: await plant.orders(),
    alerts: [...(await thawed.alertLines()), ...(await warm.alertLines())],
    told: [await plant.toldTo(plant.manager), await plant.toldTo(deputy)],
    lastValues: (await Promise.all(probes.map(probe => probe.read()))).map(s => s.lastValue),
  });

  expect(await sendBacklog(1)).toEqual([5040, 2]);
  const afterFirst = await everything();
  expect(afterFirst.orders).toHaveLength(2);
  expect(afterFirst.alerts).toEqual(['1545..1575..1640 peak 12 late', '1695..1725.. peak 12 late']);
  expect(afterFirst.lastValues).toEqual(round(73).map(({ value }) => value));
  for (const told of afterFirst.told) {
    expect(told.filter(({ topic }) => topic === 'offline')).toHaveLength(1);
  }

  expect(await sendBacklog(2)).toEqual([0, 2]);
  expect(await everything()).toEqual(afterFirst);
});

test('a sensor whose clock was reset goes offline, since its value no longer moves', async ({
  server,
  plant,
}) => {
  const probe = await plant.addProbe({ offlineAfterMinutes: 15 });
  await probe.post([{ value: 4 }]);
  await server.pass(10 * MINUTE);
  expect(await probe.post([{ value: 20, recordedAt: '2000-01-01T00:05Z' }])).toMatchObject({
    accepted: 1,
  });
  await server.pass(5 * MINUTE);
  expect(await plant.toldTo(plant.manager)).toMatchObject([{ topic: 'offline' }]);
});
