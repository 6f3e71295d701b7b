import { screen, waitFor } from '@testing-library/react-native';
import { addUnwatchedCooler } from '../../../../dev/rig/cooler';
import { gone, press, type } from '../../../dev/jest/gestures';
import { renderApp, rig } from '../../../dev/jest/rig';

test('an Admin adds a gauge without a device ID, whose rule needs only one reading', async () => {
  const start = { assetId: (await rig.org.addAsset()).id, name: 'Oil', metric: 'Level', unit: '%' };
  await renderApp({ as: rig.org.admin, open: ['SensorForm', { start }] });
  await press('Save');
  await screen.findByText('Enter the ID that the device sends');

  await press('Read by hand', 'switch');
  await press('Save');
  expect(await screen.findByRole('button', { name: 'Enter reading' })).toBeOnTheScreen();
  expect(screen.queryByText('Connect the device')).toBeNull();

  await press('New rule');
  await waitFor(() => expect(screen.getByLabelText('Sustained for')).toHaveDisplayValue('0'));
});

test("a technician's reading is checked, waits while replies are lost, and is stored once", async () => {
  const { asset, sensor } = await addUnwatchedCooler(rig.org, { readByHand: true, validMax: 30 });
  const technician = await rig.org.addMember('technician');
  rig.server.faults.add('drop-reply', { on: /^POST \/sensors/ });
  await renderApp({ as: technician, open: ['AssetDetail', { id: asset.id }] });

  await press('Enter reading');
  await type('Reading', '45');
  await press('Save reading');
  await screen.findByText(/30(?! days)/);
  await type('Reading', '-4,5');
  await press('Save reading');
  await screen.findByText(/4.5 °C is waiting to be sent/);

  rig.server.faults.clear();
  await gone(/waiting to be sent/);
  const { items } = (await technician.get(`/sensors/${sensor.id}/readings`)).body;
  expect(items).toMatchObject([{ value: -4.5 }]);

  await press('Enter reading');
  expect(await screen.findByText(/Last time: .4.5 °C/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Reading')).toHaveDisplayValue('');

  await type('Reading', '5');
  await press('Close');
  await press('Back');
  await press('Keep editing');
  await press('Enter reading');
  await press('Cancel');
  await press('Back');
  expect(await screen.findByRole('tab', { name: 'My Work' })).toBeOnTheScreen();
});
