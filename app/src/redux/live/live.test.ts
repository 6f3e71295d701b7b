import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createFixedPushChannel, FIXED_PUSH_ID } from '../../../dev/fixedPushChannel';
import { addCrew } from '../../../dev/jest/crew';
import { rig } from '../../../dev/jest/rig';
import { TestPhone, until } from '../../../dev/jest/TestPhone';
import { useLiveValue } from '../../hooks/useLiveValue';
import { usePush } from '../../hooks/usePush';
import { useMember } from '../../hooks/useSession';
import { useOverview } from '../../hooks/useWorkOrders';
import { signOut } from '../session/thunks';

jest.mock('../../services/backoff', () => ({ backoffDelay: () => 20 }));

const isLive = (phone, flag = true) =>
  until(() => expect(phone.state.connection.isLive).toBe(flag));
const hasDevices = devices =>
  until(async () =>
    expect(
      await rig.server.services.store.read.selectFrom('deviceRegistrations').selectAll().execute(),
    ).toMatchObject(devices),
  );

function answerPermission(authorizationStatus) {
  notifee.requestPermission.mockResolvedValue({ authorizationStatus });
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
}

beforeEach(() => {
  notifee.displayNotification.mockClear();
  notifee.requestPermission.mockClear();
  answerPermission(AuthorizationStatus.AUTHORIZED);
});

test('after a drop the socket returns with a fresh token, and catches up', async () => {
  const phone = await TestPhone.of(rig.org.admin);
  const overview = phone.mount(useOverview).result;
  await isLive(phone);
  rig.server.faults.add('offline', { on: /\/live/ });
  await isLive(phone, false);
  await rig.server.pass(3_600_000);
  await rig.org.addOrder();

  rig.server.faults.clear();

  await until(() => expect(overview.current.data?.counts.open).toBe(1));
});

test('nothing goes on reconnecting for a member who signed out while offline', async () => {
  const phone = await TestPhone.of(rig.org.admin);
  await isLive(phone);
  rig.server.faults.add('offline');
  await until(() => expect(phone.state.connection.isOnline).toBe(false));

  await phone.store.dispatch(signOut('keep'));

  expect(phone.cueHandlers.size).toBe(0);
});

test('a new role reaches an open app', async () => {
  const { tomas } = await addCrew(0);
  const member = (await TestPhone.of(tomas)).mount(useMember).result;

  await rig.org.admin.create(`/members/${tomas.id}/role`, { role: 'manager' });

  await until(() => expect(member.current.role).toBe('manager'));
});

test('only the sensors on screen bring their values, also after a reconnection', async () => {
  const [shown, other] = [await rig.org.addSensor(), await rig.org.addSensor()];
  const gateway = await rig.org.addGateway();
  const phone = await TestPhone.of(rig.org.admin);
  const live = phone.mount(useLiveValue, shown.id).result;
  await isLive(phone);

  phone.cue();

  await until(async () => {
    await gateway.post(
      '/ingest',
      [shown, other].map(({ externalDeviceId }) => ({ externalDeviceId, value: 4.5 })),
    );
    expect(live.current).toMatchObject({ sensorId: shown.id, value: 4.5 });
  });
});

describe('push', () => {
  test('an assignment shows as a notification, whose text stays text on Android', async () => {
    const os = jest.replaceProperty(Platform, 'OS', 'android');
    const { tomas, team } = await addCrew(0);
    await isLive(await TestPhone.of(tomas));
    await hasDevices([{ memberId: tomas.id, platform: 'android', enabled: 1 }]);

    await rig.org.addOrder({ title: 'Keep <b> under 8', teamId: team.id, assigneeId: tomas.id });

    await until(() =>
      expect(JSON.stringify(notifee.displayNotification.mock.calls)).toContain(
        'Keep &lt;b&gt; under 8',
      ),
    );
    os.restore();
  });

  test('a registration that fails is made again', async () => {
    rig.server.faults.add('fail', { on: /device-registrations/, times: 5 });
    await TestPhone.of(rig.org.admin);

    await hasDevices([{ memberId: rig.org.admin.id, enabled: 1 }]);
  });

  test('switched off, it shows nothing and tells the server', async () => {
    const push = createFixedPushChannel();
    const phone = await TestPhone.of(rig.org.admin, { push });
    await hasDevices([{ pushId: FIXED_PUSH_ID, enabled: 1 }]);
    const { id } = rig.org.admin;
    const message = { id, memberId: id, targetType: 'member', targetId: id, body: '' };
    push.emit({ ...message, title: 'Before' });

    await phone.glance(usePush).setEnabled(false);
    push.emit({ ...message, title: 'After' });

    await hasDevices([{ pushId: FIXED_PUSH_ID, enabled: 0 }]);
    expect(notifee.displayNotification.mock.calls).toMatchObject([[{ title: 'Before' }]]);
  });

  test('a denial is not asked about again, and lifts on return from system settings', async () => {
    answerPermission(AuthorizationStatus.DENIED);
    const phone = await TestPhone.of(rig.org.admin);
    const push = phone.mount(usePush).result;
    await until(() => expect(push.current.state).toBe('denied'));
    phone.cue();
    await hasDevices([]);
    expect(notifee.requestPermission).toHaveBeenCalledTimes(1);

    answerPermission(AuthorizationStatus.AUTHORIZED);
    phone.cue();

    await hasDevices([{ enabled: 1 }]);
    await until(() => expect(push.current.state).toBe('on'));
  });
});

test('shown notifications go at sign-out', async () => {
  const phone = await TestPhone.of(rig.org.admin);
  notifee.cancelAllNotifications.mockClear();

  await phone.store.dispatch(signOut('keep'));
  await until(() => expect(notifee.cancelAllNotifications).toHaveBeenCalled());
});
