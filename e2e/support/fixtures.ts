import { test as base, expect, type BrowserContext } from '@playwright/test';

import type { ProfileChanges } from '@/services/api/types';

import { ApiClient } from './ApiClient';
import { startApiServer, type ApiServer } from './apiServer';
import { Phone } from './Phone';
import { FIRST_API_PORT } from './settings';
import { createShopper, signInWithCode, type Shopper } from './shoppers';
import { Staff } from './Staff';

interface BasketLine {
  productRef: string;
  title?: string;
  quantity: number;
  amountCents: number;
}

interface TestFixtures {
  /** Calls the API without a credential. */
  api: ApiClient;
  staff: Staff;
  /** A new account named Mara, with Profile setup completed. */
  shopper: Shopper;
  createShopper(profile?: ProfileChanges): Promise<Shopper>;
  /** The phone of `shopper`, signed in. `page` is its screen, and is blank until `page.goto`. */
  phone: Phone;
  /** Another phone: signed in as the given shopper, or a fresh installation. */
  createPhone(shopper?: Shopper): Promise<Phone>;
  /** Reports a basket through the stub till, and returns the till's response. */
  reportBasket(shopper: Shopper, lines: BasketLine[], tillTxnId?: string): Promise<Record<string, unknown>>;
  /** Ends every session of the shopper, that of `shopper.api` included. */
  expireSessions(shopper: Shopper): Promise<void>;
}

interface WorkerFixtures {
  /** Without the seed, every test starts with one store and no other content. */
  isSeeded: boolean;
  apiServer: ApiServer;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  isSeeded: [false, { scope: 'worker', option: true }],
  apiServer: [
    async ({ isSeeded }, use, { parallelIndex }) => {
      const server = await startApiServer(FIRST_API_PORT + parallelIndex, isSeeded);
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  api: ({ apiServer }, use) => use(new ApiClient(apiServer.url)),
  staff: [
    async ({ apiServer, isSeeded }, use) => {
      const staff = new Staff(apiServer.database);
      if (!isSeeded) await staff.resetContent();
      await use(staff);
    },
    { auto: true },
  ],
  createShopper: ({ api }, use) => use((profile) => createShopper(api, profile)),
  shopper: async ({ createShopper }, use) => use(await createShopper()),
  createPhone: async ({ browser, api }, use) => {
    const contexts: BrowserContext[] = [];
    const phones: Phone[] = [];
    await use(async (shopper) => {
      const context = await browser.newContext();
      contexts.push(context);
      const phone = await Phone.create(context, api.url);
      phones.push(phone);
      if (shopper) await phone.storeSession(await signInWithCode(api, shopper.email));
      return phone;
    });
    const problems = phones.flatMap((phone) => phone.problems);
    for (const { page } of phones) await page.unrouteAll({ behavior: 'ignoreErrors' });
    for (const context of contexts) await context.close();
    expect(problems, 'console warnings and errors').toEqual([]);
  },
  phone: async ({ createPhone, shopper }, use) => use(await createPhone(shopper)),
  page: ({ phone }, use) => use(phone.page),
  reportBasket: ({ api }, use) =>
    use(({ qrPayload }, lines, tillTxnId) => api.post('/dev/checkout', { qrPayload, lines, tillTxnId })),
  expireSessions: ({ apiServer }, use) =>
    use(async ({ id }) => {
      await apiServer.database.query(
        "UPDATE sessions SET expires_at = now() - interval '1 day' WHERE user_id = $1",
        [id],
      );
    }),
});

export { expect };
