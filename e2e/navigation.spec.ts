import { expect, test } from './fixtures';

const menus = {
  admin: {
    bar: ['Overview', 'Orders', 'Assets', 'Teams', 'More'],
    more: ['Members', 'Workflows', 'Notifications', 'Settings'],
  },
  manager: {
    bar: ['Overview', 'Orders', 'Assets', 'Teams', 'More'],
    more: ['Notifications', 'Settings'],
  },
  technician: { bar: ['Overview', 'My Work', 'Notifications', 'More'], more: ['Settings'] },
};

for (const [role, { bar, more }] of Object.entries(menus)) {
  test(`the ${role}'s tabs and More sheet lead to their screens`, async ({ org, phone, page }) => {
    await phone.signIn(await org.addMember(role));
    await expect(page.getByRole('tab')).toHaveText(bar);

    for (const name of more) {
      await phone.openFromMore(name);
      await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
      await expect(page.getByRole('tab', { selected: true })).toHaveText('More');
    }
  });
}

test('a link opened while signed out is followed after sign-in, and Back retraces the path', async ({
  org,
  phone,
  page,
}) => {
  const asset = await org.addAsset({ name: 'Walk-in cooler' });
  const order = await org.addOrder({ title: 'Replace the gasket' });
  const heading = name => page.getByRole('heading', { name });

  await phone.open(`wrenchline://work-orders/${order.id}`);
  await phone.signIn(org.admin);
  await expect(heading('Replace the gasket')).toBeVisible();

  await phone.open(`wrenchline://assets/${asset.id}`);
  await expect(heading('Walk-in cooler')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(heading('Replace the gasket')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { selected: true })).toHaveText('Overview');
});
