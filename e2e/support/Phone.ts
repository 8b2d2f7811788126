import type { BrowserContext, Page, Route } from '@playwright/test';

import type { TokenPair } from '@/services/api/types';

import { APP_URL } from './settings';

const APP_URL_PATTERN = `${APP_URL}/**`;

/** The app is installed on a phone, so its own files load without a network. */
async function serveFromNode(route: Route): Promise<void> {
  await route.fulfill({ response: await route.fetch() });
}

/** One installation of the app: a browser context with its own storage and network. */
export class Phone {
  /** Console warnings, console errors and uncaught exceptions. */
  readonly problems: string[] = [];

  private constructor(
    readonly page: Page,
    private readonly apiUrl: string,
  ) {}

  static async create(context: BrowserContext, apiUrl: string): Promise<Phone> {
    const phone = new Phone(await context.newPage(), apiUrl);
    phone.recordProblems();
    await context.addInitScript(
      (url) => Object.assign(window, { apiUrlOverride: url, isDeveloperPanelHidden: true }),
      apiUrl,
    );
    return phone;
  }

  /** Stores a session as a sign-in would. Call it before the first `page.goto`. */
  async storeSession(tokens: TokenPair): Promise<void> {
    const writeQueue = { version: 1, state: { ownerId: tokens.userId, writes: [], rejectedWrites: [] } };
    const localStorage = [
      { name: 'secure.damson.tokens', value: JSON.stringify(tokens) },
      { name: 'writeQueue', value: JSON.stringify(writeQueue) },
    ];
    await this.page.context().setStorageState({ cookies: [], origins: [{ origin: APP_URL, localStorage }] });
  }

  /** Chromium stops requests and socket traffic, and Socket.IO disconnects on the `offline` event. */
  async enableAirplaneMode(): Promise<void> {
    await this.page.context().route(APP_URL_PATTERN, serveFromNode);
    await this.page.context().setOffline(true);
  }

  async disableAirplaneMode(): Promise<void> {
    await this.page.context().setOffline(false);
    // `unroute` would not wait for a file that is still being served.
    await this.page.context().unrouteAll({ behavior: 'wait' });
  }

  private recordProblems(): void {
    const apiHost = new URL(this.apiUrl).host;
    this.page.on('pageerror', (error) => this.problems.push(error.stack ?? error.message));
    this.page.on('console', (message) => {
      if (!['warning', 'error'].includes(message.type())) return;
      // Chromium itself logs each refused or failed API request, which the app handles.
      const isNetworkLog =
        message.args().length === 0 && (message.location().url + message.text()).includes(apiHost);
      if (!isNetworkLog) this.problems.push(message.text());
    });
  }
}
