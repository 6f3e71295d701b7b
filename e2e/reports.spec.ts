import { text } from 'node:stream/consumers';
import { addCooler } from '../dev/rig/cooler';
import { expect, test } from './fixtures';

test("a manager goes from a figure to its orders, and takes away their CSV and the sensor's log", async ({
  org,
  phone,
  page,
}) => {
  const cooler = await addCooler(org);
  await cooler.staysWarm();
  await org.addOrder({ title: 'Paint the gate' });
  const press = name => page.getByRole('button', { name }).click();
  async function share(name) {
    const [file] = await Promise.all([page.waitForEvent('download'), press(name)]);
    return text(await file.createReadStream());
  }

  await phone.signIn(await org.addMember('manager'));
  await phone.openFromMore('Reports');
  await press('Last 30 days');
  await press(/^First day/);
  await page.locator('input[type=date]').fill(`${new Date().getFullYear() - 1}-03-01`);
  await press('Done');
  await press('Apply');
  await expect(page.getByRole('img', { name: /opened and completed, 1 Mar/ })).toBeVisible();

  await press('Walk-in cooler · Cooler air');
  const csv = await share('Export these orders as CSV');
  expect(csv).toContain('Cooler air too warm');
  expect(csv).not.toContain('Paint the gate');

  await phone.open(`wrenchline://assets/${cooler.asset.id}`);
  await press(/^Cooler air(?! too)/);
  await press('Sensor log');
  expect(await share('Share PDF')).toMatch(/^%PDF/);
});
