import type { Locator, Page } from '@playwright/test';

/** Screens under the current one stay mounted, and unlike `getByRole`, `getByText` matches them too. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}
