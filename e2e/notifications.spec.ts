import { range } from 'es-toolkit';
import { test as base, expect } from './fixtures';
import { button } from './phone';

/** Tomas is on the Notifications tab, with five unread assignments. */
const test = base.extend({
  tomas: async ({ org, phone }, use) => {
    const { id: teamId } = await org.addTeam();
    const tomas = await org.addMember('technician', { teamIds: [teamId] });
    await Promise.all(range(5).map(() => org.addOrder({ teamId, assigneeId: tomas.id })));
    await phone.signIn(tomas);
    await phone.openTab('Notifications, 5 unread');
    await use(tomas);
  },
});

const LONG_PRESS = { delay: 900 };
const row = (page, number) => page.getByLabel(`#${number} is now yours`);
const onServer = person => expect.poll(async () => (await person.get('/notifications')).body);

async function swipe(page, number, distance) {
  await row(page, number).hover();
  const { x, y, width, height } = await row(page, number).boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

test('marking three selected notifications read lowers the badge by three', async ({
  tomas,
  page,
  phone,
}) => {
  await row(page, 5).click(LONG_PRESS);
  await row(page, 4).click();
  await row(page, 2).click();
  await expect(page.getByRole('heading', { name: '3 selected' })).toBeVisible();
  await button(page, 'Mark read').click();

  await expect(page.getByRole('tab', { name: 'Notifications, 2 unread' })).toBeVisible();
  await expect(page.getByLabel(/^Unread · #/)).toHaveText([/^#3/, /^#1/]);
  await phone.openTab('Overview');
  await expect(button(page, 'Notifications, 2 unread')).toBeVisible();
  await onServer(tomas).toMatchObject({ total: 5, unread: 2 });
});

test('two deleted notifications are gone after the undo toast and a restart', async ({
  tomas,
  page,
  phone,
}) => {
  await row(page, 5).click(LONG_PRESS);
  await row(page, 3).click();
  await button(page, 'Delete').click();
  const toast = page.getByText('2 notifications deleted');
  await expect(toast).toBeVisible();
  await toast.waitFor({ state: 'hidden' });
  await onServer(tomas).toMatchObject({ total: 3 });

  await page.reload();
  await phone.openTab('Notifications');
  await expect(page.getByLabel('is now yours')).toHaveText([/^#4/, /^#2/, /^#1/]);
});

test('a swipe to the right marks read, and one to the left deletes', async ({ tomas, page }) => {
  await swipe(page, 4, 160);
  await onServer(tomas).toMatchObject({ unread: 4 });
  await swipe(page, 2, -160);
  await expect(row(page, 2)).toBeHidden();
  await page.getByText('Undo').click();
  await expect(row(page, 2)).toHaveAccessibleName(/^Unread/);
});
