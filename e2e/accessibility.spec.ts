import { playHistory } from '../dev/demo/history';
import { accessibilityFaults } from './accessibility';
import { expect, test } from './fixtures';

test.use({ viewport: { width: 320, height: 900 } });

test('the main screens fit a narrow phone, and can be read and tapped', async ({
  server,
  phone,
  page,
}) => {
  async function check(shown) {
    await phone.see(shown);
    await expect.poll(() => accessibilityFaults(page), `With “${shown}”`).toEqual([]);
  }

  await playHistory(server, Date.now());
  await phone.signIn({ email: 'helen@alderquay.example' });
  await check('Sensor alerts');

  await phone.openTab('Orders');
  await check('Test boiler relief valve');
  await phone.tap(/^Test boiler relief valve/);
  await check('Timeline');
  await phone.tap('Back');
  await phone.tap('New work order');
  await check('The job');
  await phone.tap('Close');

  await phone.openTab('Assets');
  await check('Exhaust air');
  await phone.tap(/^Dryer extract fan/);
  await check('Highest');
  await phone.tap('Back');

  await phone.openTab('Teams');
  await check('Lighting, panels and standby power');

  for (const [screen, shown] of [
    ['Reports', 'Backlog by age'],
    ['Workflows', 'Last fired'],
    ['Members', 'Bea Navarro'],
    ['Notifications', 'Work completed'],
    ['Settings', 'Push notifications'],
  ]) {
    await phone.openFromMore(screen);
    await check(shown);
  }
});
