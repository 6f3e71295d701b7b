import { playHistory } from '../dev/demo/history';
import { accessibilityFaults } from './accessibility';
import { expect, test } from './fixtures';
import { button } from './phone';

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

test('on a short phone, a sheet shows its buttons and a failure covers no field', async ({
  server,
  org,
  phone,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await phone.signIn(org.admin);
  await phone.openFromMore('Checklists');
  await phone.tap('New checklist');
  await phone.tap('Add step');
  await page.getByRole('radio', { name: 'Number' }).click();
  await page.getByRole('textbox', { name: 'What to do or check' }).fill('Coil temperature');
  await expect(button(page, 'Done')).toBeInViewport({ ratio: 1 });
  await phone.tap('Done');

  const name = page.getByRole('textbox', { name: 'Name' });
  await name.fill('Cooler inspection');
  server.faults.add('fail', { on: /^POST \/checklists/ });
  await phone.tap('Save');
  const toast = page.getByRole('alert').filter({ hasText: 'Not saved' });
  await expect(async () => {
    const [above, below] = await Promise.all([toast.boundingBox(), name.boundingBox()]);
    expect(below.y).toBeGreaterThan(above.y + above.height);
  }).toPass();
});
