import type { Page } from '@playwright/test';

import type { ApiClient } from '../support/ApiClient';
import { addMember, createList } from '../support/lists';
import { defineScenes, DERIVED_STATES } from '../support/scenes';
import { createShopper } from '../support/shoppers';

async function getSharedListPath({ api }: { api: ApiClient }): Promise<string> {
  const { items } = await api.get('/lists');
  return `/lists/${items.find((list) => list.members.length > 1).id}`;
}

const pressButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).first().click();
const typeInput = (page: Page, input: string) =>
  page.getByRole('textbox', { name: 'Add an item' }).fill(input);

/** A list of its own, so that the scene leaves the shared data unchanged. */
const createListPath =
  (items: Parameters<typeof createList>[1]) =>
  async ({ api }: { api: ApiClient }) => {
    await api.send('PATCH', '/me', { isSetupComplete: true });
    return createList(api, items);
  };

async function joinOtherList({ api }: { api: ApiClient }): Promise<string> {
  await api.send('PATCH', '/me', { isSetupComplete: true });
  const owner = await createShopper(api);
  const listPath = await createList(owner.api, ['Milk', 'Strawberries']);
  await addMember(owner.api, listPath, api);
  return listPath;
}

defineScenes([
  { name: 'lists', path: '/lists', states: DERIVED_STATES },
  { name: 'lists-new', path: '/lists', interact: ({ page }) => pressButton(page, 'New list') },
  { name: 'list', path: getSharedListPath, states: DERIVED_STATES.filter((state) => state !== 'empty') },
  { name: 'list-missing', path: '/lists/00000000-0000-4000-8000-000000000000' },
  { name: 'list-no-items', account: 'new', path: createListPath([]) },
  { name: 'list-all-ticked', account: 'new', path: createListPath([{ text: 'Milk', ticked: true }]) },
  {
    name: 'list-unsent',
    account: 'new',
    path: createListPath(['Milk', { text: 'Asparagus', sourceType: 'offer', sourceId: crypto.randomUUID() }]),
    async interact({ page, phone }) {
      await phone.enableAirplaneMode();
      for (const input of ['Tomato purée', 'Tofu 400 g']) {
        await typeInput(page, input);
        await page.keyboard.press('Enter');
      }
      await pressButton(page, 'Edit or delete Tomato purée');
      await pressButton(page, 'Delete item');
      await page.getByRole('dialog').waitFor({ state: 'hidden' });
      await typeInput(page, 'tom');
    },
  },
  { name: 'list-suggestions', path: getSharedListPath, interact: ({ page }) => typeInput(page, 'ch') },
  {
    name: 'list-too-long',
    path: getSharedListPath,
    interact: ({ page }) => typeInput(page, 'Oats '.repeat(20)),
  },
  {
    name: 'list-edit-item',
    path: getSharedListPath,
    interact: ({ page }) => pressButton(page, /^Edit or delete/),
  },
  {
    name: 'list-discard-edit',
    path: getSharedListPath,
    async interact({ page }) {
      await pressButton(page, /^Edit or delete/);
      await page.getByLabel('Quantity').fill('12');
      await pressButton(page, 'Close');
      await page.getByRole('button', { name: 'Discard' }).waitFor();
    },
  },
  { name: 'list-menu', path: getSharedListPath, interact: ({ page }) => pressButton(page, /^Options for/) },
  {
    name: 'list-rename',
    path: getSharedListPath,
    async interact({ page }) {
      await pressButton(page, /^Options for/);
      await pressButton(page, 'Rename list');
      await page.getByLabel('List name').fill('');
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'list-leave',
    account: 'new',
    path: joinOtherList,
    async interact({ page }) {
      await pressButton(page, /^Options for/);
      await pressButton(page, 'Leave list');
      await page.getByRole('button', { name: 'Cancel' }).waitFor();
    },
  },
  {
    name: 'list-delete',
    path: getSharedListPath,
    async interact({ page }) {
      await pressButton(page, /^Options for/);
      await pressButton(page, 'Delete list');
      await page.getByRole('button', { name: 'Cancel' }).waitFor();
    },
  },
  {
    name: 'list-share',
    path: getSharedListPath,
    states: ['offline'],
    interact: ({ page }) => pressButton(page, 'Share'),
  },
  {
    name: 'list-members',
    path: async (context) => `${await getSharedListPath(context)}/members`,
    states: ['offline', 'long-text'],
  },
  {
    name: 'list-members-guest',
    account: 'new',
    path: async (context) => `${await joinOtherList(context)}/members`,
  },
  {
    name: 'list-members-remove',
    path: async (context) => `${await getSharedListPath(context)}/members`,
    interact: ({ page }) => pressButton(page, /^Remove/),
  },
  { name: 'list-join', path: '/lists/join', states: ['offline'] },
  {
    name: 'list-join-refused',
    path: '/lists/join?code=K7MQ4XWP',
    interact: ({ page }) => pressButton(page, 'Join list'),
  },
]);
