import { DAY } from '@domain/durations';
import { fireEvent, screen } from '@testing-library/react-native';
import { press } from '../../../dev/jest/gestures';
import { renderApp, retryLoad, rig } from '../../../dev/jest/rig';

const openReports = () => renderApp({ as: rig.org.admin, open: ['Reports'] });

async function addCompleted(fields) {
  const events = `/work-orders/${(await rig.org.addOrder(fields)).id}/events`;
  for (const [fromStatus, toStatus] of [
    ['open', 'in_progress'],
    ['in_progress', 'completed'],
  ]) {
    await rig.org.admin.create(events, { type: 'status', fromStatus, toStatus, text: 'Done' });
  }
}

test('a figure opens just the orders behind it, under its period', async () => {
  await addCompleted({ title: 'Bleed radiators', dueAt: '2020-01-01T00:00:00Z' });
  await addCompleted({ title: 'Oil the hinges', dueAt: '2099-01-01T00:00:00Z' });
  await addCompleted({ title: 'Paint the gate' });
  await openReports();

  expect(await screen.findByText('50%')).toBeOnTheScreen();
  await press('Late · 1');
  expect(await screen.findByText('Bleed radiators')).toBeOnTheScreen();
  expect(screen.getByText(/^\d+ \w+.* – \d+ \w+/)).toBeOnTheScreen();
  expect(screen.queryByText(/Oil the hinges|Paint the gate/)).toBeNull();
});

test('a day of the chart, a team or a period narrows the figures', async () => {
  await rig.org.addTeam({ name: 'Electrical' });
  await rig.org.addOrder();
  await openReports();

  await press('Later');
  expect(screen.getByLabelText('Opened · 0')).toBeOnTheScreen();
  await press('Earlier');
  expect(screen.getByLabelText('Opened · 1')).toBeOnTheScreen();

  await press('Team');
  fireEvent.press(await screen.findByText('Electrical'));
  expect(await screen.findByText(/No work orders match/)).toBeOnTheScreen();
  await press('Clear filters');
  await press('Last 30 days');
  await press('Previous year', 'radio');
  expect(await screen.findByRole('button', { name: 'Under a day old · 1' })).toBeOnTheScreen();
  expect(await screen.findByLabelText('Opened · 0')).toBeOnTheScreen();
});

test('the figures catch up when the connection returns', async () => {
  await rig.org.addOrder();
  await openReports();
  await screen.findByLabelText('Opened · 1');
  rig.server.faults.add('offline');
  await screen.findByText('Offline');
  await rig.org.addOrder();

  rig.server.faults.clear();

  expect(await screen.findByLabelText('Opened · 2')).toBeOnTheScreen();
});

test('the last 30 days end today on a phone that has been on overnight', async () => {
  await openReports();
  await screen.findByText('Nothing to report');
  const { now } = Date;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => now() + DAY);

  await press('Last 30 days');
  const chip = screen.findByRole('radio', { name: 'Last 30 days', checked: true });

  expect(await chip.finally(() => clock.mockRestore())).toBeOnTheScreen();
});

test('offers Retry when the report fails to load', async () => {
  rig.server.faults.add('fail', { on: /^GET \/reports/ });
  await openReports();

  await retryLoad();
  expect(await screen.findByText('Nothing to report')).toBeOnTheScreen();
});
