import { MINUTE } from '@domain/durations';
import { delay, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect } from 'vitest';
import { isOnPostgres, test } from '../../server/test/fixtures';
import { setUpColdStore } from './cold-store';
import { databaseOf, findDamage } from './find-damage';
import { draw, patiently, report, sized } from './form';
import { Traffic } from './traffic';

// PostgreSQL outlives the kills, so there they put less at stake.
const kills = isOnPostgres ? sized(0, 50) : sized(3, 200);
const moments = fc.record({ batches: fc.integer({ min: 1, max: 120 }), lag: fc.nat(15) });

test.runIf(kills > 0)(
  `nothing acknowledged is lost in ${kills} kills`,
  patiently,
  async ({ installation, databaseUrl }) => {
    let server = await installation.serve();
    const traffic = new Traffic(await setUpColdStore(installation, { sensors: sized(15, 40) }));
    const { acknowledged } = traffic;
    let stopTraffic = await traffic.start();
    await expect.poll(() => acknowledged.eventIds.length).toBeGreaterThan(0);

    for (const { batches, lag } of draw(moments, kills)) {
      await traffic.untilAnswered(200, batches);
      await delay(lag);
      await server.kill();
      await stopTraffic();
      server = await installation.serve();
      stopTraffic = await traffic.start();
    }
    await traffic.untilAnswered(200, 20);
    expect((await server.stop()).exitCode).toBe(0);
    await stopTraffic();

    expect(await findDamage(databaseOf(installation, databaseUrl), acknowledged)).toEqual([]);
    expect([...traffic.statuses].filter(status => status >= 300)).toEqual([]);
    report({
      readings: sumBy(
        acknowledged.gateways,
        ({ deviceIds, since, until }) => (deviceIds.length * (until - since)) / MINUTE,
      ),
      events: acknowledged.eventIds.length,
    });
  },
);
