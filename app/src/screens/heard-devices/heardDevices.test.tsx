import { screen } from '@testing-library/react-native';
import { press } from '../../../dev/jest/gestures';
import { renderApp, rig } from '../../../dev/jest/rig';

test('a device appears while the list is open, and one tap fills in its sensor form', async () => {
  const gateway = await rig.org.addGateway();
  await renderApp({ as: rig.org.admin, open: ['HeardDevices'] });
  await screen.findByText('No unknown devices');

  await gateway.create('/ingest/senml', [
    { bn: 'cellar:', n: 'air', u: 'Cel', v: 11.5, ut: 1200 },
    { n: 'door', vb: true, t: 3600 },
  ]);
  await rig.server.pass();
  expect(await screen.findByText(/Its clock is ahead/)).toBeOnTheScreen();
  expect(screen.getByText('11.5 °C')).toBeOnTheScreen();
  expect(screen.getByText('Every 20 min')).toBeOnTheScreen();

  await press('air');
  expect(await screen.findByLabelText('Device ID')).toHaveDisplayValue('cellar:air');
  expect(screen.getByLabelText('Metric')).toHaveDisplayValue('Temperature');
  expect(screen.getByLabelText('Unit')).toHaveDisplayValue('°C');
  expect(screen.getByText('Offline after 50 min')).toBeOnTheScreen();
});
