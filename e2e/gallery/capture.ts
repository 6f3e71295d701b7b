import { expect } from '@playwright/test';
import { accessibilityFaults } from '../accessibility';
import { routeOf, type Row, type State } from './states';
import { follow, settle, type Visit } from './steps';

const MOST_SCREENFULS = 4;

/** Runs in the page. Tells whether there was more to see. */
function scrollOn() {
  const body = [...document.querySelectorAll('div')].findLast(
    element =>
      element.scrollHeight - element.scrollTop - element.clientHeight > 40 &&
      getComputedStyle(element).overflowY === 'auto' &&
      !element.closest('[aria-hidden="true"]'),
  );
  if (body) body.scrollTop += body.clientHeight - 40;
  return Boolean(body);
}

/** Runs in the page. The sign-in stays. */
function forgetCopiesAndQueue() {
  for (const key of Object.keys(localStorage)) {
    if (/^(cache|queue):/.test(key)) localStorage.removeItem(key);
  }
}

export async function putAway({ server, page }: Visit) {
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.goto('about:blank');
  server.faults.clear();
  // A page of the same origin reaches the app's storage while the app is not there to rewrite it.
  await page.goto(`${server.address}/preview/mark.svg`);
  await page.evaluate(forgetCopiesAndQueue);
}

interface Options {
  /** Without its extension. */
  file: string;
  /** Looks for accessibility faults, and returns them. */
  check?: boolean;
}

/** Starts the app afresh, brings it to the state, and saves what it shows. */
export async function capture(visit: Visit, row: Row, state: State, { file, check }: Options) {
  const { page, phone } = visit;
  const { first = [], before = [], after = [], scrolls } = state;
  const path = [() => phone.open(), ...row.path];
  try {
    await follow(visit, [...first, ...path.toSpliced(row.loadsAhead ? 0 : -1, 0, ...before)]);
    // React Navigation names the document after the route.
    await expect(page).toHaveTitle(routeOf(row));
    await follow(visit, after);
    if (before.length === 0)
      await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await page.mouse.move(0, 0);
    await page.screenshot({ path: `${file}.png` });

    for (let part = 2; scrolls && part <= MOST_SCREENFULS; part++) {
      if (!(await page.evaluate(scrollOn))) break;
      await settle(visit);
      await page.screenshot({ path: `${file}_${part}.png` });
    }
    return check ? await accessibilityFaults(page) : [];
  } catch (error) {
    await page.screenshot({ path: `${file}_failed.png` });
    throw error;
  } finally {
    await putAway(visit);
  }
}
