import { DAY, HOUR } from '@domain/durations';
import { range } from 'es-toolkit';
import { addCrew, workOn } from '../../../dev/jest/crew';
import { rig } from '../../../dev/jest/rig';
import { TestPhone, until } from '../../../dev/jest/TestPhone';
import { noReply } from '../../api/http';
import { useWorkOrder } from '../../hooks/useWorkOrders';
import { callServer } from '../connection/thunks';
import { selectGate, selectMember } from './selectors';
import { organizationChosen } from './slice';
import { loadAccount, signOut } from './thunks';

jest.mock('../../services/backoff', () => ({ backoffDelay: () => 20 }));

const listTeams = phone => phone.store.dispatch(callServer({ path: '/teams' }, noReply));
const refreshes = () => rig.server.requests.filter(line => line === 'POST /auth/refresh');

async function withUnsentComment() {
  const crew = await addCrew(1);
  const phone = await TestPhone.of(crew.tomas);
  await phone.hasSaved(crew.orders);
  rig.server.faults.add('fail', { on: /^POST .*\/events/ });
  await phone.change(crew.orders[0], 'comment', 'Private words');
  return { ...crew, order: crew.orders[0], phone };
}

describe('tokens', () => {
  test('ten simultaneous 401s cause one refresh', async () => {
    const phone = await TestPhone.of(rig.org.admin);
    await rig.server.pass(HOUR);

    await Promise.all(range(10).map(() => listTeams(phone)));

    expect(refreshes()).toHaveLength(1);
  });

  test.each(['fail', 'drop-reply', 'captive-portal', 'offline'])(
    'a refresh that meets "%s" signs nobody out',
    async fault => {
      const phone = await TestPhone.of(rig.org.admin);
      rig.server.faults.add(fault, { on: /^POST \/auth\/refresh/ });
      await rig.server.pass(HOUR);
      await expect(listTeams(phone)).rejects.toThrow();

      rig.server.faults.clear();

      await until(() => listTeams(phone));
      expect(selectGate(phone.state)).toBe('main');
    },
  );

  test.each(['read', 'write'])('a keychain that fails to %s signs nobody out', async call => {
    const phone = await TestPhone.of(rig.org.admin);
    phone.storageFails = line => line.startsWith(call);
    await rig.server.pass(HOUR);
    await phone.launch();
    await expect(listTeams(phone)).rejects.toMatchObject({ kind: 'storage' });

    phone.kill();
    phone.storageFails = () => false;
    await phone.launch();

    await expect(listTeams(phone)).resolves.toBeNull();
  });

  test('a refused refresh returns to sign-in, and unsent changes go after the next one', async () => {
    const { phone, tomas, order } = await withUnsentComment();
    await rig.server.pass(31 * DAY);
    await until(() => expect(phone.state.session).toMatchObject({ email: null, hasExpired: true }));

    rig.server.faults.clear();
    await phone.signIn(tomas);
    await phone.hasSentAll();

    expect(await workOn(order, tomas)).toEqual([['comment', 'Private words']]);
  });

  test('tokens left by an earlier install are cleared at first launch', async () => {
    const phone = await TestPhone.of(rig.org.admin);
    phone.kill();
    phone.disk.clear();

    await phone.launch();

    await until(() => expect(phone.keychain).toBeNull());
  });

  test('a session that fails to be read once is still there at the next launch', async () => {
    const phone = await TestPhone.of(rig.org.admin);
    const refusedWrites = jest.spyOn(console, 'error').mockImplementation();
    phone.storageFails = call => call === 'getItem persist:session';
    await phone.launch();
    phone.storageFails = () => false;
    phone.store.dispatch(organizationChosen(rig.org.id));
    await until(() => expect(refusedWrites).toHaveBeenCalled());

    await phone.launch();

    await expect(listTeams(phone)).resolves.toBeNull();
    refusedWrites.mockRestore();
  });
});

describe('a shared phone', () => {
  test('the second person sees and sends nothing of the first', async () => {
    const { phone, tomas, aiko, order } = await withUnsentComment();
    await phone.store.dispatch(signOut('keep'));
    await until(() => expect([...phone.disk.keys()].join()).not.toContain('cache:'));
    expect(phone.keychain).toBeNull();

    await phone.signIn(aiko);
    rig.server.faults.clear();
    await phone.launch();
    await until(() => expect(phone.state.connection.isLive).toBe(true));

    expect(JSON.stringify(phone.state)).not.toMatch(new RegExp(`Private words|${tomas.id}`));
    expect([...(await workOn(order, aiko)), ...(await workOn(order, tomas))]).toEqual([]);

    await phone.store.dispatch(signOut('discard'));
    await phone.signIn(tomas);
    await phone.hasSentAll();
    expect(await workOn(order, tomas)).toEqual([['comment', 'Private words']]);
  });

  test('signing out with Discard leaves none of the words on the phone', async () => {
    const { phone } = await withUnsentComment();

    await phone.store.dispatch(signOut('discard'));

    expect([...phone.disk.values()].join()).not.toContain('Private words');
  });
});

test('nothing cached or queued crosses to another organisation', async () => {
  const { phone, tomas, order } = await withUnsentComment();
  const other = await tomas.create('/organizations', { name: 'Harbour', timeZone: 'UTC' });

  await phone.store.dispatch(loadAccount(other.id));

  expect(JSON.stringify(phone.state)).not.toContain(order.id);
  await phone.hasSentAll();
  expect(phone.glance(useWorkOrder, order.id).data).toBeUndefined();
  phone.store.dispatch(organizationChosen(rig.org.id));
  await until(() => expect(phone.waiting).toHaveLength(1));
});

test('the app stays in its organisation when another takes the member back', async () => {
  const { tomas } = await addCrew(0);
  const other = await tomas.create('/organizations', { name: 'Harbour', timeZone: 'UTC' });
  const phone = await TestPhone.of(tomas);
  phone.store.dispatch(organizationChosen(rig.org.id));
  await rig.org.admin.create(`/members/${tomas.id}/deactivate`);
  await phone.store.dispatch(loadAccount());

  await rig.org.admin.create(`/members/${tomas.id}/reactivate`);
  await phone.store.dispatch(loadAccount());

  expect(selectMember(phone.state).orgId).toBe(other.id);
});

test('a deactivated member is shut out at once, and the cache is cleared', async () => {
  const { tomas, orders } = await addCrew(1);
  const phone = await TestPhone.of(tomas);
  await phone.hasSaved(orders);

  await rig.org.admin.create(`/members/${tomas.id}/deactivate`);

  await until(() => expect(selectGate(phone.state)).toBe('setup'));
  await until(() => expect([...phone.disk.keys()].join()).not.toContain('cache:'));
});
