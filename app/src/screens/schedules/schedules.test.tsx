import { DAY } from '@domain/durations';
import { screen } from '@testing-library/react-native';
import { press, type } from '../../../dev/jest/gestures';
import { renderApp, rig } from '../../../dev/jest/rig';

const open = (...destination) => renderApp({ as: rig.org.admin, open: destination });
const inDays = days => new Date(Date.now() + days * DAY).toISOString();
const saved = async () => (await rig.org.admin.get('/schedules')).body.items[0];

test('a schedule is paused from the list, which takes it off the agenda', async () => {
  await rig.org.addSchedule({ title: 'Flush the taps', every: 2, firstDueAt: inDays(1) });
  await open('Schedules');
  await screen.findByText('Every 2 weeks');
  await screen.findByText('Next due tomorrow');
  await press('Open orders for Flush the taps', 'switch');
  await screen.findByText('Paused');
  await press('Agenda', 'radio');
  expect(await screen.findByText('Nothing is coming up')).toBeOnTheScreen();
  expect(screen.getByText('New schedule')).toBeOnTheScreen();
});

test('the agenda leads with overdue work, which opens its order', async () => {
  await rig.org.addSchedule({ title: 'Fire drill', unit: 'year', firstDueAt: inDays(-2) });
  await open('Schedules');
  await screen.findByText(/^Overdue since/);
  await press('Agenda', 'radio');
  await screen.findByText('Overdue');
  await press(/Fire drill/);
  expect(await screen.findByText('Opened by a schedule')).toBeOnTheScreen();
});

test('the history shows what was opened and what was missed', async () => {
  const { id } = await rig.org.addSchedule({ firstDueAt: inDays(1) });
  await rig.server.pass(9 * DAY);
  await open('ScheduleDetail', { id });
  expect(await screen.findByText('Missed')).toBeOnTheScreen();
  expect(screen.getByText('Order #1')).toBeOnTheScreen();
});

test("a counting schedule takes its sensor's asset and team", async () => {
  const team = await rig.org.addTeam({ name: 'Power' });
  const asset = await rig.org.addAsset({ teamId: team.id });
  await rig.org.addSensor({ assetId: asset.id, name: 'Run hours', unit: 'h' });
  await open('ScheduleForm');
  await press('Counter', 'radio');
  await press('Save');
  await screen.findByText('Choose the sensor that counts');

  await type('Title', 'Change the oil');
  await press(/^Sensor/);
  await press(/Run hours/, 'radio');
  await screen.findByLabelText('Team: Power');
  await type('Every', '500');
  await type('Counted so far', '320');
  await press('Save');
  expect(await screen.findByText('Run hours · 320 of 500 h')).toBeOnTheScreen();
  expect(await saved()).toMatchObject({ basis: 'counter', assetId: asset.id, unit: null });
  expect(screen.getByRole('link', { name: asset.name })).toBeOnTheScreen();
});

test('an edit shows its due times before it is saved', async () => {
  const { id } = await rig.org.addSchedule({ firstDueAt: '2041-01-31T09:00:00Z' });
  await open('ScheduleDetail', { id });
  await press('Edit schedule');
  await press(/^Period/);
  await press('Month', 'radio');
  await screen.findByText('31 Mar 2041');
  expect((await saved()).unit).toBe('week');
  await press('Save');
  expect(await screen.findByText('Every month')).toBeOnTheScreen();
});

test('an archived schedule is found and restored', async () => {
  const { id } = await rig.org.addSchedule({ title: 'Fire drill', firstDueAt: inDays(1) });
  await rig.org.admin.patch(`/schedules/${id}`, { archived: true });
  await open('ArchivedSchedules');
  await press(/Fire drill/);
  await press('Restore');
  expect(await screen.findByText('Next due tomorrow')).toBeOnTheScreen();
});

test('a schedule that moves to another sensor keeps the count that its form shows', async () => {
  const { id: sensorId } = await rig.org.addSensor({ unit: 'h' });
  await rig.org.addSensor({ name: 'New meter', unit: 'h' });
  const { id } = await rig.org.addSchedule({
    basis: 'counter',
    sensorId,
    every: 500,
    counted: 320,
  });
  await open('ScheduleDetail', { id });
  await press('Edit schedule');
  await press(/^Sensor/);
  await press(/New meter/, 'radio');
  await press('Save');

  expect(await screen.findByText(/^New meter · .* of 500/)).toHaveTextContent(/320 of/);
});
