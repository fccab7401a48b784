import { expect, type Locator, type Page } from '@playwright/test';
import type { Session } from '../../dev/stack/api/accounts';
import type { TcpProxy } from '../../dev/stack/tcpProxy';

type Name = string | RegExp;

/** The app in a browser page. Screens below the top one stay in the DOM, so only visible text counts. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly appUrl: string,
    private readonly serverLink: TcpProxy,
  ) {}

  /** Opens the app signed out, or signed in with `session`. */
  async openApp(session?: Session): Promise<void> {
    if (session) {
      await this.page.addInitScript(
        (token) => localStorage.setItem('varde.token', token),
        session.token,
      );
    }
    // A signed-in app receives live events and pushes from the moment that it has registered.
    const registration = session && this.page.waitForResponse('**/me/push-registration');
    await this.page.goto(this.appUrl);
    await registration;
  }

  setAirplaneMode(isEnabled: boolean): void {
    this.serverLink.setOnline(!isEnabled);
  }

  readStorage(key: string): Promise<string | null> {
    return this.page.evaluate((storageKey) => localStorage.getItem(storageKey), key);
  }

  getText(text: Name): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  getButton(name: Name): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  async expectText(text: Name): Promise<void> {
    await expect(this.getText(text)).toBeVisible();
  }

  async pressButton(name: Name): Promise<void> {
    await this.getButton(name).click();
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  async fillField(name: string, text: string): Promise<void> {
    await this.page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}
