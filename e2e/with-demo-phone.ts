import { chromium } from '@playwright/test';
import { runDemo } from '../dev/demo/run-demo';
import { findProgram } from '../dev/rig/find-program';
import { Phone } from './phone';

/** For scripts: a phone on the demo, just after the cooler has opened its order. */
export function withDemoPhone(visit) {
  const executablePath = process.env.CHROMIUM_PATH ?? findProgram('chromium', 'chromium');
  return runDemo({ port: 0, untilTheCoolerFires: 0 }, async server => {
    const browser = await chromium.launch({ executablePath });

    async function newPhone(options = {}) {
      const page = await browser.newPage({
        viewport: { width: 390, height: 844 },
        deviceScaleFactor: 1.5,
        locale: 'en-GB',
        ...options,
      });
      return new Phone(page, server);
    }

    const phone = await newPhone();
    await visit({ server, page: phone.page, phone, newPhone }).finally(() => browser.close());
  });
}
