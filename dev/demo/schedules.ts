import type { Occurrence } from '@domain/api/schedules';
import { DAY, HOUR, MINUTE } from '@domain/durations';
import type { LocalServer } from '../rig/local-server';
import { clientOf } from '../rig/sign-in';
import type { Organisation } from './organisation';
import { emailOf, type TeamName } from './people';

const TESTER = 'Owen Dacosta';

/** The days ago on which the generator's test was due and was done. Being late costs it a week. */
const testRuns = [
  { due: 26, done: 26 },
  { due: 19, done: 11 },
  { due: 5, done: 5 },
];
const MISSED_RUN = 12;

/** What the schedules bring about during the month, each step with how long ago it happens. */
export function scheduledWork(
  server: LocalServer,
  { admin, ids }: Organisation,
  present: number,
): { ago: number; happen?: () => Promise<unknown> }[] {
  const nineOClock = (daysAhead: number): Date =>
    new Date(new Date(present + daysAhead * DAY).setHours(9, 0, 0, 0));
  const sinceNine = (daysAgo: number): number => present - nineOClock(-daysAgo).getTime();
  let testId = '';

  const add = (
    title: string,
    asset: string,
    team: TeamName,
    fields: object,
  ): Promise<{ id: string }> =>
    admin.create('/schedules', {
      title,
      assetId: ids.get(asset),
      teamId: ids.get(team),
      priority: 'medium',
      assignMode: 'least_open',
      basis: 'calendar',
      every: 1,
      ...fields,
    });

  async function plan(): Promise<void> {
    const test = await add('Test-run the generator', 'Standby generator', 'Electrical', {
      description: 'Run it on load for 20 minutes, and note the battery voltage.',
      unit: 'week',
      firstDueAt: nineOClock(-26),
      leadDays: 1,
      assignMode: 'fixed',
      fixedMemberId: ids.get(TESTER),
    });
    testId = test.id;
    await add('Clean the condenser coil', 'Walk-in cooler', 'Refrigeration', {
      every: 3,
      unit: 'month',
      firstDueAt: nineOClock(16),
      leadDays: 7,
      checklistId: ids.get('Cooler inspection'),
    });
    await add('Clear lint from the duct', 'Dryer extract fan', 'Ventilation', {
      basis: 'completion',
      every: 2,
      unit: 'week',
      firstDueAt: nineOClock(1),
      leadDays: 3,
      assignMode: 'round_robin',
    });
    await add('Gas safety inspection', 'Boiler 1', 'Heating & Water', {
      unit: 'year',
      firstDueAt: nineOClock(40),
      leadDays: 30,
      priority: 'high',
    });
    const sensors = await admin.get('/sensors?q=Run hours');
    await add('Grease the fan bearings', 'Dryer extract fan', 'Ventilation', {
      basis: 'counter',
      sensorId: (sensors.body as { items: { id: string }[] }).items[0]?.id,
      every: 1000,
      counted: 380,
    });
  }

  async function moveTest(fromStatus: string, toStatus: string, text?: string): Promise<void> {
    const history = await admin.get(`/schedules/${testId}/occurrences`);
    const opened = (history.body as { items: Occurrence[] }).items.find(each => each.workOrderId);
    await clientOf(server, emailOf(TESTER)).create(
      `/work-orders/${opened?.workOrderId ?? ''}/events`,
      { type: 'status', fromStatus, toStatus, text },
    );
  }

  return [
    { ago: 29 * DAY, happen: plan },
    { ago: sinceNine(MISSED_RUN) },
    ...testRuns.flatMap(({ due, done }) => [
      { ago: sinceNine(due) + 12 * HOUR },
      { ago: sinceNine(done) + 45 * MINUTE, happen: () => moveTest('open', 'in_progress') },
      {
        ago: sinceNine(done) + 15 * MINUTE,
        happen: () =>
          moveTest('in_progress', 'completed', 'Started first time. Battery at 27.1 V.'),
      },
    ]),
  ];
}
