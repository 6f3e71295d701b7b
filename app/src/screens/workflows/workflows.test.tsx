import { screen } from '@testing-library/react-native';
import { addUnwatchedCooler } from '../../../../dev/rig/cooler';
import { press, type } from '../../../dev/jest/gestures';
import { renderApp, rig } from '../../../dev/jest/rig';

const openWorkflows = () => renderApp({ as: rig.org.admin, open: ['Workflows'] });

test('a rule reads as a sentence, with names exactly as they were typed', async () => {
  const { sensor } = await addUnwatchedCooler(rig.org, { name: '<b>Air</b> {{order}}' });
  const team = await rig.org.addTeam({ name: 'R&amp;D <who/>' });
  await rig.org.addRule({ sensorId: sensor.id, teamId: team.id });
  await openWorkflows();
  expect(
    await screen.findByText(
      'When <b>Air</b> {{order}} stays above 8 °C for 10 min, open an urgent order for the least busy in R&amp;D <who/>.',
    ),
  ).toBeOnTheScreen();
});

test('a switch whose save fails goes back, and Retry moves it', async () => {
  await rig.org.addRule({ sensorId: (await addUnwatchedCooler(rig.org)).sensor.id });
  await openWorkflows();
  rig.server.faults.add('fail', { on: /^PATCH/, times: 1 });
  await press(/^Rule for Walk-in cooler/, 'switch');
  await screen.findByText('Not saved');
  expect(screen.getByRole('switch')).toBeChecked();

  await press('Retry');
  await screen.findByText('1 sensor has no rule');
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('a sensor with no rule leads to the form, whose every field is saved', async () => {
  const { asset } = await addUnwatchedCooler(rig.org);
  const team = await rig.org.addTeam({ name: 'Cold' });
  const sam = await rig.org.addMember('technician', { name: 'Sam', teamIds: [team.id] });
  await rig.org.admin.patch(`/assets/${asset.id}`, { teamId: team.id });
  await openWorkflows();
  await press('1 sensor has no rule');
  await press(/Cooler air/);
  await screen.findByLabelText('Team: Cold');

  await press('All temperature sensors', 'switch');
  for (const choice of ['At most', 'Urgent', 'Fixed member']) await press(choice, 'radio');
  await type('Threshold', '-18.5');
  await type('Sustained for', '0');
  await type('Cooldown', '5');
  await type('Escalate after', '');
  await press('Save');
  await screen.findByText('Choose an active member of Cold');
  await press(/^Member/);
  await press(/Sam/, 'radio');
  await press('Save');

  await screen.findByText('Every sensor has a rule');
  expect((await rig.org.admin.get('/workflow-rules')).body.items).toMatchObject([
    {
      assetId: asset.id,
      metric: 'temperature',
      comparator: 'lte',
      threshold: -18.5,
      sustainMinutes: 0,
      titleTemplate: '{sensor} reads {value} °C',
      priority: 'urgent',
      fixedMemberId: sam.id,
      cooldownMinutes: 5,
      escalateAfterMinutes: null,
    },
  ]);
});

test('the back-test and Test follow the unsaved values', async () => {
  const { sensor, send } = await addUnwatchedCooler(rig.org);
  const rule = await rig.org.addRule({ sensorId: sensor.id });
  await send({ 5000: 12, 4980: 12, 4970: 4, 30: 9, 0: 9.4 });
  await renderApp({ as: rig.org.admin, open: ['RuleForm', { id: rule.id }] });
  await screen.findByText('In the last 30 days: 2 alerts');
  await press('Test');
  await screen.findByText('Latest reading, 9.4 °C, would trigger');
  expect(screen.getByText(/order #1 is still open/)).toBeOnTheScreen();

  await type('Threshold', '10');
  await screen.findByText('In the last 30 days: 1 alert');
  expect(screen.queryByText(/Latest reading/)).toBeNull();
  await press('Test');
  await screen.findByText('Latest reading, 9.4 °C, would not trigger');
});

test('a rule is copied to the assets that its preview names', async () => {
  const { site, sensor } = await addUnwatchedCooler(rig.org);
  const rule = await rig.org.addRule({ sensorId: sensor.id });
  for (const [name, unit] of [
    ['Bar fridge', '°C'],
    ['Imported fridge', '°F'],
  ]) {
    const { id: assetId } = await rig.org.addAsset({ siteId: site.id, name, category: 'Fridge' });
    await rig.org.addSensor({ assetId, unit });
  }
  await renderApp({ as: rig.org.admin, open: ['RuleForm', { id: rule.id }] });
  await press('Copy to other assets');
  await screen.findByText(/Its sensor uses another unit/);
  await press('Copy to 1 asset');
  expect(await screen.findByRole('switch', { name: /^Rule for Bar fridge/ })).toBeChecked();
});

test('a rule that no asset can take cannot be copied', async () => {
  const { id } = await rig.org.addRule({ sensorId: (await addUnwatchedCooler(rig.org)).sensor.id });
  await renderApp({ as: rig.org.admin, open: ['CopyRule', { id }] });
  await screen.findByText(/^No other asset here/);
  expect(screen.getByRole('button', { name: 'Copy' })).toBeDisabled();
});

test('with no sensor to watch, the list leads to the assets and not to the form', async () => {
  await openWorkflows();
  await screen.findByText('No rules yet');
  expect(screen.queryByRole('button', { name: 'New rule' })).toBeNull();
  await press('Go to Assets');
  expect(await screen.findByText('Assets & Sensors')).toBeOnTheScreen();
});

test('an archived rule is listed apart, with no switch', async () => {
  const { sensor } = await addUnwatchedCooler(rig.org);
  const { id } = await rig.org.addRule({ sensorId: sensor.id });
  await rig.org.admin.patch(`/workflow-rules/${id}`, { archived: true });
  await renderApp({ as: rig.org.admin, open: ['ArchivedRules'] });

  await screen.findByText('Walk-in cooler');
  expect(screen.queryByRole('switch')).toBeNull();
});

test('the form stops suggesting the first sensor once there is a second', async () => {
  await addUnwatchedCooler(rig.org);
  await openWorkflows();
  await press('New rule');
  await screen.findByLabelText('Sensor: Cooler air');
  await press('Close');
  await rig.org.addSensor();

  await press('New rule');
  expect(await screen.findByLabelText(/^Sensor: Choose/)).toBeOnTheScreen();
});

test('a threshold that is put back after a lost reply is saved as put back', async () => {
  const { id } = await rig.org.addRule({ sensorId: (await addUnwatchedCooler(rig.org)).sensor.id });
  await renderApp({ as: rig.org.admin, open: ['RuleForm', { id }] });
  await type('Threshold', '80');
  rig.server.faults.add('drop-reply', { on: /^PATCH/, times: 1 });
  await press('Save');
  await screen.findByText('Not saved');

  await type('Threshold', '8');
  await press('Retry');
  await screen.findByRole('tab', { name: 'More' });
  expect((await rig.org.admin.get(`/workflow-rules/${id}`)).body.threshold).toBe(8);
});
