import { DAY } from '@domain/durations';
import { alertLine, timeline } from '../../dev/rig/timeline';
import { test as base } from './fixtures';

/** An organisation with a gateway, and a team of one Manager and one Technician. */
async function buildPlant(server, org) {
  const gateway = await org.addGateway();
  const team = await org.addTeam();
  const manager = await org.addMember('manager', { teamIds: [team.id] });
  const technician = await org.addMember('technician', { teamIds: [team.id] });
  /** Minute 0 of a timeline. */
  const origin = server.clock.now() - DAY;

  async function oldestFirst(client, path) {
    return (await client.get(`${path}limit=200`)).body.items.reverse();
  }

  async function addProbe(fields?) {
    const sensor = await org.addSensor({ offlineAfterMinutes: 1440, ...fields });
    const post = readings =>
      gateway.create(
        '/ingest',
        readings.map(reading => ({ externalDeviceId: sensor.externalDeviceId, ...reading })),
      );
    const alerts = (kind = 'threshold') =>
      oldestFirst(org.admin, `/alerts?sensorId=${sensor.id}&kind=${kind}&`);
    return {
      ...sensor,
      post,
      alerts,
      send: line => post(timeline(line, origin)),
      alertLines: async () => (await alerts()).map(alert => alertLine(alert, origin)),
      read: async () => (await org.admin.get(`/sensors/${sensor.id}`)).body,
    };
  }

  const addRule = fields =>
    org.addRule({ teamId: team.id, assignMode: 'fixed', fixedMemberId: technician.id, ...fields });

  return {
    gateway,
    team,
    manager,
    technician,
    origin,
    addProbe,
    addRule,
    /** A sensor with a rule of its own: above 8 for 10 minutes, unless told otherwise. */
    async addFridge(ruleFields?, sensorFields?) {
      const probe = await addProbe(sensorFields);
      return { ...probe, rule: await addRule({ sensorId: probe.id, ...ruleFields }) };
    },
    orders: () => oldestFirst(org.admin, '/work-orders?'),
    detailOf: async ({ id }) => (await org.admin.get(`/work-orders/${id}`)).body,
    cancel: ({ id }) =>
      org.admin.create(`/work-orders/${id}/events`, {
        type: 'status',
        fromStatus: 'open',
        toStatus: 'cancelled',
        text: 'Door closed',
      }),
    toldTo: person => oldestFirst(person, '/notifications?'),
  };
}

export const test = base.extend<{ plant: Awaited<ReturnType<typeof buildPlant>> }>({
  plant: async ({ server, org }, use) => use(await buildPlant(server, org)),
});
