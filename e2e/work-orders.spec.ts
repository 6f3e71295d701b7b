import { expect, test } from './fixtures';
import { button } from './phone';

/** Opens a field or a chip, and chooses from its sheet. */
async function pick(page, name, option, role = 'radio') {
  await page.getByRole('button', { name: new RegExp(`^${name}(:|$)`) }).click();
  const sheet = page.getByRole('dialog', { name, exact: true });
  await sheet.getByRole(role, { name: option }).click();
  if (role === 'checkbox') await button(sheet, 'Apply').click();
  await expect(sheet).toBeHidden();
}

async function addCrew(org) {
  const team = await org.addTeam({ name: 'Refrigeration' });
  const tomas = await org.addMember('technician', { name: 'Tomas Rivera', teamIds: [team.id] });
  return { team, tomas };
}

test('an order is created with a due time in its site’s zone, and then edited', async ({
  org,
  phone,
  page,
}) => {
  const { team, tomas } = await addCrew(org);
  const site = await org.addSite({ name: 'Brooklyn Depot', timeZone: 'America/New_York' });
  await org.addAsset({ name: 'Ice machine', siteId: site.id, teamId: team.id });
  await phone.signIn(org.admin);
  await phone.openTab('Orders');
  await button(page, 'New work order').click();

  const title = page.getByRole('textbox', { name: 'Title' });
  await title.fill('De');
  await button(page, 'Create work order').click();
  await expect(page.getByText('Use at least 3 characters.')).toBeVisible();

  await title.fill('Descale');
  await page.getByRole('radio', { name: 'High' }).click();
  await pick(page, 'Asset', 'Ice machine');
  await pick(page, 'Assignee', 'Tomas Rivera');
  await button(page, 'Due: No due time').click();
  await page.locator('[type=datetime-local]').fill('2040-07-02T09:00');
  await button(page, 'Done').click();
  await button(page, 'Create work order').click();

  await expect(page.getByRole('heading', { name: 'Descale' })).toBeVisible();
  expect((await org.admin.get('/work-orders')).body.items).toMatchObject([
    { priority: 'high', siteId: site.id, assigneeId: tomas.id, dueAt: '2040-07-02T13:00:00.000Z' },
  ]);

  await button(page, 'Edit').click();
  await expect(button(page, 'Due: 2 Jul 2040 09:00 UTC−4')).toBeVisible();
  await title.fill('Descale and sanitise');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Title: Descale and sanitise (was Descale)')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: 'Descale and sanitise' })).toBeVisible();
});

test('each filter and the search narrow the list', async ({ org, phone, page }) => {
  const { team, tomas } = await addCrew(org);
  const site = await org.addSite({ name: 'Mill Lane' });
  let fields = {};
  for (const more of [
    {},
    { priority: 'high' },
    { teamId: team.id },
    { assigneeId: tomas.id },
    { siteId: site.id, title: 'Bleed radiators' },
  ]) {
    fields = { ...fields, ...more };
    await org.addOrder(fields);
  }
  const expectCount = text => expect(page.getByText(text, { exact: true })).toBeVisible();
  await phone.signIn(org.admin);
  await button(page, 'Open: 5').click();
  await expectCount('5 orders');

  await pick(page, 'Priority', 'High', 'checkbox');
  await expectCount('4 orders');
  await pick(page, 'Team', 'Refrigeration');
  await expectCount('3 orders');
  await pick(page, 'Assignee', 'Tomas Rivera');
  await expectCount('2 orders');
  await pick(page, 'Site', 'Mill Lane');
  await expectCount('1 order');
  await pick(page, 'Source', 'Sensor');
  await button(page, 'Clear search and filters').click();
  await expectCount('5 orders');

  await page.getByRole('searchbox').fill('RADIATOR');
  await expectCount('1 order');
  await pick(page, 'Status', 'Completed', 'checkbox');
  await expect(page.getByText('Nothing matches')).toBeVisible();
});

test('a manager hands an order to a team, and one of its technicians takes it', async ({
  org,
  phone,
  page,
  secondPhone,
}) => {
  const { tomas } = await addCrew(org);
  const order = await org.addOrder();
  const link = `wrenchline://work-orders/${order.id}`;

  await phone.open(link);
  await phone.signIn(await org.addMember('manager'));
  await button(page, 'Assign').click();
  await pick(page, 'Team', 'Refrigeration');
  await button(page.getByRole('dialog'), 'Assign').click();
  await expect(page.getByText('Left unassigned in Refrigeration')).toBeVisible();

  await secondPhone.open(link);
  await secondPhone.signIn(tomas);
  await button(secondPhone.page, 'Take').click();
  await expect(secondPhone.page.getByText('Taken by Tomas Rivera')).toBeVisible();
  await expect(button(secondPhone.page, 'Start')).toBeVisible();
});

test('three steps at the foot of an order keep their words whole on a narrow phone', async ({
  org,
  phone,
  page,
}) => {
  const { id: teamId } = await org.addTeam();
  await page.setViewportSize({ width: 320, height: 568 });
  await phone.open(`wrenchline://work-orders/${(await org.addOrder({ teamId })).id}`);
  await phone.signIn(await org.addMember('manager', { teamIds: [teamId] }));
  // A browser lets a word overflow, where a phone's layout squeezes it until it breaks.
  await page.addStyleTag({ content: '[dir] { min-width: 0 }' });

  for (const name of ['Take', 'Start', 'Assign']) {
    const { height } = await button(page, name).getByText(name).boundingBox();
    expect(height, name).toBeLessThan(30);
  }
});

test('a long list sorts, loads its next page on scrolling, and returns to the top', async ({
  org,
  phone,
  page,
}) => {
  for (let number = 1; number <= 60; number++)
    await org.addOrder({ title: `Check unit ${number}` });
  const card = number => page.getByText(`Check unit ${number}`, { exact: true });
  await phone.signIn(org.admin);
  await phone.openTab('Orders');
  await pick(page, 'Sort by', 'Newest first');
  await card(58).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(card(1)).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 40_000 });
  await button(page, 'Back to top').click();

  await expect(card(60)).toBeInViewport();
});

test('a new order shows at the top of the list, and moves no row once it is scrolled', async ({
  org,
  phone,
  page,
}) => {
  for (let place = 12; place > 0; place--) await org.addOrder({ title: `Place ${place}` });
  const row = title => page.getByText(title, { exact: true }).filter({ visible: true });
  const heightOf = async title => Math.round((await row(title).boundingBox()).y);
  await phone.signIn(org.admin);
  await phone.openTab('Orders');
  await phone.tap(/^Sort/);
  await page.getByRole('radio', { name: /^Newest/ }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  const top = await heightOf('Place 1');

  await org.addOrder({ title: 'Clear drain' });
  await expect.poll(() => heightOf('Clear drain')).toBe(top);

  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, (await heightOf('Place 3')) - top);
  await expect.poll(() => heightOf('Place 3')).toBe(top);
  await org.addOrder({ title: 'Oil hinges' });
  await phone.see('14 orders');
  await expect.poll(() => heightOf('Place 3')).toBe(top);
});
