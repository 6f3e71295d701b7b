import { rig } from './rig';

/** Two technicians of one team, the first of them with `orderCount` open orders. */
export async function addCrew(orderCount: number, orderFields = {}) {
  const { org } = rig;
  const team = await org.addTeam();
  const tomas = await org.addMember('technician', { name: 'Tomas Rivera', teamIds: [team.id] });
  const aiko = await org.addMember('technician', { name: 'Aiko Mori', teamIds: [team.id] });
  const orders = [];
  while (orders.length < orderCount) {
    orders.push(await org.addOrder({ teamId: team.id, assigneeId: tomas.id, ...orderFields }));
  }

  const asAdmin = ({ id }, event) => org.admin.create(`/work-orders/${id}/events`, event);
  return {
    team,
    tomas,
    aiko,
    orders,
    cancel: order =>
      asAdmin(order, {
        type: 'status',
        fromStatus: 'open',
        toStatus: 'cancelled',
        text: 'Not needed',
      }),
    handToAiko: order => asAdmin(order, { type: 'assigned', teamId: team.id, assigneeId: aiko.id }),
  };
}

/** What the server holds of one person's work on an order, as `[status or 'comment', text]`. */
export async function workOn({ id }, person) {
  const { events } = (await rig.org.admin.get(`/work-orders/${id}`)).body;
  return events
    .filter(event => event.actorId === person.id && event.type !== 'created')
    .map(({ type, toStatus, text }) => [toStatus ?? type, text ?? undefined]);
}
