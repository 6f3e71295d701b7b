import { expect, test } from './fixtures';
import { button } from './phone';

async function assignOrder(org, title) {
  const team = await org.addTeam();
  const tomas = await org.addMember('technician', { name: 'Tomas Rivera', teamIds: [team.id] });
  const { id } = await org.addOrder({ title, teamId: team.id, assigneeId: tomas.id });
  return { tomas, id, onServer: async () => (await org.admin.get(`/work-orders/${id}`)).body };
}

test('a comment made in airplane mode is pending, and is saved with the server’s time', async ({
  org,
  phone,
  page,
  server,
}) => {
  const { tomas, id, onServer } = await assignOrder(org, 'Swap gasket');
  await phone.signIn(tomas);
  await phone.hasSaved(id);

  server.faults.add('offline');
  await page.getByRole('button', { name: 'Swap gasket' }).click();
  await button(page, 'Comment').click();
  await page.getByRole('textbox', { name: 'Comment' }).fill('Fan motor has seized.');
  await button(page, 'Post comment').click();
  await expect(page.getByText('Fan motor has seized.').and(page.locator('div'))).toBeVisible();

  await page.reload();
  await page.getByRole('button', { name: 'Swap gasket' }).click();
  const pending = page.getByText('Pending', { exact: true }).filter({ visible: true });
  await expect(page.getByText('Fan motor has seized.')).toBeVisible();
  await expect(pending.first()).toBeVisible();
  await expect(page.getByRole('status')).toContainText(/Offline · saved.*1 change waiting/);

  await server.pass(10 * 60_000);
  const reconnectedAt = server.clock.now();
  server.faults.clear();
  await expect(pending).toHaveCount(0, { timeout: 40_000 });
  const comments = (await onServer()).events.filter(event => event.type === 'comment');
  expect(comments).toMatchObject([{ text: 'Fan motor has seized.' }]);
  expect(Date.parse(comments[0].at)).toBeGreaterThanOrEqual(reconnectedAt);
});

test('a new order appears on an open Overview, and the app contacts one host only', async ({
  org,
  phone,
  page,
  server,
}) => {
  const hosts = new Set();
  page.on('request', request => hosts.add(new URL(request.url()).host));
  page.on('websocket', socket => hosts.add(new URL(socket.url()).host));
  await phone.signIn(org.admin);
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  await expect(button(page, 'Open: 0')).toBeVisible();

  await org.addOrder();
  await expect(button(page, 'Open: 1')).toBeVisible();

  server.faults.add('offline');
  await expect(page.getByText('Live', { exact: true })).toBeHidden();
  await org.addOrder();
  server.faults.clear();
  await expect(button(page, 'Open: 2')).toBeVisible();

  expect([...hosts]).toEqual([new URL(server.address).host]);
});
