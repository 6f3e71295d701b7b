import { chromium } from '@playwright/test';
import { runDemo } from '../dev/demo/run-demo';
import { findProgram } from '../dev/rig/find-program';
import { Phone } from './phone';

/** For scripts: a phone on the demo, just after the cooler has opened its order. */
export function withDemoPhone(visit) {
  const executablePath = process.env.CHROMIUM_PATH ?? findProgram('chromium', 'chromium');
  return runDemo({ port: 0, untilTheCoolerFires: 0 }, async server => {
    const browser = await chromium.launch({ executablePath });
    const page = await browser.newPage({
      viewport: { width: 390, height: 844 },
      deviceScaleFactor: 1.5,
      locale: 'en-GB',
    });
    await visit({ server, page, phone: new Phone(page, server) }).finally(() => browser.close());
  });
}
