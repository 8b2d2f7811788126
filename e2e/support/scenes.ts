import { expect, type Page, type Request } from '@playwright/test';

import { auditAccessibility } from './accessibility';
import { ApiClient } from './ApiClient';
import { test as base } from './fixtures';
import type { Phone } from './Phone';
import { simulateState, type SceneState } from './sceneStates';
import { captureVariants, waitUntilStable } from './screenshots';
import { generateEmail, signInWithCode } from './shoppers';

export { DERIVED_STATES } from './sceneStates';

export interface SceneOptions {
  sceneAction: 'capture' | 'audit';
}

interface SceneContext {
  page: Page;
  phone: Phone;
  /** Calls the API as the scene's account. */
  api: ApiClient;
}

export interface Scene {
  name: string;
  /** The route to open. A function runs before the app starts, so it can also prepare data. */
  path: string | ((context: SceneContext) => Promise<string>);
  /** Default: `seeded`, the first test login, whose data all scenes share. `new` has not done Profile setup. */
  account?: 'seeded' | 'new' | 'none';
  /** The states to show besides `full`. */
  states?: readonly SceneState[];
  /** Steps after the route has loaded, such as opening a sheet. */
  interact?(context: SceneContext): Promise<unknown>;
}

const test = base.extend<SceneOptions>({
  sceneAction: ['capture', { option: true }],
  isSeeded: [true, { scope: 'worker' }],
});

async function signIn(api: ApiClient, phone: Phone, account: Scene['account']): Promise<ApiClient> {
  if (account === 'none') return api;
  const [{ email, password }] = (await api.get('/dev/status')).testLogins;
  const tokens =
    account === 'new'
      ? await signInWithCode(api, generateEmail())
      : await api.post('/auth/password', { email, password });
  await phone.storeSession(tokens);
  return new ApiClient(api.url, tokens.accessToken);
}

function trackPendingRequests(page: Page): Set<Request> {
  const requests = new Set<Request>();
  page.on('request', (request) => requests.add(request));
  page.on('requestfinished', (request) => requests.delete(request));
  page.on('requestfailed', (request) => requests.delete(request));
  return requests;
}

async function showScene(scene: Scene, state: SceneState, context: SceneContext): Promise<void> {
  const { page, phone, api } = context;
  const pendingRequests = trackPendingRequests(page);
  const waitUntilLoaded = async () => {
    await waitUntilStable(page);
    if (state !== 'loading')
      await expect.poll(() => [...pendingRequests].map((request) => request.url())).toEqual([]);
    await waitUntilStable(page);
  };

  await simulateState(page, api.url, state);
  await page.goto(typeof scene.path === 'string' ? scene.path : await scene.path(context));
  await expect(page.locator('#root')).toContainText(/\w/);
  await waitUntilLoaded();
  if (state === 'error')
    await expect(page.getByRole('button', { name: /retry|try again/i }).first()).toBeVisible();
  if (state === 'offline') await phone.enableAirplaneMode();
  if (scene.interact) {
    await scene.interact(context);
    await waitUntilLoaded();
  }
}

/** Declares screens for both the `screenshots` and the `accessibility` project. */
export function defineScenes(scenes: Scene[]): void {
  for (const scene of scenes) {
    for (const state of ['full', ...(scene.states ?? [])] as const) {
      const name = `${scene.name}.${state}`;
      test(name, { tag: `@${state}` }, async ({ api, createPhone, sceneAction }) => {
        const phone = await createPhone();
        const { page } = phone;
        await showScene(scene, state, { page, phone, api: await signIn(api, phone, scene.account) });
        await (sceneAction === 'audit' ? auditAccessibility(page) : captureVariants(page, name));
      });
    }
  }
}
