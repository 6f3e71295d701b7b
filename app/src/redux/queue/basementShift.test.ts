import { HOUR } from '@domain/durations';
import fc from 'fast-check';
import { addCrew, workOn } from '../../../dev/jest/crew';
import { rig } from '../../../dev/jest/rig';
import { TestPhone, until } from '../../../dev/jest/TestPhone';
import { useWorkOrder } from '../../hooks/useWorkOrders';
import { selectGate } from '../session/selectors';

jest.mock('../../services/backoff', () => ({ backoffDelay: () => 10 }));

const job = (index: number) => [
  ['in_progress', undefined],
  ['comment', `Found the fault on ${index}`],
  ['completed', `Fixed ${index}`],
  ['comment', `Left ${index} running`],
];

const asComments = steps => steps.filter(([, text]) => text).map(([, text]) => ['comment', text]);

/** The steps of all plans, one from each in turn, as `[plan's index, ...step]`. */
const interleave = plans =>
  job(0).flatMap((_, turn) =>
    plans.flatMap((plan, index) => (plan[turn] ? [[index, ...plan[turn]]] : [])),
  );

/** A fault's `on` that matches the posts of events for which `isHit(count)` holds. */
function someEvents(isHit: (count: number) => boolean) {
  let count = 0;
  return { test: (line: string) => /^POST .*\/events/.test(line) && isHit(count++) };
}

test('a basement shift of 30 changes on 8 orders loses nothing and repeats nothing', async () => {
  const { faults, requests } = rig.server;
  const { tomas, orders, cancel, handToAiko } = await addCrew(8);
  const plans = orders.map((_, index) => job(index).slice(0, index < 2 ? 3 : 4));
  const steps = interleave(plans);
  expect(steps).toHaveLength(30);
  const phone = await TestPhone.of(tomas);
  await phone.hasSaved(orders);

  faults.add('offline');
  for (const [done, [index, what, text]] of steps.entries()) {
    if (done === 10 || done === 20) {
      await phone.launch();
    }
    await phone.change(orders[index], what, text);
  }
  await cancel(orders[6]);
  await handToAiko(orders[7]);
  await rig.server.pass(2 * HOUR);

  faults.clear();
  faults.add('captive-portal');
  requests.length = 0;
  await phone.launch();
  await until(() => expect(requests.join()).toMatch(/POST \S+\/events.*GET \/health/));
  expect(phone.waiting).toHaveLength(30);

  faults.clear();
  faults.add('drop-reply', { on: /^POST \/auth\/refresh/, times: 1 });
  faults.add('drop-reply', { on: someEvents(count => count % 3 === 2) });
  await phone.hasSentAll();

  for (const [index, order] of orders.entries()) {
    expect(await workOn(order, tomas)).toEqual(index < 6 ? plans[index] : asComments(plans[index]));
  }
  expect(
    phone.notSent.map(item => [item.payload.order.id, item.refusal.isConflict]).sort(),
  ).toEqual(
    orders
      .slice(6)
      .map(({ id }) => [id, true])
      .sort(),
  );
  expect(phone.glance(useWorkOrder, orders[6].id).data.status).toBe('cancelled');
  expect(selectGate(phone.state)).toBe('main');
});

const someOf = (max: number) => fc.uniqueArray(fc.nat(max), { minLength: 1, maxLength: max / 3 });
const shifts = fc.record({
  mishaps: fc.array(
    fc.constantFrom('none', 'restart', 'expiry', 'offline', 'captive-portal', 'online', 'online'),
    {
      minLength: 12,
      maxLength: 12,
    },
  ),
  lostReplies: someOf(18),
  serverErrors: someOf(18),
  errorStatus: fc.constantFrom(429, 500, 503),
  storageFailures: fc.array(fc.constantFrom(false, false, true), {
    minLength: 150,
    maxLength: 150,
  }),
  overtakenBy: fc.constantFrom('cancel', 'handToAiko'),
});

test.each(fc.sample(shifts, { seed: 20270107, numRuns: 8 }))(
  'whatever fails, each accepted change arrives once and in order (shift %#)',
  async ({ mishaps, lostReplies, serverErrors, errorStatus, storageFailures, overtakenBy }) => {
    const { faults } = rig.server;
    const crew = await addCrew(3);
    const { tomas, orders } = crew;
    const plans = orders.map((_, index) => job(index));
    const phone = await TestPhone.of(tomas);
    await phone.hasSaved(orders);

    const lost = someEvents(count => lostReplies.includes(count));
    const failed = someEvents(count => serverErrors.includes(count));
    function setNetwork(outage?: string) {
      faults.clear();
      if (outage) {
        faults.add(outage);
      }
      faults.add('fail', { on: failed, status: errorStatus });
      faults.add('drop-reply', { on: lost });
      phone.cue();
    }
    const suffer = {
      none: () => {},
      restart: () => phone.launch(),
      expiry: () => rig.server.pass(HOUR),
      offline: () => setNetwork('offline'),
      'captive-portal': () => setNetwork('captive-portal'),
      online: () => setNetwork(),
    };

    // A change that the phone says it could not store is made again, as its user would.
    const statuses = orders.map(() => 'open');
    async function change(index, what, text) {
      const order = { ...orders[index], status: statuses[index] };
      await until(() => phone.changeAsShown(order, what, text));
      statuses[index] = what === 'comment' ? order.status : what;
    }

    let storageCalls = 0;
    phone.storageFails = call =>
      !call.includes('persist:session') && storageFailures[storageCalls++];
    setNetwork('offline');
    await crew[overtakenBy](orders[0]);
    for (const step of plans[0]) {
      await change(0, ...step);
    }
    const steps = interleave([[], plans[1], plans[2]]);
    for (const [turn, mishap] of mishaps.entries()) {
      await suffer[mishap]();
      if (steps[turn]) {
        await change(...steps[turn]);
      }
      // A round trip of the test's own gives the phone time to get part of the way.
      await workOn(orders[0], tomas);
    }
    setNetwork();
    await phone.hasSentAll();

    expect(await workOn(orders[0], tomas)).toEqual(asComments(plans[0]));
    expect(await workOn(orders[1], tomas)).toEqual(plans[1]);
    expect(await workOn(orders[2], tomas)).toEqual(plans[2]);
    expect(phone.notSent.map(item => item.refusal.isConflict)).toEqual([true]);
    expect(selectGate(phone.state)).toBe('main');
  },
);
