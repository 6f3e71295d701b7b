// Takes the README's pictures.
import { withDemoPhone } from './with-demo-phone';

await withDemoPhone(async ({ page, phone }) => {
  const button = name => page.getByRole('button', { name }).first();

  async function capture(name, shown) {
    await shown.waitFor();
    await page.waitForLoadState('networkidle');
    await page.screenshot({ path: `docs/screens/${name}.png`, animations: 'disabled' });
  }

  await phone.signIn({ email: 'nora@alderquay.example' });
  await capture('overview', button(/Walk-in cooler/));
  await phone.openTab('Orders');
  await capture('orders', button(/Cooler air/));
  await button(/Cooler air/).click();
  await capture('order', page.getByRole('img', { name: 'Chart of Cooler air' }));
  await page
    .getByRole('link', { name: /Walk-in cooler/ })
    .or(button(/Walk-in cooler/))
    .click();
  await capture('asset', page.getByText('Highest').first());
});
