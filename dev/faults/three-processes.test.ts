import { countBy, limitAsync, range } from 'es-toolkit';
import { expect } from 'vitest';
import { isOnPostgres, test } from '../../server/test/fixtures';
import { withBearer } from '../rig/api-client';
import { setUpColdStore } from './cold-store';
import { patiently, report, sized } from './form';
import { freePort } from '../rig/free-port';

const sensors = sized(100, 1000);

async function allOrders(admin, cursor = '') {
  const { items, nextCursor } = (await admin.get(`/work-orders?limit=200&cursor=${cursor}`)).body;
  return nextCursor ? [...items, ...(await allOrders(admin, nextCursor))] : items;
}

test.runIf(isOnPostgres)(
  `${sensors} breaches, each sent to three servers of which one is killed, open one order each`,
  patiently,
  async ({ installation }) => {
    // Started together, so that they also race to set up the empty database.
    const servers = await Promise.all([
      installation.serve(),
      installation.serve({ PORT: String(await freePort()) }),
      installation.serve({ PORT: String(await freePort()) }),
    ]);
    const doomed = servers[2];
    const { org, gateway, deviceIds } = await setUpColdStore(installation, {
      sensors,
      technicians: 3,
    });

    const times = [Date.now() - 600_000, Date.now()];
    let answered = 0;
    const breach = limitAsync(async (server, externalDeviceId) => {
      const readings = times.map(recordedAt => ({ externalDeviceId, value: 9, recordedAt }));
      const sending = withBearer(server.url, gateway.key).create('/ingest', readings);
      if (server !== doomed) return sending;
      await Promise.allSettled([sending]);
      if (++answered === sensors / 2) await doomed.kill();
    }, 30);
    await Promise.all(
      deviceIds.flatMap((id, turn) => range(3).map(step => breach(servers[(turn + step) % 3], id))),
    );

    const orders = await allOrders(org.admin);
    const loads = Object.values(countBy(orders, order => order.assigneeId)).sort();
    const share = Math.floor(sensors / 3);
    expect(orders.map(order => order.number).reverse()).toEqual(range(1, sensors + 1));
    expect(new Set(orders.map(order => order.sensorId)).size).toBe(sensors);
    expect(loads).toEqual([share, share, share + 1]);
    report({ orders: orders.length, loads });
  },
);
