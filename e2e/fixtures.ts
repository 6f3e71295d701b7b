import { test as base, expect } from '@playwright/test';
import type { Scene } from '../dev/rig/scene';
import { previewPages } from '../dev/stand-in/preview';
import type { StandIn } from '../dev/stand-in/stand-in';
import { Phone } from './phone';

interface Fixtures {
  needsChromium: undefined;
  server: StandIn;
  org: Scene;
  /** Drives the test's own `page`. */
  phone: Phone;
  /** Another person's phone, which shares nothing with the first. */
  secondPhone: Phone;
}

const built = () => import('../dev/stand-in/dist/index.js');

/** An uncaught error in the app fails the test, whatever the screen shows. */
async function usePhone(page, server, use) {
  const errors = [];
  page.on('pageerror', error => errors.push(error));
  await use(new Phone(page, server));
  expect(errors).toEqual([]);
}

/** Each test gets its own server, with an empty database. */
export const test = base.extend<Fixtures>({
  needsChromium: [
    async ({}, use, testInfo) => {
      testInfo.skip(!process.env.CHROMIUM_PATH);
      await use(undefined);
    },
    { auto: true },
  ],
  server: async ({}, use) => {
    const server = await (await built()).startStandIn();
    server.pages = previewPages();
    await use(server);
    await server.stop();
  },
  org: async ({ server }, use) => use(await (await built()).Scene.create(server)),
  phone: ({ page, server }, use) => usePhone(page, server, use),
  secondPhone: async ({ browser, server }, use) => {
    const page = await browser.newPage();
    await usePhone(page, server, use);
    await page.close();
  },
});

export { expect };
