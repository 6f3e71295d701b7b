import { screen } from '@testing-library/react-native';
import { gone, type } from '../../../dev/jest/gestures';
import { renderApp, retryLoad, rig } from '../../../dev/jest/rig';

const openLog = () => renderApp({ as: rig.org.admin, open: ['AuditLog'] });

test('shows who changed a rule, and each value before and after', async () => {
  const sensor = await rig.org.addSensor();
  const rule = await rig.org.addRule({ sensorId: sensor.id });
  await rig.org.admin.patch(`/workflow-rules/${rule.id}`, {
    threshold: 8.004,
    sustainMinutes: 0,
    priority: 'low',
    enabled: false,
  });
  await openLog();

  expect(await screen.findByText('Rule changed by Helen Osei')).toBeOnTheScreen();
  for (const line of [
    'Threshold: from 8 to 8.004',
    'Sustained for: from 10 min to 0 min',
    'Priority: from Urgent to Low',
    'Switch: from On to Off',
  ]) {
    expect(screen.getByLabelText(line)).toBeOnTheScreen();
  }
});

test('says that a reading was entered, and that an invitation was accepted', async () => {
  const { org, server } = rig;
  await org.addMember('technician');
  const gauge = await org.addSensor({ readByHand: true });
  await org.admin.create(`/sensors/${gauge.id}/readings`, {
    value: 4,
    recordedAt: new Date(server.clock.now()).toISOString(),
  });
  await openLog();

  expect(await screen.findByText('Reading entered by Helen Osei')).toBeOnTheScreen();
  expect(screen.getByText('Accepted the invitation')).toBeOnTheScreen();
});

test('narrows the log by name', async () => {
  await rig.org.addSensor({ name: 'Boiler flow' });
  await rig.org.addSensor({ name: 'Freezer air' });
  await openLog();
  await screen.findByText('Boiler flow');

  await type('Search by name', 'freezer');
  await gone('Boiler flow');
  expect(await screen.findByText('Freezer air')).toBeOnTheScreen();
});

test('offers Retry after a failure, and explains an empty log', async () => {
  rig.server.faults.add('fail', { on: /audit-entries/ });
  await openLog();

  await retryLoad();
  expect(await screen.findByText('No changes yet')).toBeOnTheScreen();
});
