import type { Page } from '@playwright/test';

import type { ApiClient } from '../support/ApiClient';
import { defineScenes, DERIVED_STATES } from '../support/scenes';

async function getRecipePath({ api }: { api: ApiClient }): Promise<string> {
  const { items } = await api.get('/recipes');
  return `/recipes/${items.find(({ title }) => title === 'Tomato spaghetti').id}`;
}

const openChecklist = (page: Page) => page.getByRole('button', { name: 'Add ingredients to list' }).click();

defineScenes([
  { name: 'recipes', path: '/recipes', states: DERIVED_STATES },
  {
    name: 'recipes-no-results',
    path: '/recipes',
    interact: ({ page }) => page.getByRole('searchbox').fill('xyz'),
  },
  {
    name: 'recipes-favourites',
    path: '/recipes',
    interact: ({ page }) => page.getByRole('button', { name: 'Show favourites only' }).click(),
  },
  {
    name: 'recipes-no-favourites',
    account: 'new',
    async path({ api }) {
      await api.send('PATCH', '/me', { isSetupComplete: true });
      return '/recipes';
    },
    interact: ({ page }) => page.getByRole('button', { name: 'Show favourites only' }).click(),
  },
  { name: 'recipe', path: getRecipePath, states: DERIVED_STATES },
  {
    name: 'recipe-steps',
    path: getRecipePath,
    interact: ({ page }) =>
      page.getByRole('heading', { name: 'Steps' }).evaluate((heading) => heading.scrollIntoView()),
  },
  { name: 'recipe-checklist', path: getRecipePath, interact: ({ page }) => openChecklist(page) },
  {
    name: 'recipe-list-picker',
    path: getRecipePath,
    async interact({ page }) {
      await openChecklist(page);
      await page.getByRole('button', { name: 'Change list' }).click();
      await page.getByRole('radiogroup').waitFor();
    },
  },
]);
