import { buildList, buildOffer, buildRecipe } from '@dev/api/builders';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { pressButton } from '@/__tests__/support/actions';
import { api } from '@/__tests__/support/api';
import { buildItems, buildNumberedItems, getServerItems } from '@/__tests__/support/lists';
import { renderWithServices } from '@/__tests__/support/render';
import { RecipeScreen } from '@/components/recipes/RecipeScreen';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

async function renderRecipe(recipe = buildRecipe()) {
  api.data.recipes = [recipe];
  await renderWithServices(<RecipeScreen recipeId={recipe.id} />);
  await screen.findByText('Ingredients');
}

async function openChecklist(items = []) {
  api.data.lists = [buildList({ items })];
  await renderRecipe();
  await pressButton('Add ingredients to list');
  await screen.findByText('Weekly');
}

test('scales from the published amount, down and back', async () => {
  await renderRecipe(
    buildRecipe({ servings: 24, ingredients: [{ name: 'flour', amount: 2400, unit: 'g' }] }),
  );

  await pressButton('Fewer servings');
  expect(screen.getByText('2,300 g')).toBeOnTheScreen();
  await pressButton('More servings');
  expect(screen.getByText('2,400 g')).toBeOnTheScreen();
});

test('stops at 1 serving', async () => {
  await renderRecipe(buildRecipe({ servings: 1 }));

  expect(screen.getByRole('button', { name: 'Fewer servings' })).toBeDisabled();
});

test('keeps the screen awake', async () => {
  jest.mocked(useKeepAwake).mockClear();

  await renderRecipe();

  expect(useKeepAwake).toHaveBeenCalled();
});

test('tags an ingredient that is on offer', async () => {
  api.data.offers = [buildOffer({ keywords: ['pasta'] })];
  await renderRecipe();

  expect(await screen.findByText('On offer')).toBeOnTheScreen();
});

test('says when the recipe does not exist', async () => {
  await renderWithServices(<RecipeScreen recipeId="unknown" />);

  expect(await screen.findByText('This recipe isn’t available')).toBeOnTheScreen();
});

describe('adding ingredients', () => {
  test('leaves out an unchecked ingredient', async () => {
    await openChecklist();

    await userEvent.press(screen.getByRole('checkbox', { name: /Basil/ }));
    await pressButton('Add 1 item');

    await waitFor(() =>
      expect(getServerItems()).toMatchObject([{ text: 'pasta', quantity: '200 g', sourceType: 'recipe' }]),
    );
  });

  test('skips and names what is already open', async () => {
    await openChecklist(buildItems(['PÄSTA', { text: 'basil', ticked: true }]));

    await pressButton('Add 1 item');

    expect(await screen.findByText('1 item added to Weekly. Already on it: pasta.')).toBeOnTheScreen();
  });

  test('refuses the whole recipe if it would pass 300 items', async () => {
    await openChecklist(buildNumberedItems(299));

    expect(screen.getByRole('button', { name: 'Add 2 items' })).toBeDisabled();
    expect(screen.getByText(/^That would take Weekly past 300 items/)).toBeOnTheScreen();
  });

  test('creates a list from the picker', async () => {
    await openChecklist();
    await pressButton(/Change list/);
    await pressButton('New list');
    fireEvent.changeText(await screen.findByLabelText('List name'), 'Dinner');
    await pressButton('Create list');

    await pressButton('Add 2 items');

    await waitFor(() => expect(getServerItems('Dinner')).toHaveLength(2));
  });
});
