import { MINUTE } from '@domain/durations';
import { withBearer } from '../dev/rig/api-client';
import { expect, test } from './fixtures';
import { button } from './phone';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('Overview leads an Admin from an empty organisation to a first sensor order', async ({
  server,
  org,
  phone,
  page,
}) => {
  const { tap, see } = phone;
  const type = (name, text) => page.getByRole('textbox', { name, exact: true }).fill(text);
  const isChosen = name => expect(button(page, name)).toBeVisible();
  await phone.signIn(org.admin);

  await tap(/Create a team/);
  await type('Name', 'Refrigeration');
  await tap('Create team');
  await see('Add member');
  await tap('Back');

  await tap(/Add a site/);
  await type('Name', 'Quayside Clinic');
  await tap('Save');

  await tap(/Add an asset/);
  await type('Name', 'Vaccine fridge');
  await isChosen(/^Site.*Quayside Clinic/);
  await tap('Save');
  await see('Add sensor');
  await tap('Back');

  await tap(/Add a sensor/);
  await isChosen(/^Asset.*Vaccine fridge/);
  await type('Name', 'Cabinet air');
  await tap('Temperature');
  await tap('°C');
  await type('Device ID', 'fridge-1');
  await tap('Save');
  await see('Waiting for first reading');
  await tap('Back');

  await tap(/Add a workflow rule/);
  await isChosen(/^Sensor.*Cabinet air/);
  await isChosen(/^Team.*Refrigeration/);
  await type('Threshold', '8');
  await tap('Test');
  await see('No reading yet, so it would not trigger');
  await tap('Save');

  await tap(/Send a first reading/);
  await type('Name', 'Pharmacy gateway');
  await tap('Create key');
  await see(/fridge-1/);
  await tap('Copy key');
  await see('Copied');
  const gateway = withBearer(server.url, await page.evaluate(() => navigator.clipboard.readText()));
  await tap('Done');
  for (const minutesAgo of [11, 0]) {
    await gateway.create('/ingest', {
      externalDeviceId: 'fridge-1',
      value: 9.9,
      recordedAt: Date.now() - minutesAgo * MINUTE,
    });
  }

  await see('Invite your people');
  await tap('Open: 1');
  await tap(/^Cabinet air reads 9.9 °C/);
  await expect(page.getByRole('heading', { name: 'Cabinet air reads 9.9 °C' })).toBeVisible();
});
