import { MINUTE } from '@domain/durations';
import { screen } from '@testing-library/react-native';
import { addUnwatchedCooler } from '../../../../dev/rig/cooler';
import { press, type } from '../../../dev/jest/gestures';
import { renderApp, rig } from '../../../dev/jest/rig';

test('an hourly sensor that went offline is given a limit that fits, in one tap', async () => {
  const { sensor, send } = await addUnwatchedCooler(rig.org);
  await send({ 120: 4, 60: 4, 0: 4 });
  for (let minute = 0; minute < 17; minute++) await rig.server.pass(MINUTE);
  await renderApp({ as: rig.org.admin, open: ['SensorDetail', { id: sensor.id }] });
  await screen.findByText(/^Offline, last seen/);

  await press('Wait 2 h 30 min instead');
  expect(await screen.findByText('2 h 30 min')).toBeOnTheScreen();
});

test('a probe fault names the value that was refused', async () => {
  const { sensor, send } = await addUnwatchedCooler(rig.org, { validMax: 85 });
  await send({ 0: 327.67 });
  await renderApp({ as: rig.org.admin, open: ['SensorDetail', { id: sensor.id }] });
  expect(await screen.findByText(/^Probe fault: it sent 327.67/)).toBeOnTheScreen();
});

test('the form opens filled in, and saves every option', async () => {
  const { asset } = await addUnwatchedCooler(rig.org);
  const start = { assetId: asset.id, externalDeviceId: 'a84041:temp', offlineAfterMinutes: 50 };
  await renderApp({ as: rig.org.admin, open: ['SensorForm', { start }] });
  await type('Name', 'Coil');
  for (const step of ['Temperature', '°F', /Options/]) await press(step);
  await press('Reports only on change', 'switch');
  await type('Lowest valid value', '-40,5');
  await press('Save');

  await screen.findByText('Connect the device');
  expect((await rig.org.admin.get('/sensors?q=coil')).body.items).toMatchObject([
    { ...start, metric: 'Temperature', unit: '°F', reportsOnChange: true, validMin: -40.5 },
  ]);
});

test("an edit keeps the unit of existing readings, and another Admin's change", async () => {
  const { sensor, send } = await addUnwatchedCooler(rig.org);
  await send({ 0: 4 });
  await renderApp({ as: rig.org.admin, open: ['SensorDetail', { id: sensor.id }] });
  await press('Edit sensor');
  await type('Name', 'Top shelf');
  expect(screen.getByLabelText('Unit')).toHaveProp('readOnly', true);
  await rig.org.admin.patch(`/sensors/${sensor.id}`, { externalDeviceId: 'replacement' });
  await press('Save');

  await screen.findByRole('heading', { name: 'Top shelf' });
  expect(screen.getByText('replacement')).toBeOnTheScreen();
});

test('the form stops suggesting the first asset once there is a second', async () => {
  await rig.org.addAsset({ name: 'Boiler' });
  await renderApp({ as: rig.org.admin, open: ['Assets'] });
  // Going live fetches everything again, which could bring the second asset too early.
  await screen.findByText('Live');
  for (const step of [/^Add/, /^Add sensor/]) await press(step);
  await screen.findByLabelText('Asset: Boiler');
  await press('Close');
  await rig.org.addAsset({ name: 'Chiller' });

  await press('Assets', 'tab');
  await screen.findByText('Chiller');
  rig.server.faults.add('delay', { on: /^GET \/assets/ });
  for (const step of [/^Add/, /^Add sensor/]) await press(step);
  await screen.findByLabelText('Asset: Boiler');
  rig.server.faults.clear();
  expect(await screen.findByLabelText(/^Asset: Choose/)).toBeOnTheScreen();
});
