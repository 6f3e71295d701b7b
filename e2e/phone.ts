import { expect, type Locator, type Page } from '@playwright/test';
import type { StandIn } from '../dev/stand-in/stand-in';

export const button = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

/** The steps that every journey through the app shares. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly server: StandIn,
  ) {}

  /** Starts the app, or hands a `wrenchline://` link to the one that is running. */
  async open(link?: string) {
    await this.page.goto(`${this.server.address}/preview/${link ? `#${link}` : ''}`);
  }

  /** Goes through the sign-in screens, with the code that the server mails. */
  async signIn({ email }: { email: string }) {
    const { page, server } = this;
    if (page.url() === 'about:blank') await this.open();
    const earlierCode = server.codeSentTo(email);
    await page.getByRole('textbox', { name: /server address/i }).fill(server.address);
    await page.getByRole('textbox', { name: /e-?mail/i }).fill(email);
    await page.keyboard.press('Enter');
    await expect.poll(() => server.codeSentTo(email)).not.toBe(earlierCode);
    const code = page.getByRole('textbox', { name: /code/i });
    await code.fill(server.codeSentTo(email) ?? '');
    await expect(code).toBeHidden();
  }

  /** Waits until the order can be opened with no signal. */
  async hasSaved(orderId: string) {
    await expect
      .poll(() => this.page.evaluate('Object.keys(localStorage).join()'))
      .toContain(`/work-orders/${orderId}`);
  }

  tap = (name: string | RegExp) => button(this.page, name).last().click();

  see = (text: string | RegExp) =>
    expect(this.page.getByText(text).filter({ visible: true }).first()).toBeVisible();

  async openTab(name: string) {
    await this.page.getByRole('tab', { name }).click();
  }

  async openFromMore(name: string) {
    await this.openTab('More');
    const sheet = this.page.getByRole('dialog', { name: 'More' });
    await sheet.getByRole('button', { name }).click();
    await expect(sheet).toBeHidden();
  }
}
