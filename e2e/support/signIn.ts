import { expect, type Page } from '@playwright/test';

import type { ApiClient } from './ApiClient';
import { getSignInCode } from './shoppers';

/** Requests a code for `email`, which is already typed, and enters it. */
export async function enterEmailedCode(page: Page, api: ApiClient, email: string): Promise<void> {
  await page.getByRole('button', { name: 'E-mail me a code' }).click();
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  await page.getByLabel('6-digit code').fill(await getSignInCode(api, email));
}

/** Signs in from the Welcome screen with an e-mailed code. */
export async function signInOnScreen(page: Page, api: ApiClient, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await enterEmailedCode(page, api, email);
}
