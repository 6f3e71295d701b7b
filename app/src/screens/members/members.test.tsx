import { screen } from '@testing-library/react-native';
import { renderApp, rig } from '../../../dev/jest/rig';
import { press, pressTwice, type } from '../../../dev/jest/gestures';

const bea = { email: 'bea@quay.example', role: 'technician', displayName: 'Bea Navarro' };
const invitations = async () => (await rig.org.admin.get('/invitations')).body.items;

async function quickAction(name, action) {
  await press(name);
  await press(action);
}

test("an invited member's role, teams and invitation are managed from their row", async () => {
  const { org } = rig;
  await org.addTeam({ name: 'Lifts' });
  await org.addTeam({ name: 'Doors' });
  const { id } = await org.admin.create('/invitations', bea);
  await org.admin.create(`/invitations/${id}/resend`);
  await renderApp({ as: org.admin, open: ['Members'] });
  await screen.findByText('1 active · 1 invited');

  await quickAction('Bea Navarro', 'Change role');
  await press('Manager', 'radio');
  await quickAction('Bea Navarro', 'Add to team');
  await press('Lifts', 'radio');
  await screen.findByText('Manager · Lifts');

  await quickAction('Bea Navarro', 'Add to team');
  await screen.findByRole('radio', { name: 'Doors' });
  expect(screen.getByText('Bea Navarro · already in Lifts')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Lifts' })).toBeNull();
  await press('Doors', 'radio');
  await screen.findByText('Manager · 2 teams');

  await quickAction('Bea Navarro', 'Resend invitation');
  await press('Bea Navarro');
  expect(await screen.findByRole('button', { name: '3 of 3 sent' })).toBeDisabled();

  await press('Revoke invitation');
  await press('Revoke');
  expect(await screen.findByText('1 active')).toBeOnTheScreen();
});

test('a failed deactivation is retried, and the member is found again and reactivated', async () => {
  const { org, server } = rig;
  await org.addMember('technician', { name: 'Colm Farrow' });
  await renderApp({ as: org.admin, open: ['Members'] });
  server.faults.add('fail', { on: /deactivate/, times: 1 });
  await quickAction('Colm Farrow', 'Deactivate');
  await press('Deactivate');
  await press('Retry');
  await screen.findByText('1 active · 1 deactivated');

  await type('Search by name or email', 'colm');
  await screen.findByText('1 deactivated');
  await quickAction('Colm Farrow', 'Reactivate');
  expect(await screen.findByText('1 active')).toBeOnTheScreen();
});

test('an Admin is asked before stepping down, and then loses the screen', async () => {
  await rig.org.addMember('admin');
  await renderApp({ as: rig.org.admin, open: ['Members'] });
  await quickAction('Helen Osei', 'Change role');
  await press('Technician', 'radio');
  await press('Step down');
  expect(await screen.findByRole('tab', { name: 'My Work' })).toBeOnTheScreen();
  expect(screen.queryByText('Invite')).toBeNull();
});

test('a bad address shows at its field, and Retry after a lost reply invites once', async () => {
  await renderApp({ as: rig.org.admin, open: ['InviteForm'] });
  await type('Email', 'bea');
  await press('Send invitation');
  expect(await screen.findByText(/email address/)).toBeOnTheScreen();

  await type('Email', bea.email);
  rig.server.faults.add('drop-reply', { on: /^POST \/invitations/, times: 1 });
  await press('Send invitation');
  await screen.findByText('Not saved');
  await press('Retry');
  await screen.findByText('Invitation sent');
  expect(await invitations()).toMatchObject([{ email: bea.email, sentCount: 1 }]);
});

test('inviting a pending address offers Resend, and a deactivated one Reactivate', async () => {
  const { org } = rig;
  await org.admin.create('/invitations', bea);
  const colm = await org.addMember('technician');
  await org.admin.create(`/members/${colm.id}/deactivate`);
  await renderApp({ as: org.admin, open: ['Members'] });

  for (const [email, offer] of [
    ['BEA@quay.example ', 'Resend invitation'],
    [colm.email, 'Reactivate'],
  ]) {
    await press('Invite');
    await type('Email', email);
    await press('Send invitation');
    await pressTwice(offer);
  }
  expect(await screen.findByText('2 active · 1 invited')).toBeOnTheScreen();
  expect(await invitations()).toContainEqual(
    expect.objectContaining({ email: bea.email, sentCount: 2 }),
  );
});
