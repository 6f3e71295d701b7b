import { readFile } from 'node:fs/promises';

/**
 * Who may call each route, written from the product's rules and apart from the routes' own
 * declarations. A role's routes are open to the roles after it too.
 */
export const routesByAccess = {
  anyone: [
    'GET /',
    'GET /health',
    'GET /openapi.json',
    'GET /open/alerts/{id}',
    'GET /open/assets/{id}',
    'GET /open/join',
    'GET /open/work-orders/{id}',
    'POST /auth/email/start',
    'POST /auth/email/verify',
    'POST /auth/refresh',
    'POST /auth/sign-out',
  ],
  gateway: [
    'POST /ingest',
    'POST /ingest/chirpstack',
    'GET /ingest/query',
    'POST /ingest/senml',
    'POST /ingest/telegraf',
    'POST /ingest/ttn',
  ],
  account: [
    'GET /me',
    'POST /invitations/{id}/accept',
    'POST /invitations/{id}/decline',
    'POST /organizations',
  ],
  technician: [
    'GET /alerts',
    'GET /alerts/{id}',
    'POST /alerts/{id}/acknowledge',
    'GET /assets',
    'GET /assets/by-site',
    'GET /assets/categories',
    'GET /assets/directory',
    'GET /assets/{id}',
    'POST /assets/{id}/problems',
    'GET /checklists',
    'GET /checklists/{id}',
    'POST /device-registrations',
    'GET /exports/assets.csv',
    'GET /exports/work-orders.csv',
    'PATCH /me',
    'GET /members',
    'GET /members/{id}',
    'GET /notifications',
    'PATCH /notifications',
    'GET /overview',
    'GET /photos/{id}',
    'DELETE /photos/{id}',
    'GET /sensors',
    'GET /sensors/{id}',
    'GET /sensors/{id}/log.pdf',
    'GET /sensors/{id}/readings',
    'GET /sensors/{id}/readings.csv',
    'POST /sensors/{id}/readings',
    'GET /sites',
    'GET /sites/{id}',
    'GET /teams',
    'GET /teams/{id}',
    'GET /work-orders',
    'GET /work-orders/{id}',
    'PATCH /work-orders/{id}',
    'POST /work-orders/{id}/answers',
    'POST /work-orders/{id}/events',
    'POST /work-orders/{id}/photos',
  ],
  manager: [
    'GET /reports',
    'POST /checklists',
    'PATCH /checklists/{id}',
    'GET /labels.pdf',
    'GET /schedules',
    'POST /schedules',
    'GET /schedules/agenda',
    'POST /schedules/preview',
    'GET /schedules/{id}',
    'PATCH /schedules/{id}',
    'GET /schedules/{id}/occurrences',
    'POST /schedules/{id}/preview',
    'POST /teams',
    'PATCH /teams/{id}',
    'POST /teams/{id}/members',
    'DELETE /teams/{id}/members/{memberId}',
    'POST /work-orders',
  ],
  admin: [
    'POST /assets',
    'PATCH /assets/{id}',
    'GET /audit-entries',
    'GET /heard-devices',
    'POST /heard-devices/adopt',
    'POST /imports/assets',
    'POST /imports/sensors',
    'GET /ingest-keys',
    'POST /ingest-keys',
    'DELETE /ingest-keys/{id}',
    'GET /invitations',
    'POST /invitations',
    'POST /invitations/{id}/resend',
    'POST /invitations/{id}/revoke',
    'POST /members',
    'POST /members/{id}/deactivate',
    'POST /members/{id}/reactivate',
    'POST /members/{id}/role',
    'PATCH /organizations/{id}',
    'POST /sensors',
    'PATCH /sensors/{id}',
    'POST /sensors/{id}/readings/import',
    'POST /sites',
    'PATCH /sites/{id}',
    'GET /workflow-rules',
    'POST /workflow-rules',
    'POST /workflow-rules/backtest',
    'POST /workflow-rules/test',
    'GET /workflow-rules/{id}',
    'PATCH /workflow-rules/{id}',
    'POST /workflow-rules/{id}/copy',
    'POST /workflow-rules/{id}/test',
  ],
};

/** What each field or path parameter that holds an id refers to. */
export const collectionOfField = {
  assetId: 'assets',
  assigneeId: 'members',
  checklistId: 'checklists',
  exceptSiteId: 'sites',
  fixedMemberId: 'members',
  memberId: 'members',
  notInTeamId: 'teams',
  sensorId: 'sensors',
  siteId: 'sites',
  stepId: 'steps',
  teamId: 'teams',
  teamIds: 'teams',
};

/** Valid bodies of the routes that take ids, which between them use every field that holds one. */
export function validBodies(ids) {
  const {
    sites: siteId,
    assets: assetId,
    sensors: sensorId,
    teams: teamId,
    members: memberId,
    checklists: checklistId,
  } = ids;
  const above8 = { comparator: 'gt', threshold: 8, sustainMinutes: 0 };
  const conditions = [
    { ...above8, sensorId },
    { ...above8, sensorId: null, assetId, metric: 'temperature' },
  ];
  const action = {
    titleTemplate: 'Too warm',
    priority: 'low',
    teamId,
    assignMode: 'fixed',
    fixedMemberId: memberId,
    cooldownMinutes: 0,
    checklistId,
  };
  const rules = conditions.map(condition => ({ ...condition, ...action }));
  const job = { title: 'Descale', priority: 'low', teamId, assigneeId: memberId, checklistId };
  const orders = [
    { ...job, assetId },
    { ...job, assetId: null, siteId },
  ];
  const weekly = { basis: 'calendar', every: 1, unit: 'week', firstDueAt: '2030-01-07T09:00:00Z' };
  const timings = [
    { ...weekly, assetId },
    { ...weekly, assetId: null, siteId },
    { basis: 'counter', every: 500, sensorId },
  ];
  const schedules = timings.map(timing => ({ ...timing, ...action, title: 'Service' }));
  const asset = { name: 'Kettle', siteId, teamId };
  const invitation = { role: 'technician', teamIds: [teamId] };
  const period = { since: '2027-01-01T00:00:00Z', until: '2027-01-08T00:00:00Z' };

  return {
    'POST /assets': [asset],
    'PATCH /assets/{id}': [asset],
    'POST /assets/{id}/problems': [{ title: 'Leaking' }],
    'POST /heard-devices/adopt': [{ sensorId }],
    'POST /invitations': [{ ...invitation, email: 'one@new.example' }],
    'POST /members': [{ ...invitation, email: 'two@new.example' }],
    'POST /members/{id}/role': [{ role: 'technician' }],
    'POST /schedules': schedules,
    'PATCH /schedules/{id}': schedules,
    'POST /schedules/preview': timings,
    'POST /schedules/{id}/preview': timings,
    'POST /sensors': [
      { assetId, name: 'Lid', metric: 'door', unit: 'open', externalDeviceId: 'lid' },
    ],
    'PATCH /sensors/{id}': [{ assetId, readByHand: true }],
    'POST /sensors/{id}/readings': [{ value: 4, recordedAt: period.since }],
    'POST /teams/{id}/members': [{ memberId }],
    'POST /work-orders': orders,
    'PATCH /work-orders/{id}': orders.map((order, edits) => ({ ...order, version: 1 + edits })),
    'POST /work-orders/{id}/answers': [{ stepId: ids.steps, value: true }],
    'POST /work-orders/{id}/events': [{ type: 'assigned', teamId, assigneeId: memberId }],
    'POST /workflow-rules': rules,
    'PATCH /workflow-rules/{id}': rules,
    'POST /workflow-rules/test': conditions,
    'POST /workflow-rules/{id}/test': conditions,
    'POST /workflow-rules/{id}/copy': [{ siteId }],
    'POST /workflow-rules/backtest': conditions.map(condition => ({ ...condition, ...period })),
  };
}

/** Gives an organisation one of everything, and returns the ids by the first part of their paths. */
export async function furnish(org) {
  const team = await org.addTeam();
  const technician = await org.addMember('technician', { teamIds: [team.id] });
  const asset = await org.addAsset();
  const sensor = await org.addSensor({ assetId: asset.id });
  const checklist = await org.admin.create('/checklists', {
    name: 'Inspection',
    steps: [{ label: 'Isolate', kind: 'tick' }],
  });
  const rule = await org.addRule({
    sensorId: sensor.id,
    teamId: team.id,
    sustainMinutes: 0,
    checklistId: checklist.id,
  });
  const gateway = await org.addGateway();
  await gateway.create('/ingest', { externalDeviceId: sensor.externalDeviceId, value: 9 });
  const invitation = await org.admin.create('/invitations', {
    email: 'bea@invited.example',
    role: 'manager',
  });
  const firstOf = async path => (await org.admin.get(path)).body.items[0].id;
  const orderId = await firstOf('/work-orders');
  const { photos, steps } = await technician.create(
    `/work-orders/${orderId}/photos`,
    await readFile(`${import.meta.dirname}/../../dev/rig/gauge.jpg`),
  );

  const ids = {
    alerts: await firstOf('/alerts'),
    assets: asset.id,
    checklists: checklist.id,
    'ingest-keys': gateway.id,
    invitations: invitation.id,
    members: technician.id,
    organizations: org.id,
    photos: photos[0].id,
    schedules: (await org.addSchedule({ assetId: asset.id, firstDueAt: '2027-02-01T09:00:00Z' }))
      .id,
    sensors: sensor.id,
    sites: asset.siteId,
    steps: steps[0].id,
    teams: team.id,
    'work-orders': orderId,
    'workflow-rules': rule.id,
  };
  return { ids, technician, gateway };
}
