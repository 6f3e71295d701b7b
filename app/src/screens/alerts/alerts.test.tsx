import { fireEvent, screen } from '@testing-library/react-native';
import { addCooler } from '../../../../dev/rig/cooler';
import { press } from '../../../dev/jest/gestures';
import { renderApp, rig } from '../../../dev/jest/rig';

test('a failed Acknowledge can be retried, and then names who saw the alert', async () => {
  await (await addCooler(rig.org)).staysWarm();
  rig.server.faults.add('fail', { on: /acknowledge/, times: 1 });
  await renderApp({ as: rig.org.admin, open: ['Alerts'] });

  await press('Acknowledge');
  await press('Retry');

  expect(await screen.findByText('Acknowledged by Helen Osei')).toBeOnTheScreen();
});

test('an alert that has ended leaves Active and stays under All, with its peak', async () => {
  const cooler = await addCooler(rig.org);
  await cooler.staysWarm();
  await cooler.reads(11.5);
  await cooler.reads(4);
  await renderApp({ as: rig.org.admin, open: ['Alerts', { active: true }] });
  await screen.findByText('No active alerts');

  fireEvent.press(screen.getByRole('radio', { name: 'All' }));

  expect(await screen.findByText('11.5 °C')).toBeOnTheScreen();
  expect(screen.getByText('Ended')).toBeOnTheScreen();
});
