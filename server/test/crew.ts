import { test as base } from './fixtures';

/** Adds `crew`: Refrigeration with two technicians and its Manager, who joined in that order. */
export const test = base.extend({
  crew: async ({ org }, use) => {
    const { id: teamId } = await org.addTeam({ name: 'Refrigeration' });
    const join = (role, name) => org.addMember(role, { name, teamIds: [teamId] });
    const tomas = await join('technician', 'Tomas Rivera');
    const aiko = await join('technician', 'Aiko Mori');
    const nora = await join('manager', 'Nora Lind');
    /** Created by the Admin. */
    const orderFor = (assignee, fields?) =>
      org.addOrder({ teamId, assigneeId: assignee?.id, ...fields });
    await use({ teamId, tomas, aiko, nora, orderFor });
  },
});

export const postEvent = (person, order, event) =>
  person.post(`/work-orders/${order.id}/events`, event);

export const move = (person, order, fromStatus, toStatus, fields?) =>
  postEvent(person, order, { type: 'status', fromStatus, toStatus, text: 'A note', ...fields });

export const reread = async (person, order) => (await person.get(`/work-orders/${order.id}`)).body;

/** Newest first. */
export const inboxOf = async person => (await person.get('/notifications')).body.items;

const routesFromOpen = {
  open: [],
  in_progress: ['in_progress'],
  on_hold: ['in_progress', 'on_hold'],
  completed: ['in_progress', 'completed'],
  cancelled: ['cancelled'],
};

export async function bringTo(person, order, status) {
  let current = order;
  for (const next of routesFromOpen[status]) {
    current = (await move(person, order, current.status, next)).body;
  }
  return current;
}

/** Makes an urgent rule fire on a new sensor. */
export async function fireRule(org, fields?) {
  const sensor = await org.addSensor();
  const rule = await org.addRule({ sensorId: sensor.id, sustainMinutes: 0, ...fields });
  const gateway = await org.addGateway();
  const report = value =>
    gateway.create('/ingest', { externalDeviceId: sensor.externalDeviceId, value });
  await report(9.1);
  const { items } = (await org.admin.get(`/work-orders?assetId=${sensor.assetId}`)).body;
  return { sensor, rule, report, order: await reread(org.admin, items[0]) };
}
