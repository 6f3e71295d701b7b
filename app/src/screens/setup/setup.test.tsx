import { DAY } from '@domain/durations';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { press, type } from '../../../dev/jest/gestures';
import { addOrganization, renderApp, retryLoad, rig } from '../../../dev/jest/rig';

const nora = { email: 'nora@harbour.example' };
const invite = (fields = {}) =>
  rig.org.admin.create('/invitations', { ...nora, role: 'manager', ...fields });
const members = async () => (await rig.org.admin.get('/members')).body.items;

test('creating an organisation survives a lost reply, and makes only one', async () => {
  await renderApp({ as: nora });
  rig.server.faults.add('drop-reply', { on: /^POST \/organizations/, times: 1 });
  await type('Organisation name', 'Harbour Estates');
  await type('Your name', 'Nora Lind');

  // Or the app would find the organisation by itself on reconnecting.
  rig.server.faults.add('delay', { on: /^GET \/me/ });
  await press('Create organisation');
  await screen.findByText('Not saved');
  rig.server.requests.length = 0;
  await press('Retry');
  await waitFor(() => expect(rig.server.requests).toContain('POST /organizations'));
  rig.server.faults.clear();

  await screen.findByRole('tab', { name: 'More' });
  const names = await rig.server.services.store.read
    .selectFrom('organizations')
    .select('name')
    .execute();
  expect(names.filter(({ name }) => name === 'Harbour Estates')).toHaveLength(1);
});

test('Check again finds an invitation, which shows its role and team and can be accepted', async () => {
  const team = await rig.org.addTeam({ name: 'Refrigeration' });
  await renderApp({ as: nora });
  await press(/Check again/);
  await screen.findByText('No invitation yet');
  await invite({ teamIds: [team.id] });

  await press(/Check again/);
  for (const fact of ['Alder Quay', 'Invited by Helen Osei', 'Manager', 'Refrigeration']) {
    await screen.findByText(fact);
  }
  await type('Your name', 'Nora Lind');
  await press('Accept');

  await screen.findByRole('tab', { name: 'More' });
  expect(await members()).toContainEqual(
    expect.objectContaining({ displayName: 'Nora Lind', status: 'active' }),
  );
});

test('declining leads to Create Organisation', async () => {
  await invite();
  await renderApp({ as: nora });

  await press('Decline');
  await press('Yes, decline');

  await screen.findByText('Create your organisation');
  expect(await members()).toHaveLength(1);
});

test('an expired invitation is shown first, and Back leads to Create Organisation', async () => {
  await invite();
  await rig.server.pass(7 * DAY);
  await renderApp({ as: nora });
  await screen.findByText('This invitation has expired');

  await press('Back');

  expect(await screen.findByText('Create your organisation')).toBeOnTheScreen();
});

test('an invitation revoked while on screen says so on Accept', async () => {
  const { id } = await invite();
  await renderApp({ as: nora });
  await type('Your name', 'Nora Lind');
  rig.server.faults.add('delay', { on: /\/accept/ });

  fireEvent.press(screen.getByRole('button', { name: 'Accept' }));
  await rig.org.admin.create(`/invitations/${id}/revoke`);
  rig.server.faults.clear();

  expect(await screen.findByText('This invitation was revoked')).toBeOnTheScreen();
});

test('an account that fails to load after the code is spent offers Retry', async () => {
  rig.server.faults.add('fail', { on: /^GET \/me/ });
  await renderApp({ as: nora });
  await screen.findByText('This didn’t load');

  await retryLoad();

  expect(await screen.findByText('Create your organisation')).toBeOnTheScreen();
});

test('a member follows a link to a second organisation, and accepting switches to it', async () => {
  const tomas = await rig.org.addMember('technician');
  const harbour = await addOrganization('Harbour Estates');
  await harbour.admin.create('/invitations', { email: tomas.email, role: 'admin' });
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValueOnce(`wrenchline://join?server=${encodeURIComponent(rig.server.address)}`);
  await renderApp({ as: tomas });

  await press('Accept');

  await waitFor(() => expect(screen.getByRole('tab', { name: 'Teams' })).toBeOnTheScreen());
});
