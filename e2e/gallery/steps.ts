import type { Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';
import type { StandIn } from '../../dev/stand-in/stand-in';
import type { Phone } from '../phone';

export interface Visit {
  server: StandIn;
  phone: Phone;
  page: Page;
}

/** Text taps the first control whose name starts with it, in the sheet or dialog if one is open. */
export type Step = string | RegExp | ((visit: Visit) => unknown);

const tappable = ['button', 'tab', 'link', 'radio', 'checkbox', 'switch'];

async function topLayer(page: Page) {
  const dialogs = page.getByRole('dialog');
  return (await dialogs.count()) > 0 ? dialogs.last() : page;
}

async function control(page: Page, text: string | RegExp, roles = tappable) {
  const name = typeof text === 'string' ? new RegExp(`^${escapeRegExp(text)}`) : text;
  const layer = await topLayer(page);
  return roles
    .map(role => layer.getByRole(role, { name }))
    .reduce((any, next) => any.or(next))
    .first();
}

/** Waits until the app has stopped asking the server, which is long enough for a sheet to move. */
export async function settle({ server, page }: Visit) {
  const asked = () => server.requests.filter(line => !/^GET \/(live|health)/.test(line)).length;
  for (let before = -1; before !== asked();) {
    before = asked();
    await page.waitForTimeout(250);
    await page.evaluate('new Promise(done => requestIdleCallback(done, { timeout: 1000 }))');
  }
}

export async function follow(visit: Visit, steps: Step[]) {
  for (const step of steps) {
    if (typeof step === 'function') await step(visit);
    else await (await control(visit.page, step)).click();
    await settle(visit);
  }
}

export const type =
  (name: string | RegExp, text: string): Step =>
  async ({ page }) =>
    (await control(page, name, ['textbox', 'searchbox'])).fill(text);

export const hold =
  (name: string | RegExp): Step =>
  async ({ page }) =>
    (await control(page, name)).click({ delay: 900 });

/** `file` is a path, or Playwright's `{ name, mimeType, buffer }`. */
export const chooseFile =
  (name: string, file): Step =>
  async ({ page }) => {
    const button = await control(page, name);
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
    await chooser.setFiles(file);
  };

export const see =
  (text: string | RegExp): Step =>
  ({ page }) =>
    page.getByText(text).filter({ visible: true }).first().scrollIntoViewIfNeeded();

export const fault =
  (...spoiler: Parameters<StandIn['faults']['add']>): Step =>
  ({ server }) =>
    server.faults.add(...spoiler);

/** The app checks its connection whenever it comes to the front, and so notices at once. */
export const goOffline: Step = async ({ server, page }) => {
  server.faults.add('offline');
  await page.dispatchEvent('body', 'visibilitychange');
};
