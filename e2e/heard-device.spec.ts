import { MINUTE } from '@domain/durations';
import { test } from './fixtures';

test('a new device is heard, tapped and registered, and shows its value', async ({
  server,
  org,
  phone,
  page,
}) => {
  const { tap, see } = phone;
  await org.addAsset({ name: 'Dairy fridge' });
  const gateway = await org.addGateway();
  const start = Date.now();
  const uplink = (TempC_DS, minutesAgo) =>
    gateway.create('/ingest/ttn', {
      end_device_ids: { dev_eui: '70B3D57ED0061A2B' },
      uplink_message: {
        received_at: new Date(start - minutesAgo * MINUTE),
        decoded_payload: { TempC_DS },
      },
    });

  await phone.signIn(org.admin);
  await phone.openTab('Assets');
  await tap('More actions');
  await tap(/^Heard, not registered/);
  await see('No unknown devices');

  await uplink(3.6, 21);
  await uplink(3.8, 1);
  await server.pass();
  await see('Every 20 min');
  await tap(/^TempC_DS 70B3D57ED0061A2B/);

  await see('Offline after 50 min');
  await tap(/^Asset/);
  await page.getByRole('radio', { name: 'Dairy fridge' }).click();
  await tap('°C');
  await tap('Save');
  await see(/3\.8.°C/);

  await uplink(4.7, 0);
  await see(/4\.7.°C/);
  await tap('Back');
  await see('No unknown devices');
});
