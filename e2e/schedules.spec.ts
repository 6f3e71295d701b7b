import { readFile } from 'node:fs/promises';
import { DAY } from '../domain/src/durations';
import { expect, test } from './fixtures';

test('a Manager plans weekly work and prints its label, and a technician gets the order', async ({
  server,
  org,
  phone,
  page,
  secondPhone,
}) => {
  const team = await org.addTeam({ name: 'Refrigeration' });
  const asset = await org.addAsset({ name: 'Ice machine', teamId: team.id });
  const tomas = await org.addMember('technician', { name: 'Tomas Rivera', teamIds: [team.id] });
  const button = name => page.getByRole('button', { name });
  await phone.signIn(await org.addMember('manager'));

  await phone.openFromMore('Schedules');
  await button('New schedule').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Sanitise the bin');
  await button('Asset: No asset').click();
  await page.getByRole('radio', { name: 'Ice machine' }).click();
  await button('Period').click();
  await page.getByRole('radio', { name: 'Week' }).click();
  await button('First due').click();
  await page
    .locator('[type=datetime-local]')
    .fill(new Date(Date.now() + 4 * DAY).toISOString().slice(0, 16));
  await button('Done').click();
  await expect(page.getByText('Next due')).toBeVisible();
  await button('Save').click();
  await expect(page.getByText('Nothing has fallen due yet.')).toBeVisible();

  await button('Back').click();
  await page.getByRole('radio', { name: 'Agenda' }).click();
  await expect(button('Sanitise the bin').nth(2)).toBeVisible();
  await server.pass(2 * DAY);
  await expect(button(/Sanitise the bin #1 .* Open/)).toBeVisible();

  await phone.openTab('Assets');
  await button('More actions').click();
  await button('Print labels').click();
  const download = page.waitForEvent('download');
  await button('Share PDF').click();
  expect(await readFile(await (await download).path(), 'latin1')).toMatch(/^%PDF/);

  await secondPhone.open(`wrenchline://assets/${asset.id}?org=${org.id}&server=quay.example`);
  await secondPhone.signIn(tomas);
  await secondPhone.page.getByRole('button', { name: /Sanitise the bin.*Tomas Rivera/ }).click();
  await expect(secondPhone.page.getByText('Opened by a schedule')).toBeVisible();
});
