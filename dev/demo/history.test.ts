import { MINUTE } from '@domain/durations';
import { expect, onTestFinished, test } from 'vitest';
import { clientOf } from '../rig/sign-in';
import { startStandIn } from '../stand-in/stand-in';
import { playHistory } from './history';
import { emailOf } from './people';

test("the month ends with the cooler about to open an order for the demo's technician", async () => {
  const server = await startStandIn();
  onTestFinished(server.stop);
  const present = Date.now() + 4 * MINUTE;
  const tomas = clientOf(server, emailOf('Tomas Rivera'));
  const urgentOrders = async () =>
    (await tomas.get('/work-orders?status=open&priority=urgent')).body.items;

  const simulator = await playHistory(server, present);
  expect((await tomas.get('/overview')).body.counts).toMatchObject({
    open: 13,
    overdue: 1,
    assignedToMe: 2,
    activeAlerts: 2,
  });
  expect(await urgentOrders()).toEqual([]);

  await simulator.catchUp(present);
  expect(await urgentOrders()).toMatchObject([
    { title: 'Cooler air too warm: 9.4 °C', assigneeName: 'Tomas Rivera' },
  ]);
});
