import type { Page, Route } from '@playwright/test';

export const DERIVED_STATES = ['loading', 'empty', 'error', 'offline', 'long-text'] as const;

export type SceneState = 'full' | (typeof DERIVED_STATES)[number];

/** Rewrites one field of an API response, like the reviver of `JSON.parse`. */
export type FieldRewriter = (key: string, value: unknown) => unknown;

const LONG_TITLE =
  'Organic stone-ground wholemeal Sonnenblumenkernvollkornbrot with pumpkin seeds, linseed and roasted hazelnuts, freshly baked every morning, family pack of two';

/** Each value is as long as the API allows, or as long as retailers' real product titles get. */
const LONG_VALUES: Record<string, string> = {
  title: LONG_TITLE,
  text: LONG_TITLE.slice(0, 80),
  name: 'Grandmother’s Geburtstagsfeier in August',
  firstName: 'Maximiliane-Alexandrina Wilhelmine Marie',
  storeName: 'Damson Mönchengladbach-Rheindahlen Hauptbahnhof',
  category: 'Delicatessen and international specialities',
  quantity: '12 large packs of 500 g, or the next size',
};
const LARGE_VALUES: Record<string, number> = { balance: 128_450, totalCents: 1_234_567 };
const EMPTY_VALUES: Record<string, unknown> = {
  items: [],
  nextCursor: null,
  balance: 0,
  totalCents: 0,
  unreadCount: 0,
};

const FIELD_REWRITERS: Partial<Record<SceneState, FieldRewriter>> = {
  empty: (key, value) => (key in EMPTY_VALUES ? EMPTY_VALUES[key] : value),
  'long-text': (key, value) => {
    if (typeof value === 'string') return LONG_VALUES[key] ?? value;
    return typeof value === 'number' ? (LARGE_VALUES[key] ?? value) : value;
  },
};

export async function rewriteResponse(route: Route, rewriteField: FieldRewriter): Promise<void> {
  const response = await route.fetch();
  await route.fulfill({ response, json: JSON.parse(await response.text(), rewriteField) });
}

/** Puts the screen into `state` by altering the responses to its GET requests. */
export async function simulateState(page: Page, apiUrl: string, state: SceneState): Promise<void> {
  if (state === 'full' || state === 'offline') return;

  // The profile and the store names frame every screen, so only their text changes.
  const unalteredPaths =
    state === 'long-text' ? /^\/(health|media|dev)\b/ : /^\/(health|media|dev|stores|me$)/;
  await page.route(
    (url) => url.origin === apiUrl && !unalteredPaths.test(url.pathname),
    async (route) => {
      if (route.request().method() !== 'GET') return route.fallback();
      // A route that is never handled stays pending.
      if (state === 'loading') return;
      if (state === 'error')
        return route.fulfill({ status: 500, json: { code: 'internal_error', message: 'internal error' } });
      return rewriteResponse(route, FIELD_REWRITERS[state]);
    },
  );
}
