import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { HOUR } from '@domain/durations';
import { addOrganization, renderApp, rig, tapLink } from '../../../dev/jest/rig';
import { openFromMore, press, type } from '../../../dev/jest/gestures';

const openSettings = as => renderApp({ as, open: ['Settings'] });
const membership = async person => (await person.get('/me')).body.memberships[0];

async function comment(text) {
  await press('Comment');
  await type('Comment', text);
  await press('Post comment');
  await screen.findByText(text);
}

test("a technician edits their name, and sees none of an Admin's rows", async () => {
  await openSettings(await rig.org.addMember('technician', { name: 'Tomas' }));
  await screen.findByText(/^Wrenchline \d+\.\d+/);
  expect(screen.getByText(/^App version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
  expect(screen.getByText(rig.server.address)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Workflows|Members|Alder Quay|Switch/ })).toBeNull();

  await press('Tomas');
  await type('Your name', 'Tomas Rivera');
  await press('Save');
  expect(await screen.findByText('Tomas Rivera')).toBeOnTheScreen();
});

test("an Admin changes the organisation's name and time zone", async () => {
  await openSettings(rig.org.admin);
  await press('Alder Quay');
  await type('Organisation name', 'Alder Wharf');
  await press(/^Time zone/);
  await type('Search', 'Dublin');
  await press('Europe/Dublin', 'radio');
  await press('Save');
  expect(await screen.findByRole('button', { name: 'Alder Wharf' })).toHaveTextContent(
    /Time zone: Europe\/Dublin/,
  );
});

test("renaming the organisation keeps a colleague's change of its time zone", async () => {
  const { admin, id } = rig.org;
  await openSettings(admin);
  await press('Alder Quay');
  await type('Organisation name', 'Alder Wharf');
  await admin.patch(`/organizations/${id}`, { timeZone: 'Asia/Tokyo' });
  await press('Save');

  await screen.findByRole('button', { name: 'Alder Wharf' });
  expect((await membership(admin)).organization.timeZone).toBe('Asia/Tokyo');
});

test('the alert mail switch springs back when its save fails, and warns once it is off', async () => {
  await openSettings(rig.org.admin);
  rig.server.faults.add('fail', { on: /^PATCH \/me/, times: 1 });
  await press('Alert emails', 'switch');
  await screen.findByText('Not saved');
  await screen.findByRole('switch', { name: 'Alert emails', checked: true });

  await press('Retry');
  expect(await screen.findByText(/nothing reaches you/)).toBeOnTheScreen();
  expect((await membership(rig.org.admin)).alertMail).toBe(false);
});

test('an invitation is accepted from Settings, which can then switch back', async () => {
  const birch = await addOrganization('Birch Hall');
  await birch.admin.create('/invitations', { email: rig.org.admin.email, role: 'technician' });
  await openSettings(rig.org.admin);
  await press('Invitation to Birch Hall');
  await type('Your name', 'Helen');
  await press('Accept');
  await screen.findByRole('tab', { name: 'My Work' });

  await openFromMore('Settings');
  await press('Switch organisation');
  await press('Alder Quay', 'radio');
  expect(await screen.findByRole('tab', { name: 'Teams' })).toBeOnTheScreen();
});

test('neither a link nor Settings switches organisation without a word of unsent changes', async () => {
  const { admin } = rig.org;
  const birch = await addOrganization('Birch Hall');
  const [here, there] = await Promise.all([rig.org.addOrder(), birch.addOrder()]);
  const invitation = await birch.admin.create('/invitations', {
    email: admin.email,
    role: 'admin',
  });
  await admin.create(`/invitations/${invitation.id}/accept`, {});
  await renderApp({ as: admin, open: ['WorkOrderDetail', { id: here.id }] });
  rig.server.faults.add('fail', { on: /^POST .*events/ });
  await comment('Gasket ordered');
  await press('Back');
  await openFromMore('Settings');

  tapLink(`wrenchline://work-orders/${there.id}?org=${birch.id}`);
  await screen.findByText('That belongs to Birch Hall');
  await press('Switch organisation');

  await waitFor(() => expect(screen.getAllByText(/^1 unsent change/)).toHaveLength(2));
});

test.each([
  ['Keep', ['Gasket ordered']],
  ['Discard', []],
])('%s decides what becomes of an unsent change at sign-out', async (choice, comments) => {
  const { org, server } = rig;
  const { id } = await org.addOrder();
  const app = await renderApp({ as: org.admin, open: ['WorkOrderDetail', { id }] });
  server.faults.add('fail', { on: /^POST .*events/ });
  await comment('Gasket ordered');
  await press('Back');
  await openFromMore('Settings');
  await press('Sign out');
  await press(`${choice} changes and sign out`);
  await screen.findByLabelText('Server address');
  app.unmount();
  // A retry may still be on its way, so its token has to run out before the fault ends.
  await server.pass(HOUR);

  server.faults.clear();
  await renderApp({ as: org.admin, open: ['WorkOrderDetail', { id }] });
  await comment('Back again');
  await waitFor(async () => {
    const { events } = (await org.admin.get(`/work-orders/${id}`)).body;
    expect(events.flatMap(event => event.text ?? [])).toEqual([...comments, 'Back again']);
  });
});

test('push is switched off, and a denied permission leads to the system settings', async () => {
  await openSettings(rig.org.admin);
  await press('Push notifications', 'switch');
  const push = await screen.findByRole('switch', { name: 'Push notifications', checked: false });

  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.DENIED,
  });
  fireEvent.press(push);
  await screen.findByText('Notifications off');
  await press('Open system settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});
