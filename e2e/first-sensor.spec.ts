import { MINUTE } from '@domain/durations';
import { withBearer } from '../dev/rig/api-client';
import { expect, test } from './fixtures';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('an Admin goes from an empty organisation to a first sensor order', async ({
  server,
  org,
  phone,
  page,
}) => {
  const { tap, see } = phone;
  const type = (name, text) => page.getByRole('textbox', { name, exact: true }).fill(text);
  await org.addTeam({ name: 'Refrigeration' });
  await phone.signIn(org.admin);

  await phone.openTab('Assets');
  await tap('Add site');
  await type('Name', 'Quayside Clinic');
  await tap('Save');
  await see('0 assets');

  await tap('Add a site, asset or sensor');
  await tap(/^Add asset/);
  await type('Name', 'Vaccine fridge');
  await expect(page.getByRole('button', { name: /^Site.*Quayside Clinic/ })).toBeVisible();
  await tap('Save');

  await tap('Add sensor');
  await type('Name', 'Cabinet air');
  await tap('Temperature');
  await tap('°C');
  await type('Device ID', 'fridge-1');
  await tap('Save');
  await see('Waiting for first reading');

  await tap('Get a key and a test command');
  await type('Name', 'Pharmacy gateway');
  await tap('Create key');
  await tap('Copy key');
  await see('Copied');
  const gateway = withBearer(server.url, await page.evaluate(() => navigator.clipboard.readText()));
  const send = (value, minutesAgo) =>
    gateway.create('/ingest', {
      externalDeviceId: 'fridge-1',
      value,
      recordedAt: Date.now() - minutesAgo * MINUTE,
    });
  await tap('Done');
  await send(9.4, 12);
  await see('9.4');

  await tap('New rule');
  await type('Threshold', '8');
  await see('In the last 30 days: no alerts');
  await tap('Test');
  await see(/Latest reading, 9.4.°C, would trigger/);
  await see('Held back: 0 of 10 minutes');
  await tap(/^Team/);
  await page.getByRole('radio', { name: 'Refrigeration' }).click();
  await tap('Save');
  await see('For 10 min');

  await send(9.6, 11);
  await send(9.9, 0);
  await tap('Back');
  await tap(/^Cabinet air reads 9.9 °C/);
  await expect(page.getByRole('heading', { name: 'Cabinet air reads 9.9 °C' })).toBeVisible();
});
