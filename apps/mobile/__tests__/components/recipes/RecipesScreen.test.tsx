import { buildOffer, buildRecipe } from '@dev/api/builders';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { pressButton } from '@/__tests__/support/actions';
import { api } from '@/__tests__/support/api';
import { renderWithServices } from '@/__tests__/support/render';
import { RecipesScreen } from '@/components/recipes/RecipesScreen';

const spaghetti = buildRecipe({ title: 'Tomato spaghetti', occasion: 'quick' });
const roast = buildRecipe({ title: 'Sunday roast', occasion: 'special', minutes: 90, ingredients: [] });

const getTitles = () =>
  screen.queryAllByText(/^(Tomato spaghetti|Sunday roast)$/).map((text) => text.props.children);

async function renderRecipes() {
  api.data.recipes = [spaghetti, roast];
  await renderWithServices(<RecipesScreen />);
  await screen.findByText('Sunday roast');
}

test('shows the time and the occasion', async () => {
  await renderRecipes();

  expect(screen.getByText('1 h 30 min · Special')).toBeOnTheScreen();
});

test('filters by occasion', async () => {
  await renderRecipes();

  await userEvent.press(screen.getByRole('radio', { name: 'Special occasion' }));

  expect(getTitles()).toEqual(['Sunday roast']);
});

test('searches ingredients', async () => {
  await renderRecipes();

  fireEvent.changeText(screen.getByRole('searchbox'), 'basil');

  expect(getTitles()).toEqual(['Tomato spaghetti']);
});

test('a search without results leads back to all recipes', async () => {
  await renderRecipes();
  fireEvent.changeText(screen.getByRole('searchbox'), 'tofu');

  await pressButton('Browse all recipes');

  expect(getTitles()).toHaveLength(2);
});

test('saves a favourite', async () => {
  await renderRecipes();

  await pressButton('Add Sunday roast to favourites');

  await waitFor(() => expect(api.data.favouriteRecipeIds).toEqual([roast.id]));
});

test('a favourite made offline passes the favourites filter', async () => {
  await renderRecipes();
  api.failRoute('*', 'network');

  await pressButton('Add Sunday roast to favourites');
  await pressButton('Show favourites only');

  expect(getTitles()).toEqual(['Sunday roast']);
});

test('features a recipe whose ingredient is on offer', async () => {
  api.data.offers = [buildOffer({ keywords: ['pasta'] })];
  await renderRecipes();

  expect(await screen.findByText('1 on offer')).toBeOnTheScreen();
});
