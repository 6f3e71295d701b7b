import { HOUR } from '@domain/durations';
import { expect } from 'vitest';
import { timeline } from '../../../../dev/rig/timeline';
import { test } from '../../../test/plant';
import { requireOwned } from '../../platform/ownership';
import { changeOrganization } from '../../platform/scope';
import { storeHistory } from './store-history';

test('history raises no alert, of either kind, and starts no run', async ({
  server,
  org,
  plant,
}) => {
  const fridge = await plant.addFridge({}, { offlineAfterMinutes: 15 });
  const readings = timeline('9x30 5:4', plant.origin);
  const tally = await changeOrganization(server.services, org.id, async change =>
    storeHistory(change, await requireOwned(change, 'sensors', fridge.id), readings),
  );
  await server.pass(HOUR);
  expect(tally).toEqual({ accepted: 30, duplicates: 1 });
  expect(await fridge.read()).toMatchObject({ lastValue: 9, online: false });

  await fridge.send('30:9');
  expect((await org.admin.get('/alerts')).body.total).toBe(0);
});
