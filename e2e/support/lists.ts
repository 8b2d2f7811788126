import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { ListItemEdit } from '@/services/api/types';

import type { ApiClient } from './ApiClient';

/** Creates a list through the API and returns its path, which is the same in the API and in the app. */
export async function createList(
  api: ApiClient,
  items: (string | Partial<ListItemEdit>)[] = [],
  name = 'Weekly',
): Promise<string> {
  const { id } = await api.post('/lists', { id: randomUUID(), name });
  for (const item of items) {
    await api.send('PUT', `/lists/${id}/items/${randomUUID()}`, {
      quantity: null,
      ticked: false,
      deleted: false,
      sourceType: 'manual',
      sourceId: null,
      updatedAt: new Date().toISOString(),
      ...(typeof item === 'string' ? { text: item } : item),
    });
  }
  return `/lists/${id}`;
}

export async function addMember(ownerApi: ApiClient, listPath: string, memberApi: ApiClient): Promise<void> {
  const { code } = await ownerApi.post(`${listPath}/invites`);
  await memberApi.post('/lists/join', { code });
}

/** The row whose label starts with `label`. */
export function getItem(page: Page, label: string) {
  return page.getByRole('checkbox', { name: new RegExp(`^${label}(,|$)`) });
}

export async function typeItems(page: Page, ...inputs: string[]): Promise<void> {
  for (const input of inputs) {
    await page.getByRole('textbox', { name: 'Add an item' }).fill(input);
    await page.keyboard.press('Enter');
  }
}
