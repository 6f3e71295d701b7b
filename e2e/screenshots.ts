import { chromium } from '@playwright/test';
import { runDemo } from '../dev/demo/run-demo';
import { findProgram } from '../dev/rig/find-program';
import { Phone } from './phone';

const executablePath = process.env.CHROMIUM_PATH ?? findProgram('chromium', 'chromium');

/** Takes the README's pictures from the demo. */
await runDemo({ port: 0, untilTheCoolerFires: 0 }, async server => {
  const browser = await chromium.launch({ executablePath });
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1.5,
    locale: 'en-GB',
  });
  const phone = new Phone(page, server);
  const button = name => page.getByRole('button', { name }).first();

  async function capture(name, shown) {
    await shown.waitFor();
    await page.waitForLoadState('networkidle');
    await page.screenshot({ path: `docs/screens/${name}.png`, animations: 'disabled' });
  }

  try {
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
  } finally {
    await browser.close();
  }
});
