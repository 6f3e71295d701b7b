import { fireEvent, screen } from '@testing-library/react-native';
import { addCooler } from '../../../../dev/rig/cooler';
import { press } from '../../../dev/jest/gestures';
import { renderApp, retryLoad, rig } from '../../../dev/jest/rig';

test('shows a skeleton until the server answers, then the first step of setting up', async () => {
  rig.server.faults.add('delay', { on: /^GET \/overview/ });
  await renderApp({ as: rig.org.admin });
  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

  rig.server.faults.clear();

  expect(await screen.findByText('No work orders yet')).toBeOnTheScreen();
  expect(screen.getByText('Create a team')).toBeOnTheScreen();
});

test('a technician can retry a failed load, and is offered nothing to create', async () => {
  rig.server.faults.add('fail', { on: /^GET \/overview/ });
  await renderApp({ as: await rig.org.addMember('technician') });
  await screen.findByText('This didn’t load');

  await retryLoad();

  expect(await screen.findByText('No work orders yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Create/ })).toBeNull();
});

test('each count opens a list of that length', async () => {
  await rig.org.addOrder({ dueAt: '2020-01-01T00:00:00Z' });
  await (await addCooler(rig.org)).staysWarm();
  await renderApp({ as: rig.org.admin });

  for (const [count, line] of [
    ['Overdue: 1', '1 order · 1 overdue'],
    ['Open: 2', '2 orders · 1 overdue'],
    ['Mine: 0', '0 orders'],
  ]) {
    await press(count);
    expect(await screen.findByText(line)).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('tab', { name: 'Overview' }));
  }
  await press('Alerts: 1');
  expect(await screen.findByText('1 active alert')).toBeOnTheScreen();
});

test('an alert is timed from its first reading past the threshold', async () => {
  await (await addCooler(rig.org)).staysWarm();
  const [{ startedAt }] = (await rig.org.admin.get('/alerts')).body.items;
  await renderApp({ as: rig.org.admin });

  expect(await screen.findByText(/^Above 8/)).toHaveTextContent(startedAt.slice(11, 16), {
    exact: false,
  });
});
