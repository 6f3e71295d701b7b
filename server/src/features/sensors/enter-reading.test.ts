import { DAY, HOUR } from '@domain/durations';
import { expect } from 'vitest';
import { test } from '../../../test/plant';

const BY_HAND = { readByHand: true, externalDeviceId: undefined };

const enter = (member, { id }, value, time) =>
  member.post(`/sensors/${id}/readings`, { value, recordedAt: new Date(time) });

test("a technician's reading of a gauge is judged by its rule, once however often it is sent", async ({
  server,
  plant,
}) => {
  const gauge = await plant.addFridge({ sustainMinutes: 0 }, BY_HAND);
  const send = () => enter(plant.technician, gauge, 9.5, server.clock.now() - HOUR);
  for (const reply of [await send(), await send()]) {
    expect(reply).toMatchObject({ status: 200, body: { lastValue: 9.5, externalDeviceId: '' } });
  }
  expect((await plant.technician.get(`/sensors/${gauge.id}/readings`)).body.items).toHaveLength(1);
  expect(await plant.orders()).toHaveLength(1);

  await server.pass(20 * DAY);
  expect(await gauge.alerts('offline')).toEqual([]);
});

test('the audit log names who read a gauge, once for each reading', async ({
  server,
  org,
  plant,
}) => {
  const gauge = await plant.addProbe({ ...BY_HAND, validMax: 10 });
  const time = server.clock.now() - HOUR;
  for (const value of [45, 4.5, 4.5]) await enter(plant.technician, gauge, value, time);

  expect((await org.admin.get('/audit-entries?action=read')).body.items).toMatchObject([
    {
      actorId: plant.technician.id,
      subjectId: gauge.id,
      changes: [
        { field: 'reading', to: '4.5 °C' },
        { field: 'time', to: '7 Jan 2027, 08:00' },
      ],
    },
  ]);
});

test('a slip, a wrong clock, a device and an archived gauge are each refused', async ({
  server,
  org,
  plant,
}) => {
  const gauge = await plant.addProbe({ ...BY_HAND, validMax: 10 });
  const now = server.clock.now();
  const refusal = async (...reading) => (await enter(org.admin, ...reading)).body;

  expect((await refusal(gauge, 45, now)).fields).toHaveProperty('value');
  expect((await refusal(gauge, 4, now + HOUR)).code).toBe('future_timestamp');
  expect((await refusal(await plant.addProbe(), 4, now)).code).toBe('not_read_by_hand');
  await org.admin.patch(`/sensors/${gauge.id}`, { archived: true });
  expect((await refusal(gauge, 4, now)).code).toBe('archived');
  expect(await gauge.read()).toMatchObject({ lastValue: null, probeFault: null });
});

test('a dead sensor can be read by hand until it has a device again', async ({
  server,
  org,
  plant,
}) => {
  const probe = await plant.addProbe();
  const edit = async fields => (await org.admin.patch(`/sensors/${probe.id}`, fields)).body;
  await probe.send('0:4');
  await server.pass(2 * DAY);

  expect(await edit({ readByHand: true })).toMatchObject({ online: true, externalDeviceId: '' });
  expect(await probe.alerts('offline')).toMatchObject([{ endedAt: expect.any(String) }]);
  expect((await edit({ readByHand: false })).fields).toHaveProperty('externalDeviceId');

  await edit({ readByHand: false, externalDeviceId: probe.externalDeviceId });
  await server.pass(HOUR);
  expect(await probe.alerts('offline')).toHaveLength(1);
  expect(await probe.send('1:5')).toMatchObject({ accepted: 1 });
});
