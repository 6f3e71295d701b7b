import { DAY } from '../domain/src/durations';
import { expect, test } from './fixtures';

const bea = { email: 'bea@quay.example', role: 'technician' };

test('an Admin invites a technician to a team, and they accept', async ({
  org,
  phone,
  page,
  secondPhone,
}) => {
  await org.addTeam({ name: 'Refrigeration' });
  await phone.signIn(org.admin);

  await test.step('the invitee is listed as invited, for seven days', async () => {
    await phone.openFromMore('Members');
    await page.getByRole('button', { name: 'Invite', exact: true }).click();
    await page.getByRole('textbox', { name: 'Email', exact: true }).fill('Bea@Quay.example');
    await page.getByRole('radio', { name: 'Technician' }).click();
    await page.getByRole('button', { name: /^Teams/ }).click();
    await page.getByRole('checkbox', { name: 'Refrigeration' }).click();
    await page.getByRole('button', { name: 'Apply' }).click();
    await page.getByRole('button', { name: 'Send invitation' }).click();

    await expect(
      page.getByRole('button', { name: 'bea Technician · Refrigeration Invited' }),
    ).toBeVisible();
    const [{ status, createdAt, expiresAt }] = (await org.admin.get('/invitations')).body.items;
    expect([status, Date.parse(expiresAt) - Date.parse(createdAt)]).toEqual(['pending', 7 * DAY]);
    await phone.openTab('Teams');
    await expect(page.getByRole('button', { name: 'Refrigeration 0 members' })).toBeVisible();
  });

  await test.step('accepting joins the team and notifies the Admin', async () => {
    await secondPhone.signIn(bea);
    await secondPhone.page.getByRole('textbox', { name: 'Your name' }).fill('Bea Navarro');
    await secondPhone.page.getByRole('button', { name: 'Accept' }).click();
    await expect(secondPhone.page.getByRole('tab', { name: 'My Work' })).toBeVisible();

    await expect(page.getByRole('button', { name: 'Refrigeration 1 member' })).toBeVisible();
    await phone.openFromMore('Members');
    await expect(page.getByRole('button', { name: /^Bea Navarro .* Active/ })).toBeVisible();
    await phone.openFromMore('Notifications');
    await expect(page.getByText('Bea Navarro has joined')).toBeVisible();
  });
});

test('an invitation that expires before it is accepted admits nobody', async ({
  server,
  org,
  phone,
  page,
}) => {
  await org.admin.create('/invitations', bea);
  await server.pass();
  await phone.signIn(bea);
  await page.getByRole('textbox', { name: 'Your name' }).fill('Bea Navarro');
  await server.pass(7 * DAY);
  await page.getByRole('button', { name: 'Accept' }).click();

  await expect(page.getByRole('heading', { name: 'This invitation has expired' })).toBeVisible();
  expect((await org.admin.get('/members')).body.counts).toMatchObject({ active: 1, invited: 1 });
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'Create your organisation' })).toBeVisible();
});

test('the only Admin cannot be deactivated', async ({ org, phone, page }) => {
  await phone.signIn(org.admin);
  await phone.openFromMore('Members');
  const helen = page.getByRole('button', { name: 'Helen Osei Admin Active' });
  await helen.click();
  await page.getByRole('button', { name: 'Deactivate' }).click();
  await page
    .getByRole('dialog', { name: 'Deactivate Helen Osei?' })
    .getByRole('button', { name: 'Deactivate' })
    .click();

  await expect(page.getByText('An organisation needs one active Admin')).toBeVisible();
  await expect(helen).toBeVisible();
});

test("a team cannot take another team's name", async ({ org, phone, page }) => {
  await org.addTeam({ name: 'Refrigeration' });
  await phone.signIn(await org.addMember('manager'));
  await phone.openTab('Teams');
  const create = page.getByRole('button', { name: 'Create team' });
  const name = page.getByRole('textbox', { name: 'Name' });
  await create.click();
  await name.fill(' refrigeration');
  await create.click();
  await expect(page.getByText('Another team has this name')).toBeVisible();

  await name.fill('Lifts');
  await create.click();
  await expect(page.getByText('This team has no open orders.')).toBeVisible();
});

test("a form's footer gives way to its fields in the room over a small phone's keyboard", async ({
  org,
  phone,
  page,
}) => {
  await phone.signIn(org.admin);
  await phone.openFromMore('Members');
  await phone.tap('Invite');
  const send = page.getByRole('button', { name: 'Send invitation' });
  await expect(send).toBeInViewport();

  await page.setViewportSize({ width: 320, height: 340 });
  await expect(send).not.toBeInViewport();
  await expect(page.getByRole('textbox').nth(1)).toBeInViewport({ ratio: 1 });
  await send.scrollIntoViewIfNeeded();
  await expect(send).toBeInViewport();
});
