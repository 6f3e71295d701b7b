import { DAY } from '@domain/durations';
import { screen } from '@testing-library/react-native';
import { press, pressTwice } from '../../../dev/jest/gestures';
import { renderApp, rig } from '../../../dev/jest/rig';
import { sharedFile } from '../../../dev/jest/shareSheet';
import { TestPhone, until } from '../../../dev/jest/TestPhone';
import { FileSystem } from '../../../dev/phoneFiles';
import { useShareFile } from '../../hooks/useShareFile';
import { signOut } from '../../redux/session/thunks';

test("shares the orders that the list's filters leave", async () => {
  const { id } = await rig.org.addOrder({ title: 'Raised twice' });
  await rig.org.admin.create(`/work-orders/${id}/events`, {
    type: 'status',
    fromStatus: 'open',
    toStatus: 'cancelled',
    text: 'A duplicate',
  });
  await rig.org.addOrder({ title: 'Paint the gate' });
  await renderApp({ as: rig.org.admin, open: ['WorkOrders'] });

  await pressTwice('Export these orders as CSV');
  const { name, text } = await sharedFile();
  expect(name).toMatch(/^Work-Orders-[\d-]{10}\.csv$/);
  expect(text).toContain('Paint the gate');
  expect(text).not.toContain('Raised twice');
  expect(rig.server.requests.join().match(/exports/g)).toHaveLength(1);
});

test('shares the assets', async () => {
  await rig.org.addAsset({ name: 'Boiler 1' });
  await renderApp({ as: rig.org.admin, open: ['Assets'] });
  await press('More actions');
  await press('Export assets as CSV');
  expect((await sharedFile()).text).toContain('Boiler 1');
});

test("shares a sensor's log for the chosen days, after a failure too", async () => {
  const { id } = await rig.org.addSensor();
  rig.server.faults.add('fail', { on: /log\.pdf/, times: 1 });
  await renderApp({ as: rig.org.admin, open: ['SensorDetail', { id }] });

  await press(/^Sensor log/);
  await press('Previous year', 'radio');
  await press('Share PDF');
  await press('Retry');
  const { name, text } = await sharedFile();
  expect(name).toMatch(/^(\d{4})-01-01-\1-12-31-.*Fridge-air\.pdf$/);
  expect(text).toMatch(/^%PDF/);
});

test("a sensor's log ends today on a screen that has been open overnight", async () => {
  const { id } = await rig.org.addSensor();
  await renderApp({ as: rig.org.admin, open: ['SensorDetail', { id }] });
  await screen.findByText('Sensor log');
  const { now } = Date;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => now() + DAY);

  await press(/^Sensor log/);
  const chip = screen.findByRole('radio', { name: 'Last 30 days', checked: true });

  expect(await chip.finally(() => clock.mockRestore())).toBeOnTheScreen();
});

test('a file that arrives after its member has signed out is offered to nobody', async () => {
  const phone = await TestPhone.of(rig.org.admin);
  const [share] = phone.glance(useShareFile);
  rig.server.faults.add('delay', { on: /exports/ });
  rig.server.faults.add('fail', { on: /sign-out/ });
  const wasOffered = share({ path: '/exports/work-orders.csv', title: 'Orders', format: 'csv' });
  await until(() => expect(rig.server.requests.join()).toContain('/exports'));

  await phone.store.dispatch(signOut('keep'));
  await until(() => expect(rig.server.requests.join()).toContain('/sign-out'));
  rig.server.faults.clear();

  expect(await wasOffered).toBe(false);
  expect(await FileSystem.exists('/cache')).toBe(false);
});

test('a shared file stays on the phone until its member signs out', async () => {
  const phone = await TestPhone.of(rig.org.admin);
  const [share] = phone.glance(useShareFile);
  await share({ path: '/exports/work-orders.csv', title: 'Orders', format: 'csv' });
  await sharedFile();

  await phone.store.dispatch(signOut('keep'));

  expect(await FileSystem.exists('/cache')).toBe(false);
});
