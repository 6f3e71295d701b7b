import type { WorkOrder } from '@domain/api/work-orders';
import { DAY, HOUR, MINUTE } from '@domain/durations';
import { withBearer } from '../rig/api-client';
import type { LocalServer } from '../rig/local-server';
import { clientOf } from '../rig/sign-in';
import { sites } from './equipment';
import { jobs, type Job, type Update } from './jobs';
import { foundOrganisation, type Organisation } from './organisation';
import { emailOf, FOUNDER, logins } from './people';
import { proofOfWork } from './proof';
import { scheduledWork } from './schedules';
import { Simulator } from './simulator';
import { addFuelGauge, hearNewProbe } from './unwired';

const LENGTH = 30 * DAY;

interface Happening {
  ago: number;
  happen?: () => Promise<unknown>;
}

function happeningsOf(server: LocalServer, { admin, ids }: Organisation, job: Job): Happening[] {
  const assetId = ids.get(job.asset) ?? '';
  let order: WorkOrder;

  async function open(): Promise<WorkOrder> {
    if (!job.request) {
      const reply = await admin.get(`/work-orders?source=sensor&status=open&assetId=${assetId}`);
      const [opened] = (reply.body as { items: WorkOrder[] }).items;
      if (!opened) throw new Error(`The rule on ${job.asset} did not fire.`);
      return opened;
    }
    const { within, assignee, ...fields } = job.request;
    const team = Object.values(sites)
      .flat()
      .find(({ name }) => name === job.asset)?.team;
    const requester = assignee === 'Nora Lind' ? FOUNDER : 'Nora Lind';
    return clientOf(server, emailOf(requester)).create('/work-orders', {
      ...fields,
      assetId,
      teamId: team && ids.get(team),
      assigneeId: assignee && ids.get(assignee),
      dueAt: new Date(Math.round((server.clock.now() + within) / HOUR) * HOUR),
    });
  }

  function update([, action, text]: Update): Promise<WorkOrder> {
    return clientOf(server, emailOf(order.assigneeName ?? FOUNDER)).create(
      `/work-orders/${order.id}/events`,
      action === 'comment'
        ? { type: 'comment', text }
        : { type: 'status', fromStatus: order.status, toStatus: action, text },
    );
  }

  return [
    { ago: job.ago, happen: async () => (order = await open()) },
    ...(job.updates ?? []).map(step => ({
      ago: job.ago - step[0],
      happen: async () => (order = await update(step)),
    })),
  ];
}

/** Lives through the month before `present` by the API alone, with the server's clock turned back. */
export async function playHistory(server: LocalServer, present: number): Promise<Simulator> {
  const setClock = (time: number): void => server.clock.advance(time - server.clock.now());

  setClock(present - LENGTH);
  // Silence counts only from when the server started, so it has to start a month ago.
  await server.restart();
  const organisation = await foundOrganisation(server);
  const { admin, ids } = organisation;
  const { key } = await admin.create<{ key: string }>('/ingest-keys', { name: 'Site gateways' });
  const gateway = withBearer(server.url, key);
  const simulator = new Simulator(gateway, present, present - LENGTH);

  const readNotifications = (name: string): Happening => ({
    ago: 1.5 * DAY,
    happen: () =>
      clientOf(server, emailOf(name)).patch('/notifications', {
        action: 'read',
        upTo: new Date(server.clock.now()),
      }),
  });

  const happenings: Happening[] = [
    ...jobs.flatMap(job => happeningsOf(server, organisation, job)),
    ...scheduledWork(server, organisation, present),
    ...proofOfWork(server, organisation),
    ...logins.map(({ name }) => readNotifications(name)),
    {
      ago: 12 * DAY,
      happen: () => admin.create(`/members/${ids.get('Colm Farrow') ?? ''}/deactivate`),
    },
    {
      ago: 2 * DAY,
      happen: () =>
        admin.create('/invitations', {
          email: emailOf('Bea Navarro'),
          displayName: 'Bea Navarro',
          role: 'technician',
          teamIds: [ids.get('Refrigeration')],
        }),
    },
    { ago: 3 * HOUR, happen: () => addFuelGauge(organisation, server.clock.now()) },
    { ago: 10 * MINUTE, happen: () => hearNewProbe(gateway, server.clock.now()) },
    // The boiler's pressure sensor sends its last reading, and is missed.
    { ago: 110 * MINUTE },
    { ago: 94 * MINUTE },
  ];

  for (const { ago, happen } of happenings.sort((a, b) => b.ago - a.ago)) {
    setClock(present - ago);
    await simulator.catchUp(present - ago);
    await happen?.();
    await server.pass();
  }

  setClock(Date.now());
  await simulator.catchUp(Date.now());
  return simulator;
}
