import { addCooler } from '../dev/rig/cooler';
import { expect, test } from './fixtures';
import { button } from './phone';

test('a new organisation starts with zero counts, the empty state and its creator as Admin', async ({
  phone,
  page,
}) => {
  await phone.signIn({ email: 'nora@harbour.example' });
  await page.getByRole('textbox', { name: /organisation name/i }).fill('Harbour Estates');
  await page.getByRole('textbox', { name: /your name/i }).fill('Nora Lind');
  await page.getByRole('button', { name: /create organisation/i }).click();

  await expect(page.getByRole('heading', { name: /^Good \w+, Nora$/ })).toBeVisible();
  await expect(page.getByText(/^Admin · /)).toBeVisible();
  for (const count of ['Open', 'Overdue', 'Mine', 'Alerts']) {
    await expect(button(page, `${count}: 0`)).toBeVisible();
  }
  await expect(page.getByText('No work orders yet')).toBeVisible();
  await expect(button(page, 'Create work order')).toBeVisible();
});

test('a warm cooler becomes one order, which the least busy technician finishes', async ({
  org,
  phone,
  page,
}) => {
  const team = await org.addTeam({ name: 'Refrigeration' });
  const busy = await org.addMember('technician', { name: 'Aiko Mori', teamIds: [team.id] });
  const free = await org.addMember('technician', { name: 'Tomas Rivera', teamIds: [team.id] });
  await org.addOrder({ teamId: team.id, assigneeId: busy.id });
  const cooler = await addCooler(org, { teamId: team.id });
  const sensorOrders = async () => (await org.admin.get('/work-orders?source=sensor')).body.items;

  await cooler.staysWarm();
  await cooler.reads(9.4);
  expect(await sensorOrders()).toMatchObject([{ assigneeId: free.id }]);
  const [{ id, version }] = await sensorOrders();
  await org.admin.patch(`/work-orders/${id}`, { version, dueAt: '2020-01-01T00:00:00Z' });

  await phone.signIn(free);
  await expect(button(page, 'Overdue: 1')).toBeVisible();
  await phone.openTab('My Work');
  await expect(page.getByText('1 order · 1 overdue')).toBeVisible();
  await page.getByRole('button', { name: 'Cooler air too warm' }).click();
  await expect(page.getByRole('img', { name: 'Chart of Cooler air' })).toContainText(
    'Threshold 8 °C',
  );

  await button(page, 'Start').click();
  await button(page, 'Complete').click();
  const sheet = page.getByRole('dialog', { name: 'Complete this order' });
  await expect(sheet).toContainText('Cooler air still reads 9.4 °C');
  await button(sheet, 'Complete').click();
  await expect(sheet.getByRole('alert')).toHaveText('Write what was done to complete the order.');
  await expect.poll(sensorOrders).toMatchObject([{ status: 'in_progress' }]);

  await sheet.getByRole('textbox', { name: 'Resolution note' }).fill('Fitted a new fan motor.');
  await button(sheet, 'Complete').click();
  await expect(page.getByText('Completed by Tomas Rivera')).toBeVisible();
  await expect.poll(sensorOrders).toMatchObject([{ status: 'completed' }]);

  await button(page, 'Back').click();
  await expect(page.getByText('Nothing waiting')).toBeVisible();
  await phone.openTab('Overview');
  await expect(button(page, 'Overdue: 0')).toBeVisible();
});
