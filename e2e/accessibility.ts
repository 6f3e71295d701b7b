import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** The checks of axe that mean the same on a phone as in a browser. */
const axeRules = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-roles',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
  'role-img-alt',
];

/** Runs in the page, so it can use nothing from this file. */
function layoutFaults() {
  const target = 44;
  const faults = [];
  const sideScrollers = [...document.querySelectorAll('div')].filter(
    element => getComputedStyle(element).overflowX === 'auto',
  );

  for (const element of document.querySelectorAll('[dir], [tabindex="0"], input, textarea')) {
    const { left, right, width, height } = element.getBoundingClientRect();
    if (!width || element.closest('[aria-hidden="true"]')) continue;
    const name = (element.ariaLabel ?? element.textContent).slice(0, 60);
    const scrollsSideways = sideScrollers.some(scroller => scroller.contains(element));
    if ((left < -1 || right > innerWidth + 1) && !scrollsSideways) {
      faults.push(`off the screen: ${name}`);
    }
    if (element.tabIndex !== 0) continue;
    if (!element.matches('[role], input, textarea')) faults.push(`no role: ${name}`);
    if (Math.round(Math.min(width, height)) < target) {
      faults.push(`${Math.round(width)}×${Math.round(height)} target: ${name}`);
    }
  }
  return faults;
}

/** axe can't judge text over a drawing, so each gradient gives way to its first and least contrasting tone. */
function flattenGradients() {
  for (const svg of document.querySelectorAll('svg[preserveAspectRatio="none"]')) {
    const layer = svg.parentElement;
    layer.parentElement.style.backgroundColor = svg
      .querySelector('stop')
      .getAttribute('stop-color');
    layer.style.display = 'none';
  }
}

/** What is cut off, too small to tap, unnamed or too faint on the screen that is showing. */
export async function accessibilityFaults(page: Page): Promise<string[]> {
  await page.evaluate(flattenGradients);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude('[aria-hidden="true"]')
    .withRules(axeRules)
    .analyze();
  return [
    ...(await page.evaluate(layoutFaults)),
    ...violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
  ];
}
