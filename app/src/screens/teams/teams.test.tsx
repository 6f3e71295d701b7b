import { screen } from '@testing-library/react-native';
import { renderApp, retryLoad, rig } from '../../../dev/jest/rig';
import { gone, press, type } from '../../../dev/jest/gestures';

test('the list waits, fails, retries, and is searched once it is long', async () => {
  const { org, server } = rig;
  const team = await org.addTeam({ name: 'Refrigeration' });
  await org.addMember('technician', { teamIds: [team.id] });
  await org.addTeam({ name: 'Lifts' });
  server.faults.add('fail', { on: /^GET \/teams/ });
  await renderApp({ as: org.admin, open: ['Teams'] });

  server.faults.once('cleared', () => server.faults.add('delay', { on: /^GET \/teams/ }));
  await retryLoad();
  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  server.faults.clear();
  expect(await screen.findByText('1 member')).toBeOnTheScreen();

  expect(screen.queryByLabelText('Search teams')).toBeNull();
  await Promise.all([...'ABCDEFG'].map(block => org.addTeam({ name: `Block ${block}` })));
  await type('Search teams', 'lif');
  expect(await screen.findByText('1 team · 0 open orders')).toBeOnTheScreen();
  await type('Search teams', 'roof');
  expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
});

test('a new team whose reply is lost is made once by Retry, and can be renamed', async () => {
  const { org, server } = rig;
  await renderApp({ as: org.admin, open: ['Teams'] });
  await screen.findByText('No teams yet');
  await press('Create team');
  await type('Name', 'Lifts');
  server.faults.add('drop-reply', { on: /^POST \/teams/, times: 1 });
  await press('Create team');
  await screen.findByText('Not saved');
  await press('Retry');

  await press('Edit team');
  await type('Name', 'Lifts and doors');
  await press('Save');
  expect(await screen.findByText('Lifts and doors')).toBeOnTheScreen();
  expect((await org.admin.get('/teams')).body.items).toMatchObject([{ name: 'Lifts and doors' }]);
});

test('creating a team offline fails at once and keeps the form', async () => {
  await renderApp({ as: rig.org.admin, open: ['TeamForm'] });
  await type('Name', 'Lifts');
  rig.server.faults.add('offline');
  await press('Create team');
  expect(await screen.findByText(/can’t be reached/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Lifts')).toBeOnTheScreen();
});

test('a Manager adds one member and removes another, whose order goes back to the team', async () => {
  const { org } = rig;
  const { id } = await org.addTeam();
  const tomas = await org.addMember('technician', { name: 'Tomas Rivera', teamIds: [id] });
  await org.addOrder({ title: 'Fix the door', teamId: id, assigneeId: tomas.id });
  await renderApp({ as: await org.addMember('manager'), open: ['TeamDetail', { id }] });
  expect(await screen.findByText('Fix the door')).toBeOnTheScreen();

  await press('Add member');
  await press(/Helen Osei/, 'radio');
  expect(await screen.findByLabelText('Remove Helen Osei')).toBeOnTheScreen();

  await press('Remove Tomas Rivera');
  await press('Remove');
  expect(await screen.findByText(/Unassigned/)).toBeOnTheScreen();
  await gone('Tomas Rivera');
});

test('a team is archived at the second try, found again and restored', async () => {
  await rig.org.addTeam({ name: 'Lifts' });
  await renderApp({ as: rig.org.admin, open: ['Teams'] });
  await press(/Lifts/);
  await press('Edit team');
  await press('Archive team');
  rig.server.faults.add('fail', { on: /^PATCH \/teams/, times: 1 });
  await press('Archive');
  await screen.findByText('Not archived');
  await press('Retry');
  await screen.findByText('Archived today');
  expect(screen.queryByText('Add member')).toBeNull();
  await press('Back');
  await gone('Lifts');
  await press('Archived teams');
  await press(/Lifts/);
  await press('Restore');
  expect(await screen.findByText('Add member')).toBeOnTheScreen();
});

test('someone invited to a team is listed apart from its members, and can be taken off', async () => {
  const { org } = rig;
  const { id } = await org.addTeam();
  await org.admin.create('/invitations', {
    email: 'bea@quay.example',
    role: 'technician',
    teamIds: [id],
  });
  await renderApp({ as: org.admin, open: ['TeamDetail', { id }] });
  await screen.findByRole('heading', { name: 'Invited' });
  expect(screen.getByText(/^Nobody is in this team yet/)).toBeOnTheScreen();

  await press('Remove bea');
  await screen.findByText(/^They stay invited/);
  await press('Remove');
  await gone('Invited');
});
